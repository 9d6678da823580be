import { randomUUID } from "node:crypto";
import { type Database, openDatabase } from "@fieldvisit/db";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";

async function onServer(url: string, statement: string) {
  const db = drizzle(url);
  await db.execute(sql.raw(statement)).finally(() => db.$client.end());
}

/** In memory or, with TEST_DATABASE_URL set, a new database on that server that is dropped on close. */
export async function openTestDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<Database & { url?: string }> {
  if (!serverUrl) return openDatabase({ memory: true });
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onServer(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  const database = await openDatabase({ url });
  return {
    ...database,
    url,
    close: async () => {
      await database.close();
      await onServer(serverUrl, `drop database ${name} with (force)`);
    },
  };
}
