import { logEntries, lots, movements, objectives, removals, routes, visits } from "@fieldvisit/db";
import { type Collection, HISTORY_DAYS } from "@fieldvisit/shared";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { messageScope, physicianScope, repScope, userScope, type Viewer } from "../lib/scope";
import { tableOf } from "../store/tables";

const DAY_MS = 86_400_000;

/** Which rows of each collection a viewer's device holds. It holds none of a collection that is left out. */
export type Visibility = Partial<Record<Collection, SQL>>;

export function visibilityFor(viewer: Viewer, now: Date): Visibility {
  const oldestTick = now.getTime() - HISTORY_DAYS[viewer.role] * DAY_MS;
  const oldestDay = new Date(oldestTick).toISOString().slice(0, 10);
  // An old record that has just arrived or changed is sent too, or its device would never see it confirmed.
  const recent = (table: { repId: PgColumn; tick: PgColumn }, dated: PgColumn): SQL =>
    sql`${repScope(viewer, table.repId)} and (${table.tick} >= ${oldestTick} or ${dated} >= ${oldestDay})`;

  return {
    users: userScope(viewer),
    physicians: physicianScope(viewer),
    products: sql`true`,
    promotions: sql`true`,
    lots: repScope(viewer, lots.repId),
    objectives: repScope(viewer, objectives.repId),
    routes: recent(routes, routes.date),
    logEntries: recent(logEntries, logEntries.date),
    messages: messageScope(viewer),
    ...(viewer.role !== "admin" && {
      visits: recent(visits, visits.localDate),
      movements: recent(movements, movements.at),
    }),
  };
}

export const removalScope = (viewer: Viewer): SQL =>
  sql`(${removals.repId} is null or ${repScope(viewer, removals.repId)})`;

/** A removal stands only while the viewer cannot see the record: it may have come back, or moved within their team. */
export function stillRemoved(visibility: Visibility): SQL {
  const cases = (Object.entries(visibility) as [Collection, SQL][]).map(([collection, visible]) => {
    const table = tableOf(collection);
    return sql`when ${collection} then (select true from ${table} where ${table.id} = ${removals.recordId} and ${visible}) is null`;
  });
  return sql`case ${removals.collection} ${sql.join(cases, sql` `)} end`;
}
