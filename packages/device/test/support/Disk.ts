import type { SqlHandle } from "../../src/ports";
import { openSqlite } from "./sqlite";

/** One user's database on a phone. It outlives the app, which can be killed between any two statements. */
export class Disk {
  /** Reads that the app does not see, and that bring no kill nearer. */
  readonly sql: SqlHandle;
  /** While true, every write fails. */
  full = false;
  private app = { statementsLeft: Infinity };

  constructor(path?: string) {
    this.sql = openSqlite(path);
  }

  get appIsDead(): boolean {
    return this.app.statementsLeft < 0;
  }

  /** The app runs this many more statements, and never another: not even its ROLLBACK. */
  killAfter(statements: number): void {
    this.app.statementsLeft = Math.min(this.app.statementsLeft, statements);
  }

  /** Calls off a kill that has not come yet. */
  spareApp(): void {
    if (!this.appIsDead) this.app.statementsLeft = Infinity;
  }

  /** The handle of a newly started app. What the last one left uncommitted is undone, as SQLite does on opening. */
  async mount(): Promise<SqlHandle> {
    this.killAfter(-1);
    await this.sql.execAsync("SAVEPOINT recovery; ROLLBACK");
    const app = (this.app = { statementsLeft: Infinity });
    const alive = async <Result>(statement: () => Promise<Result>): Promise<Result> => {
      if (--app.statementsLeft < 0) throw new Error("The app was killed");
      return statement();
    };
    return {
      execAsync: (sql) => alive(() => this.sql.execAsync(sql)),
      getAllAsync: (sql, params) => alive(() => this.sql.getAllAsync(sql, params)),
      runAsync: (sql, params) =>
        alive(() =>
          this.full ? Promise.reject(new Error("database or disk is full")) : this.sql.runAsync(sql, params),
        ),
      closeAsync: async () => undefined,
    };
  }
}
