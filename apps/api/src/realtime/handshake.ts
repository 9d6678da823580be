import { type IncomingMessage, type Server, STATUS_CODES } from "node:http";
import type { Duplex } from "node:stream";
import { BEARER_PROTOCOL, SOCKET_PATH } from "@fieldvisit/shared";
import type { ApiError } from "../lib/errors";
import { bearerToken } from "../middleware/auth";

export const isSocketRequest = ({ url, headers }: IncomingMessage): boolean =>
  url?.split("?")[0] === SOCKET_PATH && headers.upgrade?.toLowerCase() === "websocket";

/** From the header or the subprotocols, and never from the address, which proxies log. */
export function tokenOf({ headers }: IncomingMessage): string {
  const offered = headers["sec-websocket-protocol"]?.split(",").map((protocol) => protocol.trim()) ?? [];
  const beside = offered.includes(BEARER_PROTOCOL) ? offered.find((other) => other !== BEARER_PROTOCOL) : undefined;
  return beside ?? bearerToken(headers.authorization);
}

export function refuse(socket: Duplex, { status, code, message }: ApiError): void {
  const body = JSON.stringify({ error: { code, message } });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join("\r\n")}\r\n\r\n${body}`, () => socket.destroy());
}

/** Node hands us every request with an Upgrade header, and Java's HTTP client offers HTTP/2 that way on ordinary ones. */
export function serveWithoutUpgrade(server: Server, request: IncomingMessage, socket: Duplex, rest: Buffer): void {
  const headers = Object.entries(request.headers).filter(([name]) => name !== "upgrade");
  const head = [
    `${request.method} ${request.url} HTTP/${request.httpVersion}`,
    ...headers.map(([name, value]) => `${name}: ${value}`),
  ];
  socket.unshift(Buffer.concat([Buffer.from(`${head.join("\r\n")}\r\n\r\n`, "latin1"), rest]));
  server.emit("connection", socket);
}
