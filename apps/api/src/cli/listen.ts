import { once } from "node:events";
import type { Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { promisify } from "node:util";
import { Refusal } from "@fieldvisit/shared";
import type { ServerSettings } from "./settings";

// Longer than a reverse proxy keeps an idle connection, so that it never reuses one that is being closed.
const KEEP_ALIVE_MS = 130_000;
const GRACE_MS = 25_000;
const IDLE_CHECK_MS = 50;

function adviceFor({ code, message }: NodeJS.ErrnoException): string {
  if (code === "EADDRINUSE") return "another program is using that port. Choose another with --port";
  if (code === "EACCES") return "this user may not use that port. Choose one above 1023 with --port";
  return `${message}. Check that --host names this machine`;
}

/** Resolves to the address that a browser on this machine can open. */
export async function listen(server: Server, { host, port }: ServerSettings): Promise<string> {
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(port, host), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new Refusal("cannot_listen", `Cannot listen on ${host}:${port}: ${adviceFor(error)}.`);
  });
  const name = ["0.0.0.0", "::"].includes(host) ? "localhost" : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${(server.address() as AddressInfo).port}`;
}

/** Takes no new connections, and resolves once the requests in flight have their answers. */
export async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await promisify(server.close.bind(server))();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** A terminal and npm each pass on one Ctrl+C, so a repeated signal must not cut the shutdown short. */
export const stopSignal = (): Promise<NodeJS.Signals> =>
  new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
