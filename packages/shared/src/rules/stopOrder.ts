import type { StopStatus } from "../schemas/records";
import { distanceM, type Point } from "./geo";

export interface PlacedStop {
  status: StopStatus;
  point: Point | null;
}

export interface Suggestion<Stop> {
  stops: Stop[];
  /** How much shorter than the present order, in straight lines. */
  savedM: number;
}

type Between = (from: number | undefined, to: number | undefined) => number;

// A gain below this is rounding, and following it could go on for ever.
const LEAST_GAIN_M = 0.001;

/** Distances by index. A path's open end, and an unknown start, are no distance from anywhere. */
function distanceTable(points: readonly (Point | null)[]): Between {
  const table = points.map((from) => points.map((to) => (from && to ? distanceM(from, to) : 0)));
  return (from, to) => (from === undefined || to === undefined ? 0 : (table[from]?.[to] ?? 0));
}

const compare = (a?: Point | null, b?: Point | null): number => (a && b ? a.lng - b.lng || a.lat - b.lat : 0);

const lengthOf = (path: readonly number[], between: Between): number =>
  path.reduce((sum, place, index) => sum + between(place, path[index + 1]), 0);

function nearestNeighbour(places: readonly number[], between: Between): number[] {
  const path = places.slice(0, 1);
  const left = new Set(places.slice(1));
  while (left.size > 0) {
    const here = path.at(-1);
    const next = [...left].reduce((best, place) => (between(here, place) < between(here, best) ? place : best));
    path.push(next);
    left.delete(next);
  }
  return path;
}

/** 2-opt: reverses any stretch after the start that shortens the path, until none does. */
function untangled(places: readonly number[], between: Between): number[] {
  const path = [...places];
  for (let improved = true; improved;) {
    improved = false;
    for (let first = 1; first < path.length; first++) {
      for (let last = first + 1; last < path.length; last++) {
        const kept = between(path[first - 1], path[first]) + between(path[last], path[last + 1]);
        const reversed = between(path[first - 1], path[last]) + between(path[first], path[last + 1]);
        if (kept - reversed < LEAST_GAIN_M) continue;
        path.splice(first, last - first + 1, ...path.slice(first, last + 1).reverse());
        improved = true;
      }
    }
  }
  return path;
}

/**
 * Stops that have a visit, then a short path through the remaining ones, then those with no location.
 * The path starts at the representative or, failing that, at the last stop visited. It is never longer than the present one.
 */
export function suggestedOrder<Stop extends PlacedStop>(
  stops: readonly Stop[],
  position: Point | null,
): Suggestion<Stop> {
  const visited = stops.filter((stop) => stop.status !== "planned");
  const located = stops.filter((stop) => stop.status === "planned" && stop.point);
  const unlocated = stops.filter((stop) => stop.status === "planned" && !stop.point);
  const start = position ?? visited.flatMap((stop) => stop.point ?? []).at(-1) ?? null;

  const points = [start, ...located.map((stop) => stop.point)];
  const between = distanceTable(points);
  const present = [...points.keys()];
  // Ties are broken from west to east, so that the outcome does not depend on the present order.
  const westToEast = [...present].sort((a, b) => (a && b ? compare(points[a], points[b]) : a - b));
  const fresh = untangled(nearestNeighbour(westToEast, between), between);
  const mended = untangled(present, between);
  const best = lengthOf(mended, between) - lengthOf(fresh, between) < LEAST_GAIN_M ? mended : fresh;
  return {
    stops: [...visited, ...best.flatMap((place) => located[place - 1] ?? []), ...unlocated],
    savedM: lengthOf(present, between) - lengthOf(best, between),
  };
}
