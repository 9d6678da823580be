import type { SqlHandle } from "@fieldvisit/device";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { handleOf } from "./sqlHandle";

const fileOf = (userId: string): string => `${userId}.db`;

export const openUserDatabase = async (userId: string): Promise<SqlHandle> =>
  handleOf(await openDatabaseAsync(fileOf(userId)));
export const eraseUserDatabase = (userId: string): Promise<void> => deleteDatabaseAsync(fileOf(userId));
