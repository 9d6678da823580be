export type SqlValue = string | number | null;

/** The part of expo-sqlite's async database that the device uses. */
export interface SqlHandle {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Clock {
  now(): Date;
  /** Returns a function that cancels the timer. */
  after(ms: number, action: () => void): () => void;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export const systemClock: Clock = {
  now: () => new Date(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};

/** A folder of one user's files. */
export interface FileStore {
  list(): Promise<string[]>;
  /** A file is listed only once it is whole. */
  write(name: string, content: Uint8Array): Promise<void>;
  delete(name: string): Promise<void>;
}
