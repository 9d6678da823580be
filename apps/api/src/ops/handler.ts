import { type Entity, type Op, type Payload, Refusal, type Role } from "@fieldvisit/shared";
import type { SQLWrapper } from "drizzle-orm";
import { assertCanSeeRep, type Viewer } from "../lib/scope";
import { isAnyOf } from "../lib/sql";
import type { Store } from "../store/store";
import type { WorkingSet } from "../store/workingSet";

export interface Batch {
  store: Store;
  viewer: Viewer;
  /** The sender's clock disagrees with ours. */
  skewed: boolean;
}

export type Upsert<E extends Entity> = Op & { payload: Payload<E> };

/** Who may send an entity's ops, and what they write. Throwing a `Refusal` takes back the op's changes. */
export interface Handler<E extends Entity> {
  may(viewer: Viewer): boolean;
  /** Reads, in a fixed number of queries, all that these ops need. `recordIds` covers the deletes too. */
  load(batch: Batch, upserts: Upsert<E>[], recordIds: string[]): Promise<void>;
  upsert(batch: Batch, op: Upsert<E>): void;
  delete?(batch: Batch, op: Op): void;
}

export const roles =
  (...allowed: Role[]) =>
  (viewer: Viewer): boolean =>
    allowed.includes(viewer.role);

export function assertOwn(viewer: Viewer, record: { repId: string } | undefined): void {
  if (record && record.repId !== viewer.id) throw new Refusal("forbidden", "That record belongs to someone else");
}

export function assertRepInView({ store, viewer }: Batch, repId: string): void {
  assertCanSeeRep(viewer, repId);
  if (store.users.get(repId)?.role !== "rep") throw new Refusal("unknown_rep", "Choose a representative");
}

interface Coded {
  id: string;
  name: string;
  externalId: string | null;
}

export async function loadByExternalId<Row extends Coded>(
  rows: WorkingSet<Row>,
  column: SQLWrapper,
  upserts: { payload: { externalId?: string | null } }[],
): Promise<void> {
  const externalIds = upserts.flatMap(({ payload }) => payload.externalId ?? []);
  if (externalIds.length > 0) await rows.loadWhere(isAnyOf(column, externalIds));
}

export function assertExternalIdUnique<Row extends Coded>(rows: WorkingSet<Row>, externalId?: string | null): void {
  if (externalId && rows.group(externalId).length > 1) {
    throw new Refusal("external_id_taken", `Another record already has the ERP code ${externalId}`);
  }
}
