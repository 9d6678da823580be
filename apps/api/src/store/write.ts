import { clock, type Database, planByIndex, queryRows, reusable } from "@fieldvisit/db";
import { sql } from "drizzle-orm";
import { watchersOf } from "../lib/scope";
import type { CommitNotice, Services } from "../lib/services";
import { Store } from "./store";

// Writers take turns anyway. Waiting here and not on the row lock leaves the pool's connections to readers.
const lastWrite = new WeakMap<Database, Promise<unknown>>();

async function whoToHint(store: Store): Promise<CommitNotice["hint"]> {
  const physicians = store.physicians.changed();
  const forEveryone =
    physicians.some((physician) => physician.status === "approved") ||
    store.products.changed().length + store.promotions.changed().length > 0 ||
    store.removals.some((removal) => removal.repId === null);
  if (forEveryone) return "everyone";

  const owned = [store.visits, store.lots, store.routes, store.objectives, store.logEntries];
  const owners = new Set([
    ...owned.flatMap((rows) => rows.changed().map((row) => row.repId)),
    ...store.removals.flatMap((removal) => removal.repId ?? []),
    ...physicians.map((physician) => physician.createdBy),
    ...store.users.changed().map((user) => user.id),
  ]);
  const correspondents = store.messages.changed().flatMap((message) => [message.fromUserId, message.toUserId]);
  return [...new Set([...(await watchersOf(store.tx, [...owners])), ...correspondents])];
}

async function commit<Result>(services: Services, work: (store: Store) => Promise<Result>): Promise<Result> {
  const { result, notice } = await services.database.db.transaction(async (tx) => {
    const now = services.now();
    await planByIndex(tx, "auto");
    const [first] = await queryRows<{ tick: number }>(
      tx,
      reusable(sql`update ${clock} set tick = greatest(${now.getTime()}, tick + 1) returning tick`),
    );
    if (!first) throw new Error("The clock row is missing");

    const store = new Store(tx, now.toISOString(), first.tick);
    const result = await work(store);
    await store.save();
    if (store.tick > first.tick) await tx.update(clock).set({ tick: store.tick });
    return { result, notice: services.onCommit && { hint: await whoToHint(store), ...store.news } };
  });
  if (notice && notice.hint.length > 0) services.onCommit?.(notice);
  return result;
}

/**
 * The one way to change synced rows. It holds the clock until it commits, so do slow work such as hashing or parsing
 * beforehand, and query only through `store.tx`. If `work` throws, nothing is written.
 */
export function write<Result>(services: Services, work: (store: Store) => Promise<Result>): Promise<Result> {
  const run = (): Promise<Result> => commit(services, work);
  const turn = (lastWrite.get(services.database) ?? Promise.resolve()).then(run, run);
  lastWrite.set(services.database, turn);
  return turn;
}
