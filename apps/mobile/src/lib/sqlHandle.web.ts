import type { SqlHandle, SqlValue } from "@fieldvisit/device";
import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

/**
 * Keeps statements prepared. In a browser, preparing and finalizing are each a trip to SQLite's worker, and every
 * trip waits for a turn on the main thread. The app's SQL holds no values, so there are only so many statements.
 */
export function handleOf(database: SQLiteDatabase): SqlHandle {
  // A statement has one cursor, so reads that overlap take one each.
  const idle = new Map<string, SQLiteStatement[]>();

  async function execute<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = idle.get(sql)?.pop() ?? (await database.prepareAsync(sql));
    try {
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      idle.set(sql, [...(idle.get(sql) ?? []), statement]);
      return rows;
    } catch (error) {
      // A statement that failed reports the same failure when it is next reset, or finalized.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: execute,
    getAllAsync: execute,
    async closeAsync() {
      for (const statement of [...idle.values()].flat()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}
