import {
  FRAME_OF_ENTITY,
  HEARTBEAT_MS,
  type OpResult,
  type ServerFrame,
  serverFrame,
  SOCKET_PATH,
} from "@fieldvisit/shared";
import { RequestError, SESSION_EXPIRED } from "../api/RequestError";
import type { Device } from "../Device";
import type { Outgoing } from "../sync/push";

/** The part of a WebSocket that the device uses. */
export interface Socket {
  send(text: string): void;
  close(): void;
  addEventListener(type: "open" | "close" | "error", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
}

export type OpenSocket = (url: string, accessToken: string) => Socket;

export const RECONNECT_MS = [1_000, 2_000, 5_000, 15_000, 30_000, 60_000] as const;
export const ACK_TIMEOUT_MS = 3_000;
export const SILENCE_MS = 2 * HEARTBEAT_MS + 10_000;
/** A backlog goes by `POST /ops`, which compresses it. */
const MAX_BATCH = 20;

function parseFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrame.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may send kinds that this app does not know.
    return undefined;
  }
}

interface Exchange {
  results: Map<string, OpResult | null>;
  finish: (results: OpResult[] | null) => void;
}

/** The socket. It wakes the sync loop and carries small batches for it, but never reads the queue itself. */
export class LiveLink {
  private state: "stopped" | "waiting" | "connecting" | "open" = "stopped";
  private socket: Socket | undefined;
  private attempt = new AbortController();
  private exchange: Exchange | undefined;
  private failures = 0;
  private heardAt = 0;
  private cancelTimer = (): void => undefined;
  private stopFollowing = (): void => undefined;

  constructor(
    private readonly device: Device,
    private readonly openSocket: OpenSocket,
  ) {}

  get isStarted(): boolean {
    return this.state !== "stopped";
  }

  start(): void {
    const { sync } = this.device;
    sync.shortcut = (batch) => this.carry(batch);
    this.stopFollowing = sync.status.subscribe(({ online }, before) => {
      if (online && !before.online) this.revive();
      if (!online && this.state === "open") this.retryLater();
    });
    void this.connect();
  }

  stop(): void {
    this.stopFollowing();
    this.hangUp("stopped");
  }

  /** Connects now if it is waiting to, or if the link went silent while the app and its timers were suspended. */
  revive(): void {
    const silent = this.state === "open" && this.device.clock.now().getTime() - this.heardAt >= SILENCE_MS;
    if (this.state === "waiting" || silent) void this.connect();
  }

  private async connect(): Promise<void> {
    this.hangUp("connecting");
    const { api } = this.device;
    const { signal } = (this.attempt = new AbortController());
    try {
      // A refused handshake does not say why. An ordinary request does, and refreshes an expired token.
      await api.request("/config", (response) => response.json(), { signal });
      if (!signal.aborted) this.open(api.server.url.replace(/^http/i, "ws") + SOCKET_PATH, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof RequestError && error.code === SESSION_EXPIRED) this.stop();
      else this.retryLater();
    }
  }

  private open(url: string, signal: AbortSignal): void {
    const socket = (this.socket = this.openSocket(url, this.device.api.session.accessToken));
    const lost = (): void => void (signal.aborted || this.retryLater());
    socket.addEventListener("close", lost);
    socket.addEventListener("error", lost);
    socket.addEventListener("message", ({ data }) => signal.aborted || this.receive(parseFrame(data)));
    socket.addEventListener("open", () => {
      if (signal.aborted) return;
      this.state = "open";
      this.expectSound();
      // Events are not replayed: a pull brings whatever was missed.
      this.device.sync.wake();
    });
    this.expectSound();
  }

  private receive(frame: ServerFrame | undefined): void {
    // Only now, so that a proxy which accepts each socket and then drops it is tried ever more slowly.
    this.failures = 0;
    this.expectSound();
    if (frame?.type === "ack") return this.acknowledge(frame.data);
    // A whole company hears of an approval at once. All but the physician's author wait for their hint.
    const isOwnReview = frame?.type === "approval:changed" && frame.data.createdBy === this.device.userId;
    if (isOwnReview || frame?.type === "message:new" || frame?.type === "sync:hint") this.device.sync.wake();
  }

  /** Resolves to null if the batch must go by HTTP. An op that arrives both ways counts once. */
  private async carry(batch: Outgoing[]): Promise<OpResult[] | null> {
    const fits = batch.length <= MAX_BATCH && batch.every(({ entity }) => FRAME_OF_ENTITY[entity]);
    if (this.state !== "open" || !fits) return null;
    const cancelTimeout = this.device.clock.after(ACK_TIMEOUT_MS, () => this.retryLater());
    const results = await new Promise<OpResult[] | null>((finish) => {
      this.exchange = { results: new Map(batch.map(({ id }) => [id, null])), finish };
      for (const { entity, json } of batch) this.socket?.send(`{"type":"${FRAME_OF_ENTITY[entity]}","data":${json}}`);
    }).catch(() => null);
    cancelTimeout();
    this.exchange = undefined;
    return results;
  }

  private acknowledge(result: OpResult): void {
    if (!this.exchange?.results.has(result.id)) return;
    const results = [...this.exchange.results.set(result.id, result).values()];
    if (results.every((known) => known !== null)) this.exchange.finish(results);
  }

  /** A mobile link can die without closing. */
  private expectSound(): void {
    this.heardAt = this.device.clock.now().getTime();
    this.cancelTimer();
    this.cancelTimer = this.device.clock.after(SILENCE_MS, () => this.retryLater());
  }

  private retryLater(): void {
    this.hangUp("waiting");
    // Half of the wait is random, so that a restarted server does not get every phone back in the same second.
    const delay = (RECONNECT_MS[this.failures++] ?? RECONNECT_MS[5]) * (1 - Math.random() / 2);
    this.cancelTimer = this.device.clock.after(delay, () => void this.connect());
  }

  private hangUp(next: LiveLink["state"]): void {
    this.state = next;
    this.attempt.abort();
    this.cancelTimer();
    this.socket?.close();
    this.socket = undefined;
    this.exchange?.finish(null);
  }
}
