import * as z from "zod";
import * as field from "../schemas/fields";
import { type Collection, COLLECTIONS, type Records, recordSchemas } from "../schemas/records";
import { errorDetail } from "./errors";

export const opEnvelope = z.object({
  id: field.id,
  entity: z.string(),
  recordId: field.id,
  op: z.enum(["upsert", "delete"]),
  payload: z.unknown().optional(),
  createdAt: field.instant,
});

export const opsRequest = z.object({
  sentAt: field.instant,
  /** Whose queue this is, so that it is never applied under another user's token. */
  userId: field.id.optional(),
  /** The epoch that the sender last pulled. A stale one gets 409, so that older ops are given back before newer ones. */
  epoch: z.string().optional(),
  /** The sender's cursor. It asks for the next page of sync in the same reply, which saves a round trip. */
  since: field.instant.optional(),
  /** Each is checked on its own, so that a malformed op refuses only itself. */
  ops: z.array(z.looseObject({ id: z.string() })),
});

export const EPOCH_CHANGED = "epoch_changed";
export const ALREADY_CLOSED = "already_closed";

export const opResult = z.discriminatedUnion("ok", [
  z.object({ id: z.string(), ok: z.literal(true) }),
  z.object({ id: z.string(), ok: z.literal(false), error: errorDetail }),
]);
export const opsReply = z.object({ results: z.array(opResult) });

export const syncPageHeader = z.object({
  cursor: z.iso.datetime(),
  more: z.boolean(),
  /** About how many rows follow this page. Sent while `more` is true. */
  remaining: z.int().optional(),
  epoch: z.string(),
  serverTime: z.iso.datetime(),
});

export const syncPage = syncPageHeader.extend({
  changes: z.object(Object.fromEntries(COLLECTIONS.map((name) => [name, z.array(recordSchemas[name]).optional()]))),
  removed: z.partialRecord(z.enum(COLLECTIONS), z.array(z.guid())).optional(),
});

export type Op = z.infer<typeof opEnvelope>;
export type OpResult = z.infer<typeof opResult>;
export type Changes = { [C in Collection]?: Records[C][] };
export type Removals = { [C in Collection]?: string[] };
export type SyncPage = z.infer<typeof syncPageHeader> & { changes: Changes; removed?: Removals };
