import type { Op, ServerFrame } from "@fieldvisit/shared";
import type { OpenSocket } from "../../src";

type Listener = (event: { data: unknown }) => void;

/** A socket with no server: the test says what happens to it. */
class FakeSocket {
  readonly sent: { type: string; data: Op }[] = [];
  closed = false;
  private readonly listeners: [string, Listener][] = [];

  constructor(
    readonly url: string,
    readonly accessToken: string,
  ) {}

  addEventListener(type: string, listener: Listener): void {
    this.listeners.push([type, listener]);
  }

  send(text: string): void {
    this.sent.push(JSON.parse(text));
  }

  close(): void {
    this.closed = true;
  }

  /** Plays events in order: the handshake ends, a frame arrives, or the link drops. */
  play(...script: ("open" | "close" | ServerFrame | { raw: string })[]): void {
    for (const step of script) {
      const type = typeof step === "string" ? step : "message";
      const data = typeof step === "object" && "raw" in step ? step.raw : JSON.stringify(step);
      for (const [wanted, listener] of this.listeners) if (wanted === type) listener({ data });
    }
  }
}

/** Hand `open` to a `LiveLink`. Each socket that it opens is added to `opened`. */
export function fakeSockets(): { open: OpenSocket; opened: FakeSocket[] } {
  const opened: FakeSocket[] = [];
  return {
    opened,
    open(url, accessToken) {
      const socket = new FakeSocket(url, accessToken);
      opened.push(socket);
      return socket;
    },
  };
}
