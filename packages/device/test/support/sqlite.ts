import Database from "libsql";
import type { SqlHandle } from "../../src/ports";

/** Real SQLite behind the same calls as expo-sqlite's. */
export function openSqlite(path = ":memory:"): SqlHandle {
  const db = new Database(path);
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, params) => db.prepare(sql).run(params),
    getAllAsync: async <Row>(sql: string, params: unknown[]) => db.prepare(sql).all(params) as Row[],
    closeAsync: async () => void db.close(),
  };
}
