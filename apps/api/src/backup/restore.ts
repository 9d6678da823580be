import { randomUUID } from "node:crypto";
import type { FileHandle } from "node:fs/promises";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { allTables, clock, type Db, settings, users } from "@fieldvisit/db";
import { Refusal } from "@fieldvisit/shared";
import { getTableName, sql } from "drizzle-orm";
import split from "split2";
import type * as z from "zod";
import { type BackupSummary, FORMAT_VERSION, header, slice, trailer } from "./format";

const refuse = (reason: string): Refusal => new Refusal("restore_refused", `${reason} Nothing was changed.`);
const damaged = (): Refusal => refuse("The file is not a fieldvisit backup, or it is damaged or incomplete.");

async function* valuesIn(file: FileHandle): AsyncGenerator<unknown> {
  // A failure anywhere in the pipeline reaches the loop below, through its last stream.
  const lines = pipeline(file.createReadStream(), createGunzip(), split({ readableHighWaterMark: 1 }), () => undefined);
  try {
    for await (const line of lines) yield JSON.parse(line);
  } catch {
    throw damaged();
  }
}

async function insertSlice(tx: Db, { table: name, rows }: z.infer<typeof slice>): Promise<void> {
  const table = allTables.find((known) => getTableName(known) === name);
  if (!table) throw damaged();
  // Naming the columns lets one that was added since the backup take its default.
  const names = Object.keys(rows[0] ?? {}).map((column) => sql.identifier(column));
  const columns = sql.join(names, sql`, `);
  const source = sql`json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`;
  await tx.execute(sql`insert into ${table} (${columns}) select ${columns} from ${source}`);
}

/** Reads to the very end, where gzip's checksum is. */
async function insertSlices(tx: Db, values: AsyncIterable<unknown>): Promise<number> {
  let totalRows = 0;
  let last: unknown;
  for await (last of values) {
    const { data } = slice.safeParse(last);
    if (data) await insertSlice(tx, data);
    totalRows += data?.rows.length ?? 0;
  }
  if (trailer.safeParse(last).data?.totalRows !== totalRows) throw damaged();
  return totalRows;
}

/** Replaces everything in the database with a backup, wholly or not at all. */
export async function restoreBackup(db: Db, file: FileHandle, replace: boolean): Promise<BackupSummary> {
  const values = valuesIn(file);
  const { data: head } = header.safeParse((await values.next()).value);
  if (!head) throw damaged();
  if (head.version > FORMAT_VERSION) throw refuse("A newer version of fieldvisit made this backup: upgrade first.");

  const totalRows = await db.transaction(async (tx) => {
    const [before] = await tx.select().from(clock).for("update");
    if (!replace && (await tx.$count(users)) > 0) {
      throw refuse("This database holds a company already. Restore into an empty one, or pass --replace to erase it.");
    }
    await tx.execute(sql`truncate ${sql.join(allTables, sql`, `)}`);
    const inserted = await insertSlices(tx, values);
    // The new epoch makes every device give back what the backup lacks, and pull from the start.
    await tx.update(settings).set({ epoch: randomUUID() });
    await tx.update(clock).set({ tick: sql`greatest(${clock.tick}, ${before?.tick ?? 0})` });
    return inserted;
  });
  await db.execute(sql`vacuum analyze`);
  return { createdAt: head.createdAt, totalRows };
}
