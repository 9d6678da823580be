import type { IncomingMessage, Server } from "node:http";
import type { Duplex } from "node:stream";
import { BEARER_PROTOCOL } from "@fieldvisit/shared";
import { WebSocketServer } from "ws";
import { authenticate } from "../accounts/sessions";
import type { Services } from "../lib/services";
import { loggable, toApiError } from "../middleware/errors";
import { Bus } from "./bus";
import { Connection } from "./connection";
import { isSocketRequest, refuse, serveWithoutUpgrade, tokenOf } from "./handshake";
import { confirmEach, Hub } from "./hub";

/** The longest message with every character escaped as a surrogate pair, and its envelope. */
export const MAX_FRAME_BYTES = 128 * 1024;
const CLOSE_GOING_AWAY = 1001;

export interface Realtime {
  /** The services as given, with each commit published to every API process. Give these to the app. */
  services: Services;
  /** Answers `/ws` on this server. */
  attach(server: Server): void;
  /** Call it before waiting for the server to close, since open sockets would keep it from closing. */
  closeSockets(): Promise<void>;
  /** Sends the last events, and stops listening for others. */
  close(): Promise<void>;
}

export async function startRealtime(given: Services, report: (error: unknown) => void): Promise<Realtime> {
  const onError = (error: unknown): void => report(loggable(error));
  const bus = new Bus(given.database, onError);
  const hub = new Hub(given.database.db, onError);
  const stopListening = await bus.listen(
    (events) => hub.deliver(events),
    () => hub.recover(),
  );
  const services: Services = {
    ...given,
    onCommit(notice) {
      given.onCommit?.(notice);
      bus.publish(notice);
    },
  };
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
  });

  async function admit(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    const { accessChanges } = hub;
    const bearer = await authenticate(services, tokenOf(request));
    sockets.handleUpgrade(request, socket, head, (opened) => {
      const connection = new Connection(opened, bearer, services, onError);
      hub.add(connection);
      // The user may have been disabled while the token was being checked.
      if (hub.accessChanges !== accessChanges) void confirmEach([connection]);
    });
  }

  async function closeSockets(): Promise<void> {
    sockets.close();
    const farewells = hub.all().map(async (connection) => {
      await connection.working;
      connection.socket.close(CLOSE_GOING_AWAY, "The server is stopping");
      // A phone with no signal would never answer.
      setTimeout(() => connection.socket.terminate(), 1000).unref();
    });
    await Promise.all(farewells);
  }

  return {
    services,
    attach(server) {
      server.on("upgrade", (request, socket, head) => {
        if (!isSocketRequest(request)) return serveWithoutUpgrade(server, request, socket, head);
        socket.on("error", () => socket.destroy());
        admit(request, socket, head).catch((error: unknown) => {
          const refusal = toApiError(error);
          if (refusal.status >= 500) onError(error);
          refuse(socket, refusal);
        });
      });
    },
    closeSockets,
    async close() {
      await stopListening();
      await hub.idle();
    },
  };
}
