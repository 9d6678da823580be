import {
  CLOSE_UNAUTHORIZED,
  clientFrame,
  FRAME_OF_ENTITY,
  HEARTBEAT_MS,
  MAX_OPS_PER_BATCH,
  type ServerFrame,
} from "@fieldvisit/shared";
import type { WebSocket } from "ws";
import { type Bearer, viewerOfSession } from "../accounts/sessions";
import type { Viewer } from "../lib/scope";
import type { Services } from "../lib/services";
import { applyOps } from "../ops/apply";

export const HINT_GAP_MS = 2000;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const CLOSE_TRY_AGAIN = 1013;
const FRAME_ADVICE = 'Send {"type", "data"}: a message op as message:send, or a ping op as ping:send';

function parseFrame(text: string): ReturnType<typeof clientFrame.parse> | undefined {
  try {
    return clientFrame.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One signed-in device's socket. */
export class Connection {
  viewer: Viewer;
  /** Resolves when every op received so far has been answered. */
  working: Promise<void> | undefined;
  private readonly inbox: { id: string; entity?: string }[] = [];
  private answeredHeartbeat = true;
  private lastHintAt = -Infinity;
  private nextHint: { dueAt: number; timer: NodeJS.Timeout } | undefined;

  constructor(
    readonly socket: WebSocket,
    private readonly bearer: Bearer,
    private readonly services: Services,
    private readonly onError: (error: unknown) => void,
  ) {
    this.viewer = bearer.viewer;
    const heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
    const expiry = setTimeout(() => this.dismiss(), bearer.expiresAt - services.now().getTime());
    socket.on("pong", () => (this.answeredHeartbeat = true));
    socket.on("message", (data) => this.receive(String(data)));
    // A frame that is too long or breaks the protocol is the client's fault, and ws closes the socket for it.
    socket.on("error", () => undefined);
    socket.on("close", () => {
      for (const timer of [heartbeat, expiry, this.nextHint?.timer]) clearTimeout(timer);
    });
  }

  /** A client that does not keep up is cut off, and catches up by a pull. */
  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  /** However much changes, hints are `HINT_GAP_MS` apart, and the last change is always followed by one. */
  hint(delayMs = 0): void {
    const dueAt = Math.max(performance.now() + delayMs, this.lastHintAt + HINT_GAP_MS);
    if (this.nextHint && this.nextHint.dueAt <= dueAt) return;
    clearTimeout(this.nextHint?.timer);
    const timer = setTimeout(() => {
      [this.nextHint, this.lastHintAt] = [undefined, performance.now()];
      this.send({ type: "sync:hint", data: {} });
    }, dueAt - performance.now());
    this.nextHint = { dueAt, timer };
  }

  /** Closes the socket if its sign-in has ended, or the user's role or team has changed. Resolves to whether it stands. */
  async confirmAccess(): Promise<boolean> {
    const viewer = await viewerOfSession(this.services, this.viewer.id, this.bearer.sessionId);
    if (viewer?.epoch !== this.viewer.epoch || this.services.now().getTime() >= this.bearer.expiresAt) {
      this.dismiss();
      return false;
    }
    this.viewer = viewer;
    return true;
  }

  /** The server failed. What was not acknowledged stays in the device's queue. */
  fail(error: unknown): void {
    this.onError(error);
    this.socket.close(CLOSE_TRY_AGAIN, "The server failed. Try again shortly");
  }

  private dismiss(): void {
    this.socket.close(CLOSE_UNAUTHORIZED, "Connect again with a current token");
  }

  private beat(): void {
    if (!this.answeredHeartbeat) return this.socket.terminate();
    this.answeredHeartbeat = false;
    this.socket.ping();
    this.send({ type: "heartbeat", data: {} });
  }

  private receive(text: string): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    const frame = parseFrame(text);
    const error = { code: "invalid_frame", message: FRAME_ADVICE };
    if (!frame) return this.send({ type: "error", data: error });
    if (frame.type !== FRAME_OF_ENTITY[frame.data.entity ?? ""]) {
      return this.send({ type: "ack", data: { id: frame.data.id, ok: false, error } });
    }
    this.inbox.push(frame.data);
    // Nothing more is read until these are answered, so a fast sender fills its own buffer and not ours.
    this.socket.pause();
    this.working ??= this.applyInbox();
  }

  private async applyInbox(): Promise<void> {
    try {
      while (this.inbox.length > 0) {
        const ops = this.inbox.splice(0, MAX_OPS_PER_BATCH);
        // Pings are many, and tell only of their sender: for them it is enough that a change of access closes the socket.
        if (ops.some((op) => op.entity !== "ping") && !(await this.confirmAccess())) break;
        const results = await applyOps(this.services, this.viewer, ops);
        for (const data of results) this.send({ type: "ack", data });
      }
    } catch (error) {
      this.fail(error);
    }
    this.working = undefined;
    this.socket.resume();
  }
}
