import * as z from "zod";
import * as field from "../schemas/fields";
import { movementRecord, visitRecord } from "../schemas/records";

export const dashboardQuery = z
  .object({ from: field.day, to: field.day, repId: field.id.optional(), today: field.day.optional() })
  .refine((query) => query.to >= query.from, { path: ["to"], error: field.END_BEFORE_START });

/** The longest period for which the dashboard gives each day's schedule. */
export const MAX_SCHEDULE_DAYS = 62;

const repFigures = z.object({
  repId: z.guid(),
  name: z.string(),
  visits: z.int(),
  visitTarget: z.number(),
  samples: z.int(),
  physiciansCovered: z.int(),
  plannedStops: z.int(),
  completedStops: z.int(),
  routeEffectiveness: z.number().nullable(),
  minutesInVisits: z.number(),
  objectives: z.array(
    z.object({
      id: z.guid(),
      metric: field.metric,
      periodStart: z.iso.date(),
      periodEnd: z.iso.date(),
      target: z.int(),
      achieved: z.int(),
    }),
  ),
  /** The days with a completed visit. Empty for a period longer than `MAX_SCHEDULE_DAYS`. */
  schedule: z.array(
    z.object({ date: z.iso.date(), firstStart: z.iso.datetime(), lastEnd: z.iso.datetime(), visits: z.int() }),
  ),
});

export const dashboardReply = z.object({
  reps: z.array(repFigures),
  sales: z.array(z.object({ productId: z.guid(), name: z.string(), units: z.int(), amount: z.number() })),
});

export const visitListQuery = z.object({
  from: field.day.optional(),
  to: field.day.optional(),
  repId: field.id.optional(),
  physicianId: field.id.optional(),
  flagged: z.stringbool().optional(),
  after: z.string().max(200).optional(),
});
export const visitListReply = z.object({ visits: z.array(visitRecord), next: z.string().nullable() });
export const visitReply = z.object({ visit: visitRecord });

export const movementListQuery = visitListQuery
  .pick({ repId: true, after: true })
  .extend({ stockLotId: field.id.optional() });
export const movementListReply = z.object({ movements: z.array(movementRecord), next: z.string().nullable() });

export const configReply = z.object({ mapTileUrl: z.string().nullable(), mapTileAttribution: z.string().nullable() });
export type Config = z.infer<typeof configReply>;

export const positionsReply = z.object({
  positions: z.array(
    z.object({ repId: z.guid(), lat: z.number(), lng: z.number(), accuracyM: z.number(), at: z.iso.datetime() }),
  ),
});

export type DashboardQuery = z.infer<typeof dashboardQuery>;
export type Dashboard = z.infer<typeof dashboardReply>;
export type RepFigures = z.infer<typeof repFigures>;
export type VisitListQuery = z.infer<typeof visitListQuery>;
export type VisitList = z.infer<typeof visitListReply>;
export type MovementListQuery = z.infer<typeof movementListQuery>;
export type MovementList = z.infer<typeof movementListReply>;
export type TeamPosition = z.infer<typeof positionsReply>["positions"][number];
