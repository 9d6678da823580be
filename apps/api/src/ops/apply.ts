import { opLog, reusable } from "@fieldvisit/db";
import {
  CLOCK_SKEW_MS,
  describeIssue,
  type Entity,
  field,
  type Op,
  opEnvelope,
  type OpResult,
  payloadSchemas,
  Refusal,
} from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import type { Viewer } from "../lib/scope";
import type { Services } from "../lib/services";
import { isAnyOf } from "../lib/sql";
import { jsonRows } from "../store/tables";
import { write } from "../store/write";
import type { Batch, Handler, Upsert } from "./handler";
import { logEntry } from "./logEntry";
import { message } from "./message";
import { messageRead } from "./messageRead";
import { objective } from "./objective";
import { physician } from "./physician";
import { physicianReview } from "./physicianReview";
import { recordPings } from "./ping";
import { product } from "./product";
import { promotion } from "./promotion";
import { route } from "./route";
import { routeOrder } from "./routeOrder";
import { stockMovement } from "./stockMovement";
import { visit } from "./visit";
import { visitCorrection } from "./visitCorrection";

type SyncedEntity = Exclude<Entity, "ping">;

const HANDLERS: { [E in SyncedEntity]: Handler<E> } = {
  visit,
  visitCorrection,
  physician,
  physicianReview,
  route,
  routeOrder,
  logEntry,
  message,
  messageRead,
  product,
  promotion,
  objective,
  stockMovement,
};

/** An op on its way through. `op` is set once it is well-formed and permitted. */
interface Entry {
  sentId: string;
  op?: Op;
  refusal?: Refusal;
}

const isEntity = (name: string): name is Entity => Object.hasOwn(payloadSchemas, name);
const handlerOf = (entity: string): Handler<Entity> => HANDLERS[entity as SyncedEntity];

function refusalFrom(work: () => void): Refusal | undefined {
  try {
    work();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function admit(viewer: Viewer, sent: unknown): Op {
  const { data: op, error } = opEnvelope.safeParse(sent);
  if (!op) throw new Refusal("invalid_op", describeIssue(error));
  const { entity } = op;
  if (!isEntity(entity)) throw new Refusal("unknown_entity", "This server does not know this kind of record");
  const handler = entity === "ping" ? undefined : handlerOf(entity);
  if (!(handler ? handler.may(viewer) : viewer.role === "rep")) {
    throw new Refusal("forbidden", "Your role does not allow this change");
  }
  if (op.op === "delete") {
    if (!handler?.delete) throw new Refusal("not_deletable", "This kind of record cannot be deleted");
    return op;
  }
  const payload = payloadSchemas[entity].safeParse(op.payload);
  if (!payload.success) throw new Refusal("invalid_payload", describeIssue(payload.error));
  return { ...op, payload: payload.data };
}

async function loadFor(batch: Batch, ops: Op[]): Promise<void> {
  for (const entity of new Set(ops.map((op) => op.entity))) {
    const own = ops.filter((op) => op.entity === entity);
    const upserts = own.filter((op) => op.op === "upsert") as Upsert<Entity>[];
    await handlerOf(entity).load(
      batch,
      upserts,
      own.map((op) => op.recordId),
    );
  }
}

/** Runs the ops in order, and leaves on each entry its refusal, if any. */
async function run(batch: Batch, entries: Entry[]): Promise<void> {
  const { store, viewer } = batch;
  const ids = entries.map((entry) => entry.op?.id ?? field.id.safeParse(entry.sentId).data ?? "");
  const logged = await jsonRows<{ id: string }>(
    store.tx,
    sql`select op_id as id from ${opLog} where user_id = ${viewer.id} and ${isAnyOf(opLog.opId, ids.filter(Boolean))}`,
    { reuse: true },
  );
  const done = new Set(logged.map(({ id }) => id));
  await loadFor(
    batch,
    entries.flatMap(({ op }) => (op && !done.has(op.id) ? op : [])),
  );

  const applied: string[] = [];
  for (const [index, entry] of entries.entries()) {
    const { op } = entry;
    // What succeeded once succeeds again, even if the sender's role has changed since.
    if (done.has(ids[index] ?? "")) entry.refusal = undefined;
    else if (op) {
      const handler = handlerOf(op.entity);
      entry.refusal = refusalFrom(() =>
        store.step(() =>
          op.op === "delete" ? handler.delete?.(batch, op) : handler.upsert(batch, op as Upsert<Entity>),
        ),
      );
      if (entry.refusal) continue;
      done.add(op.id);
      applied.push(op.id);
    }
  }
  if (applied.length === 0) return;
  await store.tx.execute(
    reusable(sql`insert into ${opLog} (user_id, op_id) select ${viewer.id}, unnest(${sql.param(applied)}::uuid[])`),
  );
}

/** Applies ops as this user, in order, each wholly or not at all. It resolves once they are on disk. */
export async function applyOps(
  services: Services,
  viewer: Viewer,
  ops: readonly { id: string }[],
  sentAt?: string,
): Promise<OpResult[]> {
  const skewed = sentAt !== undefined && Math.abs(Date.parse(sentAt) - services.now().getTime()) > CLOCK_SKEW_MS;
  const entries = ops.map((sent) => {
    const entry: Entry = { sentId: sent.id };
    entry.refusal = refusalFrom(() => (entry.op = admit(viewer, sent)));
    return entry;
  });

  const pings = entries.flatMap(({ op }) => (op?.entity === "ping" ? (op as Upsert<"ping">) : []));
  await recordPings(services, viewer.id, pings);
  const synced = entries.filter(({ op }) => op?.entity !== "ping");
  if (synced.length > 0) await write(services, (store) => run({ store, viewer, skewed }, synced));

  return entries.map(({ sentId: id, refusal }) =>
    refusal ? { id, ok: false, error: { code: refusal.code, message: refusal.message } } : { id, ok: true },
  );
}
