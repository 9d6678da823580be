import Database from "libsql";
import type { SqlHandle } from "../../src/ports";

/** Real SQLite behind the same calls as expo-sqlite's. */
export function openSqlite(path = ":memory:"): SqlHandle {
  const db = new Database(path);
  // libsql frees a statement only when it is collected, which a long run cannot wait for.
  const statements = new Map<string, Database.Statement>();
  function prepared(sql: string): Database.Statement {
    const statement = statements.get(sql) ?? db.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, params) => prepared(sql).run(params),
    getAllAsync: async <Row>(sql: string, params: unknown[]) => prepared(sql).all(params) as Row[],
    async closeAsync() {
      statements.clear();
      db.close();
    },
  };
}
