import * as schema from "@fieldvisit/db";
import { type Collection, recordSchemas, type Records } from "@fieldvisit/shared";
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { commaList, isoText } from "../lib/sql";

export type SyncedTable = PgTable & { id: PgColumn; tick: PgColumn };
export const tableOf = (collection: Collection): SyncedTable => schema[collection];

type Row<Table extends PgTable> = Omit<Table["$inferSelect"], "tick">;

/** A record as the server holds it, which for some is more than devices are sent. */
export type Stored = Omit<Records, "users" | "physicians" | "lots"> & {
  users: Row<typeof schema.users>;
  physicians: Row<typeof schema.physicians>;
  lots: Row<typeof schema.lots>;
};

/** A select list that spells these columns as JSON does on the wire. */
export function selectList(columns: Record<string, PgColumn>, replaced: Record<string, SQL> = {}): SQL {
  return commaList(
    Object.entries(columns).map(([key, column]) => {
      const value = replaced[key] ?? (column.getSQLType().startsWith("timestamp") ? isoText(column) : column);
      return sql`${value} as ${sql.identifier(key)}`;
    }),
  );
}

/** The select list of a collection's records: exactly the fields that devices are sent. */
export function recordList(collection: Collection, replaced?: Record<string, SQL>): SQL {
  const columns = Object.entries(getTableColumns(tableOf(collection)));
  return selectList(Object.fromEntries(columns.filter(([key]) => key in recordSchemas[collection].shape)), replaced);
}

export const jsonArray = (query: SQL): SQL => sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`;

/** A query's rows by way of JSON, which is quicker than the drivers' parsing and the same on both engines. */
export async function jsonRows<Found>(db: schema.Db, query: SQL): Promise<Found[]> {
  const [result] = await schema.queryRows<{ rows: Found[] }>(db, sql`select ${jsonArray(query)} as rows`);
  return result?.rows ?? [];
}

const ROWS_PER_STATEMENT = 5000;

/** Inserts any number of rows, each with every column, in few statements. */
export async function insertAll(db: schema.Db, table: PgTable, rows: object[], onConflict = sql``): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join());
  const shape = sql.raw(columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join());
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT));
    await db.execute(
      sql`insert into ${table} (${names}) select * from json_to_recordset(${chunk}) as given(${shape}) ${onConflict}`,
    );
  }
}

export function replaceOnConflict(table: SyncedTable): SQL {
  const changing = Object.values(getTableColumns(table)).filter((column) => !column.primary);
  return sql.raw(
    `on conflict (id) do update set ${changing.map(({ name }) => `"${name}" = excluded."${name}"`).join()}`,
  );
}
