import { type Collection, fold, phoneKey, type Physician, type Records } from "@fieldvisit/shared";
import type { SqlValue } from "../ports";
import { IN_LIST, Reader, type Topic } from "./Reader";

// SQLite cannot remove accents, so the key is computed here. The name leads, which makes it the sort key too.
const searchKeyOf = ({ name, specialty, city, phone }: Physician): string =>
  fold(`${name}\n${specialty}\n${city}\n${phoneKey(phone)}`);

/** Writes inside one transaction, and notes what changed. */
export class Writer extends Reader {
  readonly topicsChanged = new Set<Topic>();

  async run(topics: Topic[], sql: string, ...params: SqlValue[]): Promise<void> {
    for (const topic of topics) this.topicsChanged.add(topic);
    await this.sql.runAsync(sql, params);
  }

  /** One statement for all rows: a statement each is a hundred times slower through expo-sqlite. */
  async put<C extends Collection>(collection: C, records: readonly Records[C][]): Promise<void> {
    if (records.length === 0) return;
    if (collection === "physicians") {
      return this.run(
        [collection],
        "INSERT OR REPLACE INTO physicians SELECT value ->> '$[0].id', value -> 0, value ->> 1 FROM json_each(?)",
        JSON.stringify((records as readonly Physician[]).map((physician) => [physician, searchKeyOf(physician)])),
      );
    }
    const sql = `INSERT OR REPLACE INTO ${collection} SELECT value ->> 'id', value FROM json_each(?)`;
    await this.run([collection], sql, JSON.stringify(records));
  }

  async delete(collection: Collection, ids: readonly string[]): Promise<void> {
    if (ids.length > 0)
      await this.run([collection], `DELETE FROM ${collection} WHERE id ${IN_LIST}`, JSON.stringify(ids));
  }

  setSetting(name: string, value: unknown): Promise<void> {
    return this.run([`setting:${name}`], "INSERT OR REPLACE INTO settings VALUES (?, ?)", name, JSON.stringify(value));
  }
}
