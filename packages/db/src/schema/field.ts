import type { LogType, Metric, Outcome, RouteStop, Visit, VisitFlag } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, synced } from "./columns";

export const visits = pgTable(
  "visits",
  {
    ...synced,
    repId: uuid("rep_id").notNull(),
    physicianId: uuid("physician_id").notNull(),
    routeId: uuid("route_id"),
    status: text().$type<Visit["status"]>().notNull(),
    localDate: date("local_date").notNull(),
    startedAt: instant("started_at").notNull(),
    endedAt: instant("ended_at"),
    startLat: doublePrecision("start_lat"),
    startLng: doublePrecision("start_lng"),
    accuracyM: doublePrecision("accuracy_m"),
    fixAt: instant("fix_at"),
    mocked: boolean().notNull(),
    distanceFromPhysicianM: doublePrecision("distance_from_physician_m"),
    outcome: text().$type<Outcome>(),
    productIdsPresented: uuid("product_ids_presented").array().notNull(),
    promotionIds: uuid("promotion_ids").array().notNull(),
    note: text().notNull(),
    nextStep: text("next_step").notNull(),
    missReason: text("miss_reason"),
    deliveries: jsonb().$type<Visit["deliveries"]>().notNull(),
    receipt: jsonb().$type<Visit["receipt"]>(),
    corrections: jsonb().$type<Visit["corrections"]>().notNull(),
    flags: text().array().$type<VisitFlag[]>().notNull(),
    /** The samples in `deliveries`, and the time from start to end, kept for the dashboard. */
    units: integer().notNull(),
    minutes: doublePrecision().notNull(),
  },
  (table) => [
    index().on(table.repId, table.tick),
    index().on(table.localDate),
    index().on(table.physicianId),
    index("visits_flagged_index")
      .on(table.localDate)
      .where(sql`cardinality(flags) > 0`),
    // Holds all that the dashboard adds up, so that it never reads the table.
    index("visits_figures_index").on(
      table.repId,
      table.localDate,
      table.status,
      table.physicianId,
      table.outcome,
      table.units,
      table.minutes,
    ),
  ],
);

export const routes = pgTable(
  "routes",
  {
    ...synced,
    repId: uuid("rep_id").notNull(),
    date: date().notNull(),
    stops: jsonb().$type<RouteStop[]>().notNull(),
    /** Counts of `stops`, kept for the dashboard. */
    plannedStops: integer("planned_stops").notNull(),
    completedStops: integer("completed_stops").notNull(),
  },
  (table) => [
    unique().on(table.repId, table.date),
    index().on(table.tick),
    index().on(table.repId, table.tick),
    // As for visits, the dashboard never reads the table.
    index("routes_figures_index").on(table.repId, table.date, table.plannedStops, table.completedStops),
  ],
);

export const objectives = pgTable(
  "objectives",
  {
    ...synced,
    repId: uuid("rep_id").notNull(),
    periodStart: date("period_start").notNull(),
    periodEnd: date("period_end").notNull(),
    metric: text().$type<Metric>().notNull(),
    target: integer().notNull(),
  },
  (table) => [index().on(table.tick), index().on(table.repId, table.tick)],
);

export const logEntries = pgTable(
  "log_entries",
  {
    ...synced,
    repId: uuid("rep_id").notNull(),
    date: date().notNull(),
    type: text().$type<LogType>().notNull(),
    text: text().notNull(),
    updatedAt: instant("updated_at").notNull(),
  },
  (table) => [index().on(table.tick), index().on(table.repId, table.tick)],
);

export const messages = pgTable(
  "messages",
  {
    ...synced,
    fromUserId: uuid("from_user_id").notNull(),
    toUserId: uuid("to_user_id").notNull(),
    text: text().notNull(),
    createdAt: instant("created_at").notNull(),
    readAt: instant("read_at"),
  },
  (table) => [index().on(table.fromUserId, table.tick), index().on(table.toUserId, table.tick)],
);

const fix = {
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  accuracyM: doublePrecision("accuracy_m").notNull(),
  at: instant().notNull(),
};

export const pings = pgTable(
  "pings",
  { repId: uuid("rep_id").notNull(), opId: uuid("op_id").notNull(), ...fix },
  (table) => [primaryKey({ columns: [table.repId, table.opId] }), index().on(table.at)],
);

/** Each representative's latest ping. */
export const positions = pgTable("positions", { repId: uuid("rep_id").primaryKey(), ...fix });
