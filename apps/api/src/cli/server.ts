import type { Server } from "node:http";
import { fileURLToPath } from "node:url";
import { createAdaptorServer } from "@hono/node-server";
import type { Logger } from "pino";
import { createApp } from "../app";
import type { Services } from "../lib/services";
import { startRealtime } from "../realtime";
import { repeat, sweep } from "./housekeeping";
import { drain, listen, stopSignal } from "./listen";
import { createLog, logRequest } from "./log";
import type { ServerSettings } from "./settings";
import { withBrowserApp } from "./site";
import { type Storage, withDatabase } from "./storage";

// From apps/api/dist, where the bundle is, in a checkout and in the installed package alike.
const BROWSER_APP = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
const SWEEP_EVERY_MS = 60 * 60_000;

/** What `serve` and `demo` each add to a server. */
export interface Tenant {
  announce: (address: string) => void;
  chore?: { job: () => Promise<void>; everyMs: number };
}

/** Runs until the process is told to stop. `prepare` has the database to itself, before the port opens. */
export async function runServer(
  storage: Storage,
  settings: ServerSettings,
  prepare: (services: Services, log: Logger) => Promise<Tenant>,
): Promise<void> {
  const { trustedProxies, logLevel, mapTileUrl, mapTileAttribution } = settings;
  const log = createLog(logLevel);
  const onError = (error: unknown): void => log.error({ error }, "Failed");

  await withDatabase(
    storage,
    async (database) => {
      const realtime = await startRealtime({ database, now: () => new Date(), trustedProxies }, onError);
      const { services } = realtime;
      const { announce, chore } = await prepare(services, log);
      const api = createApp(services, { mapTileUrl, mapTileAttribution, onError });
      const server = createAdaptorServer({ fetch: withBrowserApp(api, BROWSER_APP, mapTileUrl) }) as Server;
      server.prependListener("request", (request, response) => logRequest(log, request, response));
      realtime.attach(server);

      const address = await listen(server, settings);
      const stopped = stopSignal();
      const stops = [repeat(() => sweep(database.db, services.now()), SWEEP_EVERY_MS, onError)];
      if (chore) stops.push(repeat(chore.job, chore.everyMs, onError));
      announce(address);

      log.info({ signal: await stopped }, "Stopping");
      await Promise.all([realtime.closeSockets(), drain(server), ...stops.map((stop) => stop())]);
      await realtime.close();
    },
    onError,
  );
}
