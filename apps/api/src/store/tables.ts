import * as schema from "@fieldvisit/db";
import { type Collection, recordSchemas, type Records } from "@fieldvisit/shared";
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { type PgColumn, PgDialect, type PgTable } from "drizzle-orm/pg-core";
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

const dialect = new PgDialect();
const spelledColumns = new Map<PgColumn, string>();

/** Kept as text: Drizzle takes longer to spell out a wide select list than the database takes to answer it. */
function spelled(column: PgColumn): string {
  const text =
    spelledColumns.get(column) ??
    dialect.sqlToQuery(column.getSQLType().startsWith("timestamp") ? isoText(column) : column.getSQL()).sql;
  spelledColumns.set(column, text);
  return text;
}

/** A select list that spells these columns as JSON does on the wire. */
export function selectList(columns: Record<string, PgColumn>, replaced: Record<string, SQL> = {}): SQL {
  const stored = Object.entries(columns).filter(([key]) => !(key in replaced));
  return commaList([
    sql.raw(stored.map(([key, column]) => `${spelled(column)} as "${key}"`).join()),
    ...Object.entries(replaced).map(([key, value]) => sql`${value} as ${sql.identifier(key)}`),
  ]);
}

/** The select list of a collection's records: exactly the fields that devices are sent. */
export function recordList(collection: Collection, replaced?: Record<string, SQL>): SQL {
  const columns = Object.entries(getTableColumns(tableOf(collection)));
  return selectList(Object.fromEntries(columns.filter(([key]) => key in recordSchemas[collection].shape)), replaced);
}

export const jsonArray = (query: SQL): SQL => sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`;

/** A query's rows by way of JSON, which is quicker than the drivers' parsing and the same on both engines. */
export async function jsonRows<Found>(db: schema.Db, query: SQL, { reuse = false } = {}): Promise<Found[]> {
  const statement = sql`select ${jsonArray(query)} as rows`;
  const [result] = await schema.queryRows<{ rows: Found[] }>(db, reuse ? schema.reusable(statement) : statement);
  return result?.rows ?? [];
}

/** The embedded engine never gives back the memory that its largest statement took. */
export const ROWS_PER_STATEMENT = 5000;

interface Insertion<Given> {
  /** Adds the columns that a row lacks, a statement's worth at a time, so that a large import is never copied whole. */
  complete?: (row: Given) => object;
  onConflict?: SQL;
}

/** Inserts any number of rows, each with every column, in few statements. */
export async function insertAll<Given extends object>(
  db: schema.Db,
  table: PgTable,
  rows: Given[],
  { complete = (row) => row, onConflict = sql`` }: Insertion<Given> = {},
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join());
  const shape = sql.raw(columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join());
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT).map(complete));
    await db.execute(
      schema.reusable(
        sql`insert into ${table} (${names}) select * from json_to_recordset(${chunk}) as given(${shape}) ${onConflict}`,
      ),
    );
  }
}

export function replaceOnConflict(table: SyncedTable): SQL {
  const changing = Object.values(getTableColumns(table)).filter((column) => !column.primary);
  return sql.raw(
    `on conflict (id) do update set ${changing.map(({ name }) => `"${name}" = excluded."${name}"`).join()}`,
  );
}
