import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { allTables, clock, settings } from "@fieldvisit/db";
import { type NewUser, newUserRequest, type Role, type Session } from "@fieldvisit/shared";
import { serve } from "@hono/node-server";
import { getTableName, sql } from "drizzle-orm";
import { createUser } from "../../src/accounts/users";
import { type AppOptions, createApp } from "../../src/app";
import type { CommitNotice, Services } from "../../src/lib/services";
import { type Realtime, startRealtime } from "../../src/realtime";
import { type Call, jsonInit, okJson, TestUser } from "./client";
import { openTestDatabase } from "./database";

export const PASSWORD = "a long test password";
const ORIGIN = "http://stand-in.invalid";

/** `offline` rejects as a lost connection does. `failing` answers 500. */
export type Network = "online" | "offline" | "failing";
export type StandIn = Awaited<ReturnType<typeof createStandIn>>;

/** The real API on a throw-away database. It is slow to start: make one per test file, and `reset` it. */
export async function createStandIn(
  options: AppOptions & { now?: () => Date; database?: Awaited<ReturnType<typeof openTestDatabase>> } = {},
) {
  const database = options.database ?? (await openTestDatabase());
  const realNow = options.now ?? (() => new Date());
  const commits: CommitNotice[] = [];
  let fixedTime: Date | undefined;
  let network: Network = "online";
  let server: Server | undefined;
  let realtime: Realtime | undefined;
  let userCount = 0;

  const now = () => fixedTime ?? realNow();
  const services: Services = {
    database,
    now,
    onCommit(notice) {
      commits.push(notice);
      realtime?.services.onCommit?.(notice);
    },
    hashCost: { memoryCost: 8, timeCost: 1 },
  };
  let app = createApp(services, options);
  const call: Call = async (path, init) => app.request(new URL(path, ORIGIN).href, init);
  const failure = () => Response.json({ error: { code: "internal", message: "The server failed" } }, { status: 500 });

  async function signIn(email: string, password = PASSWORD): Promise<TestUser> {
    const session = await okJson<Session>(await call("/auth/login", jsonInit("POST", { email, password })));
    return new TestUser(session, password, call, now);
  }

  return {
    app,
    services,
    database,
    /** What the commit hook was handed, oldest first. */
    commits,
    /** The address to give a client that uses `fetch` below. Nothing listens there. */
    url: ORIGIN,
    now,
    signIn,

    /** Answers in this process, whatever the host. */
    async fetch(input: string | URL | Request, init?: RequestInit): Promise<Response> {
      if (network === "offline") throw new TypeError("Network request failed");
      if (network === "failing") return failure();
      return input instanceof Request ? app.request(input, init) : call(String(input), init);
    },

    /** A new app on the same database, which remembers nothing of the old one. */
    restart() {
      services.database = { ...database };
      app = createApp(services, options);
    },

    setNetwork(next: Network) {
      network = next;
    },

    /** Stops the server's clock at this time, or with none lets it run again. */
    setTime(time?: string | Date) {
      fixedTime = time === undefined ? undefined : new Date(time);
    },

    /** Creates a user, whose password is `PASSWORD` unless given, and signs them in. */
    async addUser(role: Role, given: Partial<NewUser> = {}): Promise<TestUser> {
      const label = `${role}${++userCount}`;
      const defaults = { email: `${label}@example.com`, name: label, territory: "North", password: PASSWORD };
      const input = newUserRequest.parse({ ...defaults, role, ...given });
      await createUser(services, input);
      return signIn(input.email, input.password);
    },

    /** Serves on a loopback port too, with the socket, and resolves to its address. */
    async listen(port = 0): Promise<string> {
      server = serve({
        hostname: "127.0.0.1",
        port,
        overrideGlobalObjects: false,
        fetch: (request, env) => {
          if (network === "offline") env.incoming.socket.destroy();
          return network === "online" ? app.fetch(request, env) : failure();
        },
      }) as Server;
      await once(server, "listening");
      realtime ??= await startRealtime({ database, now }, options.onError ?? console.error);
      realtime.attach(server);
      return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    },

    /** Back to an empty company, online, on a running clock. */
    async reset() {
      const emptied = allTables.filter((table) => table !== settings && table !== clock).reverse();
      const deletes = emptied.map((table) => `delete from "${getTableName(table)}";`).join("");
      await database.db.execute(
        sql.raw(
          `do $$ begin ${deletes} update clock set tick = 0; update settings set epoch = '${randomUUID()}'; end $$`,
        ),
      );
      [fixedTime, network, userCount, commits.length] = [undefined, "online", 0, 0];
    },

    async close() {
      await realtime?.closeSockets();
      await realtime?.close();
      server?.close();
      server?.closeAllConnections();
      await database.close();
    },
  };
}
