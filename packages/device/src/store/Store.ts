import { Semaphore } from "async-mutex";
import type { SqlHandle } from "../ports";
import { Reader, type Topic } from "./Reader";
import { Writer } from "./Writer";

export type ChangeListener = (topics: ReadonlySet<Topic>) => void;

interface WriteOptions {
  /**
   * False for bookkeeping that the next sync would do again. It still survives a killed app, but a flat battery can
   * take it back, whole, until the next write is flushed.
   */
  flush: boolean;
}

const SEATS = 16;

/**
 * How many of the lock's seats each kind of work takes, and its priority. Reads overlap, since most of their time is
 * spent waiting for SQLite's thread. Refreshes go one at a time, and leave seats for what a screen is waiting for.
 */
const TURNS = {
  write: [SEATS, 1],
  read: [1, 0],
  refresh: [SEATS / 2 + 1, -1],
  close: [SEATS, 0],
} as const;

/** A write has the store to itself: on one expo-sqlite connection, anything beside it would join its transaction. */
export class Store {
  private readonly lock = new Semaphore(SEATS);
  private readonly listeners = new Set<ChangeListener>();

  constructor(
    private readonly sql: SqlHandle,
    private readonly userId: string,
  ) {}

  /** A `refresh` of what a screen already shows gives way to a read that a screen is waiting for. */
  read<Result>(query: (db: Reader) => Promise<Result>, { refresh = false } = {}): Promise<Result> {
    return this.inTurn(refresh ? "refresh" : "read", () => query(new Reader(this.sql, this.userId)));
  }

  /** Goes ahead of waiting reads, which would otherwise be stale as soon as they were answered. */
  async write<Result>(
    change: (db: Writer) => Promise<Result>,
    options: WriteOptions = { flush: true },
  ): Promise<Result> {
    const writer = new Writer(this.sql, this.userId);
    const result = await this.inTurn("write", () => this.inTransaction(() => change(writer), options));
    if (writer.topicsChanged.size > 0) for (const listener of this.listeners) listener(writer.topicsChanged);
    return result;
  }

  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.inTurn("close", () => this.sql.closeAsync());
  }

  private inTurn<Result>(kind: keyof typeof TURNS, work: () => Promise<Result>): Promise<Result> {
    const [seats, priority] = TURNS[kind];
    return this.lock.runExclusive(work, seats, priority);
  }

  private async inTransaction<Result>(work: () => Promise<Result>, { flush }: WriteOptions): Promise<Result> {
    try {
      await this.sql.execAsync(`PRAGMA synchronous = ${flush ? "FULL" : "NORMAL"}; BEGIN IMMEDIATE`);
      const result = await work();
      await this.sql.execAsync("COMMIT");
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back already, and this fails. The first error is the one to report.
      await this.sql.execAsync("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }
}
