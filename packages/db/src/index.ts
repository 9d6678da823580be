import type { PgTable } from "drizzle-orm/pg-core";
import * as schema from "./schema";

export { type Database, type Db, queryRows } from "./database";
export { FolderInUseError } from "./engines/embedded";
export { isUnavailable } from "./engines/postgres";
export { openDatabase } from "./open";
export { planByIndex, reusable } from "./reusable";
export * from "./schema";

/** Every table, each after those that it refers to. */
export const allTables: PgTable[] = [...new Set([schema.materials, ...Object.values(schema)])];
