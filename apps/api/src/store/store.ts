import * as schema from "@fieldvisit/db";
import { COLLECTIONS, type Message, type Physician, unitsIn } from "@fieldvisit/shared";
import { isAnyOf } from "../lib/sql";
import { insertAll, type Stored } from "./tables";
import { type Journal, WorkingSet } from "./workingSet";

/** A page of sync ends on a whole tick, so no tick may grow much past this. */
const ROWS_PER_TICK = 2000;

export type Removal = typeof schema.removals.$inferSelect;
type Removable = "visits" | "routes" | "logEntries" | "promotions" | "objectives";
type SetOf<C extends keyof Stored> = WorkingSet<Stored[C]>;

export const pairKey = (first: string, second: string): string => `${first} ${second}`;

/** Everything that one write reads and changes. `write` makes one, and saves it. */
export class Store {
  readonly users: SetOf<"users">;
  /** Grouped by external id, as products are. */
  readonly physicians: SetOf<"physicians">;
  readonly products: SetOf<"products">;
  /** Change these two only through `addMovement`. */
  readonly lots: SetOf<"lots">;
  readonly movements: SetOf<"movements">;
  readonly promotions: SetOf<"promotions">;
  /** Grouped by representative and day, as visits are. */
  readonly routes: SetOf<"routes">;
  readonly visits: SetOf<"visits">;
  readonly objectives: SetOf<"objectives">;
  readonly logEntries: SetOf<"logEntries">;
  /** Grouped by sender and recipient. */
  readonly messages: SetOf<"messages">;

  readonly removals: Removal[] = [];
  readonly news = { messages: [] as Message[], reviewed: [] as Physician[], accessChanged: [] as string[] };
  private readonly pastRemovals: Removal[] = [];
  private readonly journal: Journal;

  constructor(
    readonly tx: schema.Db,
    readonly now: string,
    tick: number,
  ) {
    const journal = (this.journal = { tx, tick, rowsInTick: 0, undo: [] });
    this.users = new WorkingSet(journal, schema.users);
    this.physicians = new WorkingSet(journal, schema.physicians, { groupOf: (row) => row.externalId });
    this.products = new WorkingSet(journal, schema.products, { groupOf: (row) => row.externalId });
    this.lots = new WorkingSet(journal, schema.lots);
    this.movements = new WorkingSet(journal, schema.movements, { appendOnly: true });
    this.promotions = new WorkingSet(journal, schema.promotions);
    this.routes = new WorkingSet(journal, schema.routes, {
      groupOf: (route) => pairKey(route.repId, route.date),
      derive: ({ stops }) => ({
        plannedStops: stops.length,
        completedStops: stops.filter((stop) => stop.status === "completed").length,
      }),
    });
    this.visits = new WorkingSet(journal, schema.visits, {
      groupOf: (visit) => pairKey(visit.repId, visit.localDate),
      derive: ({ deliveries, startedAt, endedAt }) => ({
        units: unitsIn(deliveries),
        minutes: endedAt ? (Date.parse(endedAt) - Date.parse(startedAt)) / 60_000 : 0,
      }),
    });
    this.objectives = new WorkingSet(journal, schema.objectives);
    this.logEntries = new WorkingSet(journal, schema.logEntries);
    this.messages = new WorkingSet(journal, schema.messages, {
      groupOf: (message) => pairKey(message.fromUserId, message.toUserId),
    });
  }

  get tick(): number {
    return this.journal.tick;
  }

  /** Changes that happen wholly or not at all, and reach devices in one page. Give each op or imported row its own. */
  step<Result>(work: () => Result): Result {
    const { journal } = this;
    if (journal.rowsInTick >= ROWS_PER_TICK) Object.assign(journal, { tick: journal.tick + 1, rowsInTick: 0 });
    journal.undo = [];
    try {
      return work();
    } catch (error) {
      for (const undo of journal.undo.reverse()) undo();
      throw error;
    }
  }

  /** Deletes a record, and tells the devices of those who could see it. */
  remove(collection: Removable, recordId: string, repId: string | null, at = this.now): void {
    this[collection].delete(recordId);
    this.removals.push({ collection, recordId, repId, at, tick: this.tick });
    this.journal.undo.push(() => this.removals.pop());
  }

  async loadRemovals(recordIds: string[]): Promise<void> {
    if (recordIds.length === 0) return;
    const found = await this.tx.select().from(schema.removals).where(isAnyOf(schema.removals.recordId, recordIds));
    this.pastRemovals.push(...found);
  }

  removalsOf(collection: Removable, recordId: string, repId: string): Removal[] {
    return [...this.pastRemovals, ...this.removals].filter(
      (removal) => removal.recordId === recordId && removal.collection === collection && removal.repId === repId,
    );
  }

  async save(): Promise<void> {
    for (const collection of COLLECTIONS) await this[collection].save();
    await insertAll(this.tx, schema.removals, this.removals);
  }
}
