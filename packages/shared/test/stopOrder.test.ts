import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { distanceM, type PlacedStop, type Point, suggestedOrder } from "../src";

const point = fc
  .tuple(fc.integer({ min: 0, max: 200 }), fc.integer({ min: 0, max: 200 }))
  .map(([north, east]) => ({ lat: 4 + north / 1000, lng: -74 + east / 1000 }));
const status = fc.constantFrom("planned", "planned", "planned", "completed", "missed", "in_progress" as const);
const route = fc
  .array(fc.record({ status, point: fc.option(point) }), { maxLength: 14 })
  .map((stops) => stops.map((stop, id) => ({ ...stop, id })));
const holds = (check: (stops: (PlacedStop & { id: number })[], start: Point) => void) =>
  fc.assert(fc.property(route, point, check), { seed: 5, numRuns: 200 });

const remaining = (stops: PlacedStop[]) => stops.flatMap((stop) => (stop.status === "planned" && stop.point) || []);
const walk = (start: Point, points: Point[]) =>
  points.reduce((sum, to, index) => sum + distanceM(points[index - 1] ?? start, to), 0);
const east = (km: number) => ({ lat: 0, lng: 10 + km / 111.195 });
const planned = (km: number) => ({ km, status: "planned" as const, point: east(km) });

describe("the suggested order", () => {
  it("keeps every stop: visited ones first, and those with no location last", () =>
    holds((stops, start) => {
      const order = suggestedOrder(stops, start).stops;
      const visited = stops.filter((stop) => stop.status !== "planned");
      const unlocated = stops.filter((stop) => stop.status === "planned" && !stop.point);
      expect([...order].sort((a, b) => a.id - b.id)).toEqual(stops);
      expect(order.slice(0, visited.length)).toEqual(visited);
      expect(order.slice(order.length - unlocated.length)).toEqual(unlocated);
    }));

  it("is never longer than the present one, and says by how much it is shorter", () =>
    holds((stops, start) => {
      const { stops: order, savedM } = suggestedOrder(stops, start);
      expect(savedM).toBeGreaterThanOrEqual(0);
      expect(walk(start, remaining(stops)) - walk(start, remaining(order))).toBeCloseTo(savedM, 3);
    }));

  it("cannot be shortened by reversing any stretch", () =>
    holds((stops, start) => {
      const path = remaining(suggestedOrder(stops, start).stops);
      for (let first = 0; first < path.length; first++) {
        for (let end = first + 2; end <= path.length; end++) {
          const other = [...path.slice(0, first), ...path.slice(first, end).reverse(), ...path.slice(end)];
          expect(walk(start, other)).toBeGreaterThan(walk(start, path) - 0.01);
        }
      }
    }));

  it("has nothing more to suggest once it is followed", () =>
    fc.assert(
      fc.property(route, fc.option(point), (stops, start) => {
        const followed = suggestedOrder(stops, start).stops;
        expect(suggestedOrder(followed, start)).toEqual({ stops: followed, savedM: 0 });
      }),
      { seed: 5, numRuns: 1000 },
    ));

  it("mends the detour that always going to the nearest stop would make", () => {
    const { stops } = suggestedOrder([1, -2, 6].map(planned), east(0));
    expect(stops.map((stop) => stop.km)).toEqual([-2, 1, 6]);
  });

  it("starts from the last stop visited when the position is unknown", () => {
    const { stops } = suggestedOrder([planned(1), { ...planned(9), status: "completed" as const }, planned(8)], null);
    expect(stops.map((stop) => stop.km)).toEqual([9, 8, 1]);
  });
});
