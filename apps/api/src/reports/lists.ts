import { type Db, lots, movements, positions, users, visits } from "@fieldvisit/db";
import {
  field,
  type MovementList,
  type MovementListQuery,
  type StockMovement,
  type TeamPosition,
  type Visit,
  type VisitList,
  type VisitListQuery,
} from "@fieldvisit/shared";
import { and, eq, getTableColumns, gte, lte, sql } from "drizzle-orm";
import * as z from "zod";
import { ApiError } from "../lib/errors";
import { assertCanSeeRep, repScope, type Viewer } from "../lib/scope";
import { jsonRows, recordList, selectList } from "../store/tables";

const PAGE_SIZE = 200;
const visitKey = z.tuple([field.day, field.instant, field.id]);
const movementKey = z.tuple([field.instant, field.id]);

function keyFrom<Key>(schema: z.ZodType<Key>, after: string): Key {
  const { data } = schema.safeParse(after.split("_"));
  if (!data) throw new ApiError(400, "invalid_input", "after: Pass the `next` of the previous page");
  return data;
}

/** Splits off the one row that was read past the page, which tells that there is another. */
function paged<Row>(rows: Row[], keyOf: (row: Row) => string[]): [Row[], string | null] {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return [rows.slice(0, PAGE_SIZE), last ? keyOf(last).join("_") : null];
}

export async function listVisits(db: Db, viewer: Viewer, query: VisitListQuery): Promise<VisitList> {
  const { from, to, repId, physicianId, flagged, after } = query;
  const filter = and(
    repScope(viewer, visits.repId, repId),
    from ? gte(visits.localDate, from) : undefined,
    to ? lte(visits.localDate, to) : undefined,
    physicianId ? eq(visits.physicianId, physicianId) : undefined,
    flagged ? sql`cardinality(${visits.flags}) > 0` : undefined,
    after ? sql`(local_date, started_at, id) < ${keyFrom(visitKey, after)}` : undefined,
  );
  const rows = await jsonRows<Visit>(
    db,
    sql`select ${recordList("visits")} from ${visits} where ${filter}
        order by local_date desc, started_at desc, id desc limit ${PAGE_SIZE + 1}`,
  );
  const [page, next] = paged(rows, (visit) => [visit.localDate, visit.startedAt, visit.id]);
  return { visits: page, next };
}

export async function findVisit(db: Db, viewer: Viewer, id: string): Promise<Visit> {
  const [visit] = await jsonRows<Visit>(db, sql`select ${recordList("visits")} from ${visits} where id = ${id}`);
  if (!visit) throw new ApiError(404, "not_found", "There is no such visit. It may have been discarded");
  assertCanSeeRep(viewer, visit.repId);
  return visit;
}

export async function listMovements(db: Db, viewer: Viewer, query: MovementListQuery): Promise<MovementList> {
  const { repId, stockLotId, after } = query;
  const [lot] = stockLotId ? await db.select().from(lots).where(eq(lots.id, stockLotId)) : [];
  if (stockLotId && !lot) throw new ApiError(404, "not_found", "There is no such lot");
  if (!viewer.repIds && !repId && !lot) throw new ApiError(400, "invalid_input", "Give a repId or a stockLotId");
  const filter = and(
    repScope(viewer, movements.repId, repId),
    lot && and(repScope(viewer, movements.repId, lot.repId), eq(movements.stockLotId, lot.id)),
    after ? sql`(at, id) < ${keyFrom(movementKey, after)}` : undefined,
  );
  const rows = await jsonRows<StockMovement>(
    db,
    sql`select ${recordList("movements")} from ${movements} where ${filter}
        order by ${movements.at} desc, id desc limit ${PAGE_SIZE + 1}`,
  );
  const [page, next] = paged(rows, (movement) => [movement.at, movement.id]);
  return { movements: page, next };
}

export const listPositions = (db: Db, viewer: Viewer): Promise<TeamPosition[]> =>
  jsonRows(
    db,
    sql`select ${selectList(getTableColumns(positions))} from ${positions} join ${users} on ${users.id} = rep_id
        where role = 'rep' and active and ${repScope(viewer, positions.repId)}`,
  );
