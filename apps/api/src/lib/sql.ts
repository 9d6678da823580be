import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

/** One parameter however many ids there are. A single one becomes an equality, which keeps an index's order usable. */
export const isAnyOf = (column: SQLWrapper, ids: readonly string[]): SQL =>
  ids.length === 1 ? sql`${column} = ${ids[0]}` : sql`${column} = any(${sql.param(ids)})`;

/** An instant as `toISOString()` spells it. */
export const isoText = (instant: SQLWrapper): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const commaList = (parts: SQLWrapper[]): SQL => sql.join(parts, sql`, `);
