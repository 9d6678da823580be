import { type DeletableEntity, type Entity, type PayloadInput, payloadSchemas, Refusal } from "@fieldvisit/shared";
import { layOn, rebase } from "../overlay/rebase";
import type { Clock } from "../ports";
import type { Store } from "../store/Store";
import type { Writer } from "../store/Writer";
import { isDiscardable } from "./discardable";
import { type Change, MAX_ATTEMPTS, MAX_QUEUED_PINGS, type NewOp, type PendingOp, selectOps } from "./ops";

/** A checked change. It uses the server's own schema, so a malformed op never reaches the queue. */
export function upsertOf<E extends Entity>(entity: E, recordId: string, input: PayloadInput<E>): Change {
  const parsed = payloadSchemas[entity].safeParse(input);
  if (!parsed.success) throw new Refusal("invalid", parsed.error.issues[0]?.message ?? parsed.error.message);
  return { op: "upsert", entity, recordId, payload: parsed.data } as Change;
}

export const deleteOf = (entity: DeletableEntity, recordId: string): Change => ({
  op: "delete",
  entity,
  recordId,
  payload: {},
});

/** The one way in which a record is written on the device: the record and its op, in one transaction. */
export class Queue {
  private beingCorrected: PendingOp | undefined;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    private readonly newId: () => string,
    private readonly onQueued: () => void,
  ) {}

  async save<E extends Entity>(entity: E, recordId: string, payload: PayloadInput<E>): Promise<void> {
    await this.commit(async (db) => {
      const refused = await this.opCorrectedBy(db, entity, recordId);
      if (!refused) return upsertOf(entity, recordId, payload);
      // A physician's op carries only the changed fields, and the refused one may be the one that adds them.
      const whole = entity === "physician" ? { ...refused.payload, ...payload } : payload;
      await this.replace(db, refused, upsertOf(entity, recordId, whole));
      return null;
    });
  }

  /** Lets a record's ordinary form correct a refused op: its next `save` takes that op's place. */
  amendOnNextSave(op: PendingOp): void {
    this.beingCorrected = op;
  }

  async remove(entity: DeletableEntity, recordId: string): Promise<void> {
    await this.commit(async () => deleteOf(entity, recordId));
  }

  /** For a command that reads or writes more in the same transaction. It gives null if there is nothing to queue. */
  async commit(prepare: (db: Writer) => Promise<Change | null>): Promise<void> {
    await this.store.write(async (db) => {
      const change = await prepare(db);
      if (!change) return;
      const op: NewOp = { ...change, id: this.newId(), createdAt: this.clock.now().toISOString() };
      await db.run(
        ["queue"],
        "INSERT INTO ops (id, entity, record_id, op, created_at, payload) VALUES (?, ?, ?, ?, ?, ?)",
        ...[op.id, op.entity, op.recordId, op.op, op.createdAt, JSON.stringify(op.payload)],
      );
      await layOn(db, op);
      if (op.entity === "ping") await dropOldestPings(db);
    });
    this.onQueued();
  }

  /** Also tries the ops behind it, which may have been refused because it was. */
  async retry(opId: string): Promise<void> {
    await this.store.write((db) =>
      db.run(
        ["queue"],
        `UPDATE ops SET attempts = min(attempts, ${MAX_ATTEMPTS - 1})
         WHERE state = 'waiting' AND seq >= (SELECT seq FROM ops WHERE id = ?)`,
        opId,
      ),
    );
    this.onQueued();
  }

  /** Corrects a refused op in its place in the queue. It gets a new id, so that the server judges the new content. */
  async amend<E extends Entity>(opId: string, entity: E, payload: PayloadInput<E>): Promise<void> {
    await this.store.write(async (db) => {
      const refused = await refusedOp(db, opId);
      await this.replace(db, refused, upsertOf(entity, refused.recordId, payload));
    });
    this.onQueued();
  }

  discard(opId: string): Promise<void> {
    return this.store.write(async (db) => {
      if (!(await isDiscardable(db, await refusedOp(db, opId)))) {
        throw new Refusal("not_discardable", "A closed visit, its samples and its new physician cannot be discarded");
      }
      await rebase(db, () => db.run(["queue"], "DELETE FROM ops WHERE id = ?", opId));
    });
  }

  private replace(db: Writer, refused: PendingOp, change: Change): Promise<void> {
    return rebase(db, () =>
      db.run(
        ["queue"],
        "UPDATE ops SET id = ?, payload = ?, attempts = 0, error = NULL, error_code = NULL WHERE id = ? AND entity = ?",
        ...[this.newId(), JSON.stringify(change.payload), refused.id, change.entity],
      ),
    );
  }

  /** Only while it is still refused and still the record's latest, since a later op would undo the correction. */
  private async opCorrectedBy(db: Writer, entity: Entity, recordId: string): Promise<PendingOp | undefined> {
    const op = this.beingCorrected;
    // A later op never supersedes a refused one of these, so any edit or new decision corrects it.
    const always = entity === "physician" || entity === "physicianReview";
    if (!always && (op?.recordId !== recordId || op.entity !== entity)) return undefined;
    const latest = (await selectOps(db, "state = 'waiting' AND record_id = ? AND entity = ?", recordId, entity)).at(-1);
    return latest && latest.error !== null && (always || latest.id === op?.id) ? latest : undefined;
  }
}

async function refusedOp(db: Writer, opId: string): Promise<PendingOp> {
  const [op] = await selectOps(db, "id = ? AND state = 'waiting' AND error IS NOT NULL", opId);
  if (!op) throw new Refusal("not_refused", "This record has been sent in the meantime");
  return op;
}

const dropOldestPings = (db: Writer): Promise<void> =>
  db.run(
    [],
    `DELETE FROM ops WHERE seq IN
       (SELECT seq FROM ops WHERE state = 'waiting' AND entity = 'ping' ORDER BY seq DESC LIMIT -1 OFFSET ?)`,
    MAX_QUEUED_PINGS,
  );
