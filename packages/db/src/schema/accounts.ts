import type { Role } from "@fieldvisit/shared";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, synced } from "./columns";

export const users = pgTable(
  "users",
  {
    ...synced,
    /** Always in lower case. */
    email: text().notNull().unique(),
    name: text().notNull(),
    role: text().$type<Role>().notNull(),
    supervisorId: uuid("supervisor_id"),
    active: boolean().notNull(),
    territory: text().notNull(),
    passwordHash: text("password_hash").notNull(),
    /** A promoted representative's phone may still hold visits to send. */
    hasBeenRep: boolean("has_been_rep").notNull(),
    /** Raised when the role or team changes. It is part of the user's epoch. */
    scopeVersion: integer("scope_version").notNull(),
  },
  (table) => [index().on(table.tick), index().on(table.supervisorId)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    userId: uuid("user_id").notNull(),
    /** Shared by all the tokens that descend from one sign-in. */
    sessionId: uuid("session_id").notNull(),
    parentHash: text("parent_hash"),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.userId)],
);

export const signInFailures = pgTable(
  "sign_in_failures",
  { email: text().notNull(), address: text().notNull(), at: instant().notNull() },
  (table) => [index().on(table.email, table.address)],
);
