import type { Collection } from "@fieldvisit/shared";
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

const onlyRow = { id: boolean().primaryKey().default(true) };

export const settings = pgTable("settings", {
  ...onlyRow,
  tokenSecret: text("token_secret").notNull(),
  /** A restore must replace it, so that every device starts again. */
  epoch: text().notNull(),
});

/** Milliseconds since 1970. Every write of synced rows holds this row's lock to commit, so ticks are in commit order. */
export const clock = pgTable("clock", { ...onlyRow, tick: bigint({ mode: "number" }).notNull() });

/** The ops that succeeded, so that one sent again changes nothing. */
export const opLog = pgTable(
  "op_log",
  { userId: uuid("user_id").notNull(), opId: uuid("op_id").notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.opId] })],
);

/** Records that were deleted, or that left a representative. */
export const removals = pgTable(
  "removals",
  {
    collection: text().$type<Collection>().notNull(),
    recordId: uuid("record_id").notNull(),
    /** Whose record it was, or null if it was everyone's. */
    repId: uuid("rep_id"),
    at: instant().notNull(),
    tick: bigint({ mode: "number" }).notNull(),
  },
  (table) => [index().on(table.tick), index().on(table.recordId)],
);
