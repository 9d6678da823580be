import type { SqlHandle, SqlValue } from "@fieldvisit/device";
import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

/**
 * Keeps statements prepared. In a browser, preparing and finalizing are each a trip to SQLite's worker, and every
 * trip waits for a turn on the main thread. The app's SQL holds no values, so there are only so many statements.
 */
export function handleOf(database: SQLiteDatabase): SqlHandle {
  const prepared = new Map<string, SQLiteStatement>();

  async function execute<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.set(sql, statement);
    try {
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (error) {
      // A statement that failed reports the same failure when it is next reset, or finalized.
      prepared.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: execute,
    getAllAsync: execute,
    async closeAsync() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}
