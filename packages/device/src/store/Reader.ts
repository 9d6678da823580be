import type { Collection, Records, User } from "@fieldvisit/shared";
import type { SqlHandle, SqlValue } from "../ports";

/** Something that a query can depend on and a write can change. */
export type Topic = Collection | "queue" | "draftSamples" | `setting:${string}`;

export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** Reads the store, and notes what it read so that a screen knows when to read again. */
export class Reader {
  readonly topicsRead = new Set<Topic>();

  constructor(
    protected readonly sql: SqlHandle,
    readonly userId: string,
  ) {}

  rows<Row>(topics: Topic[], sql: string, ...params: SqlValue[]): Promise<Row[]> {
    for (const topic of topics) this.topicsRead.add(topic);
    return this.sql.getAllAsync<Row>(sql, params);
  }

  /** `clause` follows FROM. It is our own SQL: values go in `params`. */
  async list<C extends Collection>(collection: C, clause = "", ...params: SqlValue[]): Promise<Records[C][]> {
    const rows = await this.rows<{ doc: string }>([collection], `SELECT doc FROM ${collection} ${clause}`, ...params);
    return rows.map((row) => JSON.parse(row.doc) as Records[C]);
  }

  async get<C extends Collection>(collection: C, id: string): Promise<Records[C] | undefined> {
    return (await this.list(collection, "WHERE id = ?", id))[0];
  }

  async byId<C extends Collection>(collection: C, ids: readonly string[]): Promise<Map<string, Records[C]>> {
    if (ids.length === 0) return new Map();
    const records = await this.list(collection, `WHERE id ${IN_LIST}`, JSON.stringify(ids));
    return new Map(records.map((record) => [record.id, record]));
  }

  async me(): Promise<User> {
    const user = await this.get("users", this.userId);
    if (!user) throw new Error("The signed-in user is missing from the device store");
    return user;
  }

  /** A value that belongs to this user on this device, and is never synced. */
  async setting<Value>(name: string): Promise<Value | undefined> {
    const [row] = await this.rows<{ value: string }>(
      [`setting:${name}`],
      "SELECT value FROM settings WHERE name = ?",
      name,
    );
    return row && (JSON.parse(row.value) as Value);
  }
}
