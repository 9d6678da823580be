import { randomUUID } from "node:crypto";
import type { Session } from "@fieldvisit/shared";
import { ApiClient, Device, type Fetch, type Query, type Server, signIn } from "../../src";
import { Reader } from "../../src/store/Reader";
import { type Call, type Network, online, opsIn } from "./calls";
import { Disk } from "./Disk";
import { ManualClock } from "./ManualClock";

export interface PhoneOptions {
  clock?: ManualClock;
  newId?: () => string;
  /** Gives a user's database on their first sign-in. It is in memory unless this says otherwise. */
  newDisk?: () => Disk;
}

/** What the app does around a `Device`: it keeps the session, and a database for each user. */
export class Phone {
  readonly clock: ManualClock;
  readonly disks = new Map<string, Disk>();
  network: Network = online;
  calls: Call[] = [];
  /** The server refused the refresh token. */
  sessionExpired = false;
  device!: Device;
  disk!: Disk;
  private readonly server: Server;

  constructor(
    backend: Pick<Server, "url" | "fetch">,
    private readonly options: PhoneOptions = {},
  ) {
    this.clock = options.clock ?? new ManualClock();
    this.server = { url: backend.url, clock: this.clock, fetch: (url, init) => this.send(backend.fetch, url, init) };
  }

  /** Signs in and runs the first sync. The loop is not started: call `device.sync.now()` or `.start()`. */
  async signIn({ email, password }: { email: string; password: string }): Promise<this> {
    await this.open(await signIn(this.server, email, password));
    await this.device.sync.now();
    return this;
  }

  /** Starts the app with a stored session, and asks nothing of the server. The app before it is killed. */
  async open(session: Session = this.device.api.session): Promise<void> {
    const { newId = randomUUID, newDisk = () => new Disk() } = this.options;
    if (this.device) {
      this.disk.killAfter(-1);
      await this.device.sync.stop();
    }
    this.sessionExpired = false;
    this.disk = this.disks.get(session.user.id) ?? newDisk();
    this.disks.set(session.user.id, this.disk);
    const keeper = { save: async () => undefined, onExpired: () => void (this.sessionExpired = true) };
    const api = new ApiClient(this.server, session, keeper);
    this.device = await Device.open({ sql: await this.disk.mount(), api, newId });
  }

  /** Runs a query behind the app's back, so only between its transactions. */
  peek<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result> {
    return query(new Reader(this.disk.sql, this.device.userId), ...args);
  }

  /** Resolves when the sync loop is between rounds. */
  idle(): Promise<void> {
    const { status } = this.device.sync;
    return new Promise((resolve) => {
      if (!status.getState().syncing) return resolve();
      const stop = status.subscribe(({ syncing }) => {
        if (syncing) return;
        stop();
        resolve();
      });
    });
  }

  async close(): Promise<void> {
    await this.device.close();
    for (const disk of this.disks.values()) await disk.sql.closeAsync();
  }

  private async send(fetch: Fetch, url: string, { signal, ...init }: RequestInit): Promise<Response> {
    signal?.throwIfAborted();
    const path = new URL(url).pathname;
    const givenUp = new Promise<never>((_resolve, reject) =>
      signal?.addEventListener("abort", () => reject(signal.reason)),
    );
    const ops = path === "/ops" ? opsIn(init.body) : [];
    const call: Call = { path, ops, deliver: () => fetch(url, init), silence: () => givenUp };
    this.calls.push(call);
    return Promise.race([givenUp, this.network(call)]);
  }
}
