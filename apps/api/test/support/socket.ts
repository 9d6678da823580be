import { once } from "node:events";
import { type ServerFrame, serverFrame } from "@fieldvisit/shared";
import { WebSocket } from "ws";
import type { OpDraft } from "./client";

type DataOf<Type> = (ServerFrame & { type: Type })["data"];

/** A real socket, with everything that it has received. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  /** Rejects if the handshake is refused, with the status in its message. */
  static async open(serverUrl: string, token: string, via: "header" | "subprotocol" = "header", autoPong = true) {
    const url = `${serverUrl.replace("http", "ws")}/ws`;
    const options = { autoPong, headers: via === "header" ? { authorization: `Bearer ${token}` } : {} };
    const socket = new TestSocket(new WebSocket(url, via === "header" ? [] : ["bearer", token], options));
    await once(socket.ws, "open");
    return socket;
  }

  private constructor(readonly ws: WebSocket) {
    this.closed = new Promise((resolve) => ws.on("close", resolve));
    ws.on("message", (text) => this.frames.push(serverFrame.parse(JSON.parse(String(text)))));
  }

  send(type: string, op: OpDraft) {
    this.ws.send(JSON.stringify({ type, data: { createdAt: new Date().toISOString(), ...op } }));
  }

  received<Type extends ServerFrame["type"]>(type: Type) {
    return this.frames.filter((frame) => frame.type === type).map((frame) => frame.data as DataOf<Type>);
  }

  /** Resolves to the frames of this type, once there are this many. */
  async until<Type extends ServerFrame["type"]>(type: Type, count = 1) {
    while (this.received(type).length < count) await once(this.ws, "message");
    return this.received(type);
  }
}
