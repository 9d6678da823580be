import type { SqlHandle } from "@fieldvisit/device";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const fileOf = (userId: string): string => `${userId}.db`;

export const openUserDatabase = (userId: string): Promise<SqlHandle> => openDatabaseAsync(fileOf(userId));
export const eraseUserDatabase = (userId: string): Promise<void> => deleteDatabaseAsync(fileOf(userId));
