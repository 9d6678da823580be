import { EPOCH_CHANGED, type OpResult, type SyncPage } from "@fieldvisit/shared";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ApiClient } from "../api/ApiClient";
import { REQUEST_TIMEOUT_MS, type RequestOptions } from "../api/request";
import { RequestError, SESSION_EXPIRED } from "../api/RequestError";
import type { Store } from "../store/Store";
import type { Checkpoint } from "./checkpoint";
import { postOps } from "./postOps";
import { type PullStep, readPage, rowsIn, storePage } from "./pull";
import { type Outgoing, push } from "./push";

export const BACK_OFF_MS = [5_000, 30_000, 120_000, 600_000] as const;
const IDLE_PULL_MS = 300_000;
const MAX_TIMEOUT_MS = 8 * REQUEST_TIMEOUT_MS;

export interface SyncStatus {
  /** Follows real requests as well as the system, which can call a dead link connected. */
  online: boolean;
  syncing: boolean;
  /** Why the last round failed. */
  error: string | null;
  checkpoint: Checkpoint;
}

/** The one loop: it sends the queue, then pulls, and never does both at once. */
export class SyncLoop {
  readonly status: StoreApi<SyncStatus>;
  /** A quicker way for some batches. It resolves to null for one that must go by `POST /ops`. */
  shortcut: ((batch: Outgoing[]) => Promise<OpResult[] | null>) | undefined;
  private automatic = false;
  private running: Promise<void> | null = null;
  private requested = false;
  private failures = 0;
  private timeoutMs: number = REQUEST_TIMEOUT_MS;
  private inFlight = new AbortController();
  /** Came with the results of the last batch sent, and stands in for the next request to `/sync`. */
  private pageInHand: SyncPage | undefined;
  private cancelTimer = (): void => undefined;

  constructor(
    private readonly store: Store,
    private readonly api: ApiClient,
    checkpoint: Checkpoint,
  ) {
    this.status = createStore<SyncStatus>(() => ({ online: true, syncing: false, error: null, checkpoint }));
  }

  /** Syncs now, and from then on by itself. */
  start(): void {
    this.automatic = true;
    this.wake();
  }

  async stop(): Promise<void> {
    this.automatic = false;
    this.requested = false;
    this.cancelTimer();
    this.inFlight.abort();
    await this.running;
  }

  /** Something was queued, or may have changed on the server. */
  wake(): void {
    if (this.automatic) void this.now();
  }

  /** Resolves once a round that began after this call has ended. It never rejects: `status` tells how it went. */
  now(): Promise<void> {
    this.failures = 0;
    return this.run();
  }

  /** The system's word on the network. A request on a link that has gone would otherwise wait for its time-out. */
  setConnected(connected: boolean): void {
    if (connected) return this.wake();
    this.status.setState({ online: false });
    this.inFlight.abort();
  }

  private run(): Promise<void> {
    this.requested = true;
    this.running ??= this.runRequestedRounds();
    return this.running;
  }

  private async runRequestedRounds(): Promise<void> {
    this.cancelTimer();
    this.status.setState({ syncing: true });
    let clean = false;
    while (this.requested) clean = await this.round().catch((error: unknown) => this.noteFailure(error));
    this.running = null;

    if (clean) this.failures = 0;
    const delay = clean ? IDLE_PULL_MS : (BACK_OFF_MS[this.failures++] ?? BACK_OFF_MS[3]);
    if (this.automatic) this.cancelTimer = this.api.server.clock.after(delay, () => void this.run());
    this.status.setState({ syncing: false });
  }

  /** Returns whether every op was accepted. */
  private async round(): Promise<boolean> {
    this.inFlight = new AbortController();
    this.pageInHand = undefined;
    let allAccepted = true;
    for (let next: PullStep["next"] = "send"; next !== "done"; next = await this.pullPage()) {
      // Between the pages of a long pull too, so that a visit closed meanwhile does not wait for the rest.
      if (next !== "send" && !this.requested) continue;
      this.requested = false;
      allAccepted = await this.send();
    }
    this.timeoutMs = REQUEST_TIMEOUT_MS;
    this.status.setState({ error: null });
    return allAccepted;
  }

  private async send(): Promise<boolean> {
    try {
      return await push(this.store, (batch) => this.transmit(batch));
    } catch (error) {
      // The pull that follows learns the new epoch, and asks for another send.
      if (error instanceof RequestError && error.code === EPOCH_CHANGED) return false;
      throw error;
    }
  }

  private async transmit(batch: Outgoing[]): Promise<OpResult[]> {
    this.pageInHand = undefined;
    const bySocket = await this.shortcut?.(batch);
    if (bySocket) return bySocket;
    const { results, page } = await postOps(this.api, batch, this.status.getState().checkpoint, this.requestOptions());
    this.pageInHand = page;
    return results;
  }

  private async pullPage(): Promise<PullStep["next"]> {
    const before = this.status.getState().checkpoint;
    const page =
      this.pageInHand ??
      (await this.api.request("/sync", readPage, { ...this.requestOptions(), query: { since: before.cursor } }));
    this.pageInHand = undefined;
    const { checkpoint, next } = await this.store.write(
      (db) => storePage(db, before, page, this.api.server.clock.now()),
      { flush: rowsIn(page) > 0 },
    );
    this.status.setState({ online: true, checkpoint });
    return next;
  }

  private requestOptions(): RequestOptions {
    return { timeoutMs: this.timeoutMs, signal: this.inFlight.signal };
  }

  private noteFailure(error: unknown): false {
    if (error instanceof RequestError) {
      // A link that is slow but alive gets longer each time, or a full page would never arrive.
      if (error.code === "timeout") this.timeoutMs = Math.min(this.timeoutMs * 2, MAX_TIMEOUT_MS);
      if (error.code === SESSION_EXPIRED) this.automatic = false;
      this.status.setState({ online: !error.isOffline });
    }
    this.status.setState({ error: error instanceof Error ? error.message : String(error) });
    return false;
  }
}
