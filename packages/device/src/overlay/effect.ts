import { type Collection, type Entity, type Payload, type Records, Refusal } from "@fieldvisit/shared";
import type { Overlay } from "./Overlay";

export interface OwnOp<E extends Entity> {
  id: string;
  recordId: string;
  createdAt: string;
  payload: Payload<E>;
}

/**
 * What the server is expected to make of an op. It runs again after each pull until the op is settled, perhaps over
 * rows that include it already, so it must be safe to repeat. A `Refusal` keeps a new op out of the queue.
 */
export type Effect<E extends Entity> = (overlay: Overlay, op: OwnOp<E>) => Promise<void>;

export async function existing<C extends Collection>(overlay: Overlay, collection: C, id: string): Promise<Records[C]> {
  const record = await overlay.db.get(collection, id);
  if (!record) throw new Refusal("not_found", "This record is no longer on this device. Sync and try again");
  return record;
}
