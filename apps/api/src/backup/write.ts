import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { allTables, type Db, materialPages, queryRows } from "@fieldvisit/db";
import { getTableName, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type BackupSummary, FORMAT, FORMAT_VERSION } from "./format";

const ROWS_PER_SLICE = 500;
const PAGE_IMAGES_PER_SLICE = 2;

async function* slicesOf(tx: Db, table: PgTable): AsyncGenerator<string[]> {
  const size = table === materialPages ? PAGE_IMAGES_PER_SLICE : ROWS_PER_SLICE;
  await tx.execute(sql`declare backup no scroll cursor for select row_to_json(t)::text as json from ${table} t`);
  for (;;) {
    const rows = await queryRows<{ json: string }>(tx, sql.raw(`fetch ${size} from backup`));
    if (rows.length === 0) break;
    yield rows.map((row) => row.json);
  }
  await tx.execute(sql`close backup`);
}

/** Writes one snapshot of the whole database. The file appears only once it is complete and on disk. */
export async function writeBackup(db: Db, path: string): Promise<BackupSummary> {
  const summary = { createdAt: new Date().toISOString(), totalRows: 0 };
  async function* lines(tx: Db): AsyncGenerator<string> {
    yield `${JSON.stringify({ format: FORMAT, version: FORMAT_VERSION, createdAt: summary.createdAt })}\n`;
    for (const table of allTables) {
      for await (const rows of slicesOf(tx, table)) {
        summary.totalRows += rows.length;
        yield `{"table":"${getTableName(table)}","rows":[${rows.join(",")}]}\n`;
      }
    }
    yield `${JSON.stringify({ totalRows: summary.totalRows })}\n`;
  }

  const draft = `${path}.${process.pid}.partial`;
  try {
    await db.transaction(
      (tx) => {
        // It holds password hashes and the token secret.
        const file = createWriteStream(draft, { mode: 0o600, flush: true });
        return pipeline(Readable.from(lines(tx), { objectMode: false }), createGzip(), file);
      },
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
  return summary;
}
