import type { Db } from "@fieldvisit/db";
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { isAnyOf } from "../lib/sql";
import { insertAll, jsonRows, replaceOnConflict, selectList, type SyncedTable } from "./tables";

/** What the working sets of one write share. */
export interface Journal {
  tx: Db;
  tick: number;
  rowsInTick: number;
  /** Takes back the changes of the current step, last first. */
  undo: (() => void)[];
}

interface Traits<Row> {
  /** The key under which `group` finds a row. */
  groupOf?: (row: Row) => string | null;
  /** Columns that follow from the rest of the row. */
  derive?: (row: Row) => object;
  /** A stored row is never replaced: putting its id again fails the whole write. */
  appendOnly?: boolean;
}

/** One table's rows within a write: loaded in bulk, read and changed in memory, then saved in bulk. */
export class WorkingSet<Row extends { id: string }> {
  /** Null stands for a row that is known not to exist. */
  private readonly rows = new Map<string, Row | null>();
  private readonly groups = new Map<string, string[]>();
  private readonly ticks = new Map<string, number>();
  private readonly absentIds = new Set<string>();
  private readonly deletedIds = new Set<string>();

  constructor(
    private readonly journal: Journal,
    private readonly table: SyncedTable,
    private readonly traits: Traits<Row> = {},
  ) {}

  /** Resolves to those of the rows that exist. */
  async load(ids: readonly (string | null | undefined)[]): Promise<Row[]> {
    const wanted = [...new Set(ids)].filter((id) => id != null);
    const unknown = wanted.filter((id) => !this.rows.has(id));
    if (unknown.length > 0) await this.loadWhere(isAnyOf(this.table.id, unknown));
    for (const id of unknown.filter((id) => !this.rows.has(id))) {
      this.rows.set(id, null);
      this.absentIds.add(id);
    }
    return wanted.flatMap((id) => this.get(id) ?? []);
  }

  async loadWhere(condition: SQL): Promise<Row[]> {
    const query = sql`select ${selectList(getTableColumns(this.table))} from ${this.table} where ${condition}`;
    const found = await jsonRows<Row>(this.journal.tx, query, { reuse: true });
    for (const row of found) if (!this.rows.has(row.id)) this.remember(row);
    return found.flatMap(({ id }) => this.get(id) ?? []);
  }

  // These three see only what has been loaded or put.

  get(id: string): Row | undefined {
    return this.rows.get(id) ?? undefined;
  }

  all(): Row[] {
    return [...this.rows.values()].filter((row) => row !== null);
  }

  group(key: string): Row[] {
    const members = (this.groups.get(key) ?? []).flatMap((id) => this.get(id) ?? []);
    return members.filter((row) => this.traits.groupOf?.(row) === key);
  }

  put(row: Row): void {
    this.noteChange(row.id);
    this.remember(row);
  }

  /** Devices learn of it only through `Store.remove`. */
  delete(id: string): void {
    this.noteChange(id);
    this.rows.set(id, null);
    if (this.deletedIds.has(id)) return;
    this.deletedIds.add(id);
    this.journal.undo.push(() => this.deletedIds.delete(id));
  }

  changed(): Row[] {
    return [...this.ticks.keys()].flatMap((id) => this.get(id) ?? []);
  }

  async save(): Promise<void> {
    const { tx } = this.journal;
    if (this.deletedIds.size > 0) await tx.delete(this.table).where(isAnyOf(this.table.id, [...this.deletedIds]));
    const rows = this.changed();
    if (rows.length === 0) return;
    const allNew = this.traits.appendOnly || rows.every(({ id }) => this.absentIds.has(id));
    await insertAll(tx, this.table, rows, {
      complete: (row) => ({ ...row, ...this.traits.derive?.(row), tick: this.ticks.get(row.id) }),
      onConflict: allNew ? undefined : replaceOnConflict(this.table),
    });
  }

  private remember(row: Row): void {
    this.rows.set(row.id, row);
    const key = this.traits.groupOf?.(row);
    if (!key) return;
    // An import makes a group of one for each of its rows, and a Set apiece would take more memory than the row.
    const members = this.groups.get(key);
    if (!members) this.groups.set(key, [row.id]);
    else if (!members.includes(row.id)) members.push(row.id);
  }

  private noteChange(id: string): void {
    const row = this.rows.get(id) ?? null;
    const tick = this.ticks.get(id);
    this.journal.undo.push(() => {
      this.rows.set(id, row);
      if (tick === undefined) this.ticks.delete(id);
      else this.ticks.set(id, tick);
    });
    if (tick !== this.journal.tick) this.journal.rowsInTick++;
    this.ticks.set(id, this.journal.tick);
  }
}
