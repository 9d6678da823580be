import { type Entity, Refusal } from "@fieldvisit/shared";
import { type NewOp, selectOps } from "../queue/ops";
import type { Writer } from "../store/Writer";
import type { OwnOp } from "./effect";
import { deleteEffects, upsertEffects } from "./effects";
import { Overlay } from "./Overlay";

const upsert = <E extends Entity>(overlay: Overlay, entity: E, op: OwnOp<E>): Promise<void> =>
  upsertEffects[entity](overlay, op);

export function layOn(db: Writer, op: NewOp): Promise<void> {
  const overlay = new Overlay(db);
  return op.op === "delete" ? deleteEffects[op.entity](overlay, op.recordId) : upsert(overlay, op.entity, op);
}

/** These only ask the server for something. Unlike a refused visit, nothing has happened, so no row may show it. */
export const isVoidOnceRefused = (entity: string): boolean =>
  entity === "stockMovement" || entity === "physicianReview";

/** Makes a change beneath the device's own ops, then lays those that are not settled on top again. */
export async function rebase(db: Writer, change: () => Promise<void>): Promise<void> {
  await new Overlay(db).lift();
  await change();
  for (const op of await selectOps(db, "state IN ('waiting', 'acked') AND entity <> 'ping'")) {
    if (op.error !== null && isVoidOnceRefused(op.entity)) continue;
    await layOn(db, op).catch((error: unknown) => {
      // The op no longer fits the rows. It stays queued, since the server is the judge.
      if (!(error instanceof Refusal)) throw error;
    });
  }
}
