import type { DeletableEntity, Entity, Payload } from "@fieldvisit/shared";
import type { SqlValue } from "../ports";
import type { Reader } from "../store/Reader";

/** After this many refusals an op is shown in Settings. */
export const MAX_ATTEMPTS = 5;
export const MAX_QUEUED_PINGS = 500;

/** Ops that the user made on purpose. Pings and read marks are not counted or shown. */
export const IS_RECORD = "entity NOT IN ('ping', 'messageRead')";

export type Change =
  | { [E in Entity]: { op: "upsert"; entity: E; recordId: string; payload: Payload<E> } }[Entity]
  | { op: "delete"; entity: DeletableEntity; recordId: string; payload: Record<string, never> };

export type NewOp = Change & { id: string; createdAt: string };

/**
 * An op is `waiting` until the server names it in a result, `acked` until a later pull has ended, and then `settled`:
 * no longer laid over the rows, but kept in case the server is restored from a backup.
 */
export type PendingOp = NewOp & { attempts: number; errorCode: string | null; error: string | null };

export async function selectOps(db: Reader, condition: string, ...params: SqlValue[]): Promise<PendingOp[]> {
  const rows = await db.rows<Omit<PendingOp, "payload"> & { payload: string }>(
    ["queue"],
    `SELECT id, entity, record_id AS recordId, op, payload, created_at AS createdAt, attempts, error_code AS errorCode, error
     FROM ops WHERE ${condition} ORDER BY seq`,
    ...params,
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }) as PendingOp);
}
