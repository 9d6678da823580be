import type { SqlHandle } from "@fieldvisit/device";
import type { SQLiteDatabase } from "expo-sqlite";

export const handleOf = (database: SQLiteDatabase): SqlHandle => database;
