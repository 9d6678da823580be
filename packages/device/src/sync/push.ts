import { MAX_OPS_PER_BATCH, type OpResult } from "@fieldvisit/shared";
import { RequestError } from "../api/RequestError";
import { isVoidOnceRefused, rebase } from "../overlay/rebase";
import { IS_RECORD, MAX_ATTEMPTS } from "../queue/ops";
import { IN_LIST, type Reader } from "../store/Reader";
import type { Store } from "../store/Store";
import type { Writer } from "../store/Writer";

/** An op as it goes on the wire. Its JSON is built by SQLite and never parsed here. */
export interface Outgoing {
  seq: number;
  id: string;
  entity: string;
  json: string;
}

export type Transport = (batch: Outgoing[]) => Promise<OpResult[]>;

// Small enough to cross a weak link within one time-out.
const MAX_BATCH_CHARACTERS = 1_000_000;

// Facts from the field are tried for ever. Any other op rests once it has failed, so that it cannot land by surprise.
const IS_DUE = `state = 'waiting' AND (attempts < ${MAX_ATTEMPTS} OR entity IN ('visit', 'visitCorrection', 'physician'))`;

async function nextBatch(db: Reader, kind: string, afterSeq: number): Promise<Outgoing[]> {
  const due = await db.rows<Outgoing>(
    [],
    `SELECT seq, id, entity, json_object('id', id, 'entity', entity, 'recordId', record_id, 'op', op,
       'createdAt', created_at, 'payload', json(payload)) AS json
     FROM ops WHERE ${IS_DUE} AND ${kind} AND seq > ? ORDER BY seq LIMIT ${MAX_OPS_PER_BATCH}`,
    afterSeq,
  );
  let characters = 0;
  return due.filter((op, index) => (characters += op.json.length) <= MAX_BATCH_CHARACTERS || index === 0);
}

/** These ops carry a whole record. Once the server has a later one, a refused one could only undo it. */
const dropSuperseded = (db: Writer): Promise<void> =>
  db.run(
    ["queue"],
    `DELETE FROM ops WHERE state = 'waiting' AND error IS NOT NULL
       AND entity IN ('route', 'routeOrder', 'logEntry', 'product', 'promotion', 'objective')
       AND EXISTS (SELECT 1 FROM ops later WHERE later.state = 'acked' AND later.seq > ops.seq
         AND later.entity = ops.entity AND later.record_id = ops.record_id)`,
  );

async function recordResults(db: Writer, results: OpResult[]): Promise<void> {
  await db.run(
    ["queue"],
    `UPDATE ops SET state = 'acked', attempts = 0, error = NULL, error_code = NULL WHERE id ${IN_LIST}`,
    JSON.stringify(results.filter((result) => result.ok).map((result) => result.id)),
  );
  for (const result of results) {
    if (result.ok) continue;
    const sql = "UPDATE ops SET attempts = attempts + 1, error_code = ?, error = ? WHERE id = ?";
    await db.run(["queue"], sql, result.error.code, result.error.message, result.id);
  }
  await dropSuperseded(db);
  // A position is not worth keeping once answered, and nobody can act on a failed read mark.
  await db.run(
    [],
    `DELETE FROM ops WHERE state IN ('waiting', 'acked') AND NOT (${IS_RECORD})
       AND (attempts >= ${MAX_ATTEMPTS} OR (entity = 'ping' AND state = 'acked'))`,
  );
}

/** Whether a failure may be the doing of one op in the batch, and not of the link, the session or the server's load. */
const mayBeOneOp = (error: unknown): error is RequestError =>
  error instanceof RequestError &&
  (error.status === 413 || error.status === 500 || (error.status === 400 && !error.isOffline));

/** Returns whether every op was accepted. */
async function deliver(store: Store, transport: Transport, batch: Outgoing[]): Promise<boolean> {
  let results: OpResult[];
  try {
    const sent = new Set(batch.map((op) => op.id));
    results = (await transport(batch)).filter((result) => sent.delete(result.id));
  } catch (error) {
    if (!mayBeOneOp(error)) throw error;
    if (batch.length > 1) {
      const half = Math.ceil(batch.length / 2);
      const first = await deliver(store, transport, batch.slice(0, half));
      return (await deliver(store, transport, batch.slice(half))) && first;
    }
    const message = error.isOffline ? `The server answered with error ${error.status}` : error.message;
    results = batch.map(({ id }) => ({ id, ok: false, error: { code: error.code, message } }));
  }
  const refusedIds = new Set(results.filter((result) => !result.ok).map((result) => result.id));
  const undoes = batch.some((op) => isVoidOnceRefused(op.entity) && refusedIds.has(op.id));
  await store.write((db) => (undoes ? rebase(db, () => recordResults(db, results)) : recordResults(db, results)), {
    flush: false,
  });
  return results.filter((result) => result.ok).length === batch.length;
}

/** Sends what is due, in order, with pings last so that they never delay a visit. Returns whether all was accepted. */
export async function push(store: Store, transport: Transport): Promise<boolean> {
  let allAccepted = true;
  for (const kind of ["entity <> 'ping'", "entity = 'ping'"]) {
    for (let afterSeq = 0; ;) {
      const batch = await store.read((db) => nextBatch(db, kind, afterSeq));
      const last = batch.at(-1);
      if (!last) break;
      if (!(await deliver(store, transport, batch))) allAccepted = false;
      afterSeq = last.seq;
    }
  }
  return allAccepted;
}
