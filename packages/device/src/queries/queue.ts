import type { Entity } from "@fieldvisit/shared";
import { isDiscardable } from "../queue/discardable";
import { IS_RECORD, MAX_ATTEMPTS, type PendingOp, selectOps } from "../queue/ops";
import type { Reader } from "../store/Reader";

async function countWaiting(db: Reader, condition: string): Promise<number> {
  const sql = `SELECT count(*) AS count FROM ops WHERE state = 'waiting' AND ${condition}`;
  return (await db.rows<{ count: number }>(["queue"], sql))[0]?.count ?? 0;
}

export const pendingCount = (db: Reader): Promise<number> => countWaiting(db, IS_RECORD);

/** By record id, for each record that the server does not have yet: why it was refused, or null while it just waits. */
export async function unsentRecords(db: Reader): Promise<Record<string, { error: string | null }>> {
  const rows = await db.rows<{ id: string; error: string | null }>(
    ["queue"],
    `SELECT record_id AS id, max(error) AS error FROM ops WHERE state = 'waiting' AND ${IS_RECORD} GROUP BY record_id`,
  );
  return Object.fromEntries(rows.map(({ id, error }) => [id, { error }]));
}

export type FailedOp = PendingOp & { discardable: boolean; subject: string | undefined };

/** What a person would call the record that an op is about. */
async function subjectOf(db: Reader, op: PendingOp): Promise<string | undefined> {
  if (op.op === "delete") return undefined;
  const nameOf = async (collection: "physicians" | "users", id = ""): Promise<string | undefined> =>
    (await db.get(collection, id))?.name;
  switch (op.entity) {
    case "visit":
    case "visitCorrection":
      return nameOf("physicians", (await db.get("visits", op.recordId))?.physicianId);
    case "physician":
    case "physicianReview":
      return nameOf("physicians", op.recordId);
    case "route":
    case "objective":
      return nameOf("users", op.payload.repId);
    case "logEntry":
    case "message":
      return op.payload.text.slice(0, 80);
    case "product":
      return op.payload.name;
    case "promotion":
      return op.payload.title;
    case "stockMovement":
      return op.payload.type === "allocation" ? op.payload.lot : (await db.get("lots", op.payload.stockLotId))?.lot;
    default:
      return undefined;
  }
}

const HAS_FAILED = `attempts >= ${MAX_ATTEMPTS}`;

/** Ops that have been refused five times. */
export async function failedOps(db: Reader): Promise<FailedOp[]> {
  const failed: FailedOp[] = [];
  for (const op of await selectOps(db, `state = 'waiting' AND ${HAS_FAILED}`)) {
    failed.push({ ...op, discardable: await isDiscardable(db, op), subject: await subjectOf(db, op) });
  }
  return failed;
}

export const failedCount = (db: Reader): Promise<number> => countWaiting(db, HAS_FAILED);

const IS_REFUSED = "state = 'waiting' AND op = 'upsert' AND error IS NOT NULL";

export const refusedChange = async (db: Reader, opId: string): Promise<PendingOp | undefined> =>
  (await selectOps(db, `${IS_REFUSED} AND id = ?`, opId))[0];

/** The earliest, since those after it may have been refused only because it was. */
export const firstRefusedChangeOf = async (db: Reader, recordId: string): Promise<PendingOp | undefined> =>
  (await selectOps(db, `${IS_REFUSED} AND record_id = ?`, recordId))[0];

export async function firstRefused(
  db: Reader,
  entity: Entity,
): Promise<(PendingOp & Pick<FailedOp, "subject">) | undefined> {
  const [op] = await selectOps(db, `${IS_REFUSED} AND entity = ?`, entity);
  return op && { ...op, subject: await subjectOf(db, op) };
}
