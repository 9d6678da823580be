import type { RouteStop, StopStatus, Visit } from "../schemas/records";

const PRECEDENCE = ["completed", "in_progress", "missed"] as const;

/** From one representative's visits to one physician on the route's date. */
export const stopStatusOf = (visits: readonly Pick<Visit, "status">[]): StopStatus =>
  PRECEDENCE.find((status) => visits.some((visit) => visit.status === status)) ?? "planned";

function numbered(physicianIds: readonly string[], known: readonly RouteStop[]): RouteStop[] {
  const statuses = new Map(known.map((stop) => [stop.physicianId, stop.status]));
  return [...new Set(physicianIds)].map((physicianId, index) => ({
    physicianId,
    order: index + 1,
    status: statuses.get(physicianId) ?? "planned",
  }));
}

/** A supervisor's new list. Stops that have a visit stay, after those named. */
export function replacedStops(stops: readonly RouteStop[], physicianIds: readonly string[]): RouteStop[] {
  const visited = stops.filter((stop) => stop.status !== "planned").map((stop) => stop.physicianId);
  return numbered([...physicianIds, ...visited], stops);
}

/** A representative's new order, which adds and removes nobody. */
export function reorderedStops(stops: readonly RouteStop[], physicianIds: readonly string[]): RouteStop[] {
  const onRoute = stops.map((stop) => stop.physicianId);
  return numbered([...physicianIds.filter((id) => onRoute.includes(id)), ...onRoute], stops);
}

export const routeEffectiveness = (completedStops: number, plannedStops: number): number | null =>
  plannedStops === 0 ? null : completedStops / plannedStops;
