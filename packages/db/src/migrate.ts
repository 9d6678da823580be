import { randomBytes, randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import migrations from "../migrations/bundled.json" with { type: "json" };
import { type Db, queryRows } from "./database";
import { clock, settings } from "./schema";

const MIGRATION_LOCK = 4_172_903;

/** Adds the rows that every database has exactly one of, unless they are there. */
async function ensureSystemRows(db: Db): Promise<void> {
  const generated = { tokenSecret: randomBytes(32).toString("base64url"), epoch: randomUUID() };
  await db.insert(settings).values(generated).onConflictDoNothing();
  await db.insert(clock).values({ tick: 0 }).onConflictDoNothing();
}

/** Drizzle's migrator reads files, which a bundle lacks, and takes no lock against a second process. */
export async function migrate(db: Db): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await tx.execute(sql`create table if not exists migrations (hash text primary key)`);
    const applied = (await queryRows<{ hash: string }>(tx, sql`select hash from migrations`)).map((row) => row.hash);
    if (applied.some((hash) => !migrations.some((migration) => migration.hash === hash))) {
      throw new Error("This database was last used by a newer version of fieldvisit. Upgrade before starting on it.");
    }
    for (const migration of migrations.filter(({ hash }) => !applied.includes(hash))) {
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into migrations values (${migration.hash})`);
    }
    await ensureSystemRows(tx);
  });
}
