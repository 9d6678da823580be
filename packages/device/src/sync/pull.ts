import { COLLECTIONS, type SyncPage, syncPageHeader } from "@fieldvisit/shared";
import type { ReadReply } from "../api/request";
import { rebase } from "../overlay/rebase";
import type { Writer } from "../store/Writer";
import { type Checkpoint, saveCheckpoint } from "./checkpoint";
import { pruneHistory } from "./prune";

/** The header proves that this is our server. Its rows are stored as they came. */
export const checkedPage = (page: SyncPage): SyncPage => ({
  ...syncPageHeader.parse(page),
  changes: page.changes ?? {},
  removed: page.removed,
});

export const readPage: ReadReply<SyncPage> = async (response) => checkedPage((await response.json()) as SyncPage);

export const rowsIn = (page: SyncPage): number =>
  COLLECTIONS.reduce((sum, name) => sum + (page.changes[name]?.length ?? 0) + (page.removed?.[name]?.length ?? 0), 0);

async function writeRows(db: Writer, page: SyncPage): Promise<void> {
  for (const collection of COLLECTIONS) {
    await db.delete(collection, page.removed?.[collection] ?? []);
    await db.put(collection, page.changes[collection] ?? []);
  }
}

async function swapInStagedPages(db: Writer): Promise<void> {
  for (const collection of COLLECTIONS) await db.run([collection], `DELETE FROM ${collection}`);
  for (const { seq } of await db.rows<{ seq: number }>([], "SELECT seq FROM staged_pages ORDER BY seq")) {
    // One page in memory at a time.
    const staged = await db.rows<{ page: string }>([], "SELECT page FROM staged_pages WHERE seq = ?", seq);
    for (const { page } of staged) await writeRows(db, JSON.parse(page) as SyncPage);
  }
  await db.run([], "DELETE FROM staged_pages");
}

/** The server's history is not the one that we know: give back every kept op, and pull again from the start. */
async function beginEpoch(db: Writer, before: Checkpoint, page: SyncPage): Promise<Checkpoint> {
  await db.run(["queue"], "UPDATE ops SET state = 'waiting', settled_at = NULL WHERE state <> 'waiting'");
  await db.run([], "DELETE FROM staged_pages");
  return { ...before, cursor: undefined, epoch: page.epoch, staging: true, received: 0, remaining: 0 };
}

async function storeLastPage(db: Writer, before: Checkpoint, page: SyncPage): Promise<Pick<Checkpoint, "prunedOn">> {
  const live = await db.rows<{ state: string }>(
    [],
    "SELECT DISTINCT state FROM ops WHERE state IN ('waiting', 'acked')",
  );
  const isAny = (state: string): boolean => live.some((row) => row.state === state);

  if (before.staging || isAny("acked") || rowsIn(page) > 0) {
    await rebase(db, async () => {
      if (before.staging) await swapInStagedPages(db);
      await writeRows(db, page);
      // Sending and pulling never overlap, so the server read this page after each of these acknowledgements.
      await db.run(
        ["queue"],
        "UPDATE ops SET state = 'settled', settled_at = ? WHERE state = 'acked'",
        page.serverTime,
      );
    });
  }

  // Never under a waiting op, whose delivery would count again if its movement were dropped.
  const serverDay = page.serverTime.slice(0, 10);
  if (before.prunedOn === serverDay || isAny("waiting")) return { prunedOn: before.prunedOn };
  await pruneHistory(db, serverDay);
  return { prunedOn: serverDay };
}

export interface PullStep {
  checkpoint: Checkpoint;
  next: "send" | "pull" | "done";
}

async function advance(db: Writer, before: Checkpoint, page: SyncPage, now: Date): Promise<PullStep> {
  if (before.epoch !== undefined && before.epoch !== page.epoch) {
    return { checkpoint: await beginEpoch(db, before, page), next: "send" };
  }
  const reached = { ...before, cursor: page.cursor, epoch: page.epoch, serverTime: page.serverTime };
  if (!page.more) {
    const ended = { staging: false, received: 0, remaining: 0, lastSyncAt: now.toISOString() };
    return { checkpoint: { ...reached, ...ended, ...(await storeLastPage(db, before, page)) }, next: "done" };
  }
  if (before.staging) await db.run([], "INSERT INTO staged_pages (page) VALUES (?)", JSON.stringify(page));
  else await rebase(db, () => writeRows(db, page));
  const progress = { received: before.received + rowsIn(page), remaining: page.remaining ?? 0 };
  return { checkpoint: { ...reached, ...progress }, next: "pull" };
}

export async function storePage(db: Writer, before: Checkpoint, page: SyncPage, now: Date): Promise<PullStep> {
  const step = await advance(db, before, page, now);
  await saveCheckpoint(db, step.checkpoint);
  return step;
}
