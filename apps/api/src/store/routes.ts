import { routes, visits } from "@fieldvisit/db";
import { type Route, stopStatusOf, type Visit } from "@fieldvisit/shared";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { pairKey, type Store } from "./store";
import type { SyncedTable } from "./tables";

type RepDay = Pick<Route, "repId" | "date">;
type VisitDay = Pick<Visit, "repId" | "localDate">;

function onDays(table: SyncedTable & { repId: SQLWrapper }, dateColumn: SQLWrapper, days: RepDay[]): SQL {
  const distinct = new Map(days.map(({ repId, date }) => [pairKey(repId, date), { repId, date }]));
  // "offset 0" keeps it one look-up for each day. Left to choose, the planner may read everyone's rows of those dates.
  return sql`${table.id} = any(array(
    select found.id from json_to_recordset(${JSON.stringify([...distinct.values()])}) as day("repId" uuid, date date),
      lateral (select id from ${table} where ${table.repId} = day."repId" and ${dateColumn} = day.date offset 0) found))`;
}

export async function loadRoutesOn(store: Store, days: RepDay[]): Promise<Route[]> {
  return days.length > 0 ? store.routes.loadWhere(onDays(routes, routes.date, days)) : [];
}

export async function loadVisitsOn(store: Store, days: RepDay[]): Promise<void> {
  if (days.length > 0) await store.visits.loadWhere(onDays(visits, visits.localDate, days));
}

/** Loads what `refreshStop` needs for these visits. */
export async function loadRoutesOf(store: Store, visited: VisitDay[]): Promise<void> {
  const days = visited.map(({ repId, localDate }) => ({ repId, date: localDate }));
  await loadVisitsOn(store, await loadRoutesOn(store, days));
}

export const routeOn = (store: Store, repId: string, date: string): Route | undefined =>
  store.routes.group(pairKey(repId, date))[0];

/** Saves a route with each stop's status as that day's visits have it. */
export function putRoute(store: Store, route: Route): void {
  const dayVisits = store.visits.group(pairKey(route.repId, route.date));
  const stops = route.stops.map((stop) => ({
    ...stop,
    status: stopStatusOf(dayVisits.filter((visit) => visit.physicianId === stop.physicianId)),
  }));
  store.routes.put({ ...route, stops });
}

/** Call after a visit has changed or gone. */
export function refreshStop(store: Store, visit: VisitDay & Pick<Visit, "physicianId">): void {
  const route = routeOn(store, visit.repId, visit.localDate);
  if (route?.stops.some((stop) => stop.physicianId === visit.physicianId)) putRoute(store, route);
}
