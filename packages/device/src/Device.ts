import { dayOf, later } from "@fieldvisit/shared";
import type { ApiClient } from "./api/ApiClient";
import type { Clock, SqlHandle } from "./ports";
import { Queue } from "./queue/Queue";
import { migrate } from "./store/migrations";
import type { Reader } from "./store/Reader";
import { Store } from "./store/Store";
import { type Checkpoint, loadCheckpoint } from "./sync/checkpoint";
import { SyncLoop } from "./sync/SyncLoop";
import type { VisitDraft } from "./visit/draft";
import { loadDraft, OpenVisit, type VisitTools } from "./visit/OpenVisit";

export interface DeviceOptions {
  /** The signed-in user's own database: there is one for each user id. */
  sql: SqlHandle;
  api: ApiClient;
  newId: () => string;
}

export type Query<Args extends unknown[], Result> = (db: Reader, ...args: Args) => Promise<Result>;

/** One signed-in user's records, queue and sync loop. */
export class Device implements VisitTools {
  readonly userId: string;
  readonly clock: Clock;
  readonly sync: SyncLoop;
  readonly queue: Queue;
  readonly visit: OpenVisit;
  private readonly closers: (() => Promise<void>)[] = [];

  /** Needs no connection. Call `sync.start()` to begin syncing. */
  static async open({ sql, api, newId }: DeviceOptions): Promise<Device> {
    await migrate(sql);
    const { user } = api.session;
    const store = new Store(sql, user.id);
    const [checkpoint, draft] = await store.read((db) => Promise.all([loadCheckpoint(db), loadDraft(db)]));
    if (!checkpoint.cursor && !checkpoint.staging) await store.write((db) => db.put("users", [user]));
    return new Device(store, api, newId, checkpoint, draft);
  }

  private constructor(
    readonly store: Store,
    readonly api: ApiClient,
    readonly newId: () => string,
    checkpoint: Checkpoint,
    draft: VisitDraft | null,
  ) {
    this.userId = api.session.user.id;
    this.clock = api.server.clock;
    this.sync = new SyncLoop(store, api, checkpoint);
    this.queue = new Queue(store, this.clock, newId, () => this.sync.wake());
    this.visit = new OpenVisit(this, draft);
  }

  read<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result> {
    return this.store.read((db) => query(db, ...args));
  }

  /** The day on which expiry is judged. Setting the clock back does not revive a lot that the server's time has passed. */
  stockDay(localDate: string): string {
    const { serverTime } = this.sync.status.getState().checkpoint;
    return serverTime ? later(localDate, dayOf(serverTime)) : localDate;
  }

  /** For what runs beside the device and must end with it. The store is still open when `closer` runs. */
  onClose(closer: () => Promise<void>): void {
    this.closers.push(closer);
  }

  async close(): Promise<void> {
    await Promise.all(this.closers.splice(0).map((closer) => closer()));
    await this.sync.stop();
    await this.store.close();
  }
}
