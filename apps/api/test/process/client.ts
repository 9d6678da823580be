import { randomUUID } from "node:crypto";
import { lotIdOf } from "@fieldvisit/shared";
import { expect } from "vitest";
import { ADMIN } from "./command";

export const post = (url: string, body: unknown, headers = {}) =>
  fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });

export function op(entity: string, payload: unknown, recordId: string = randomUUID()) {
  return { id: randomUUID(), entity, recordId, op: "upsert", payload, createdAt: new Date().toISOString() };
}

export const productOp = (name = "Cordavane") => op("product", { name, presentation: "20 mg", active: true });
export const batchOf = (...ops) => ({ sentAt: new Date().toISOString(), ops });

/** One user's requests to one server. */
export class Client {
  readonly headers;

  constructor(
    readonly url: string,
    readonly session,
  ) {
    this.headers = { authorization: `Bearer ${session.accessToken}` };
  }

  /** The same sign-in, at another process or after a restart. */
  at(server: { url: string }) {
    return new Client(server.url, this.session);
  }

  fetch(path: string, init: RequestInit = {}) {
    return fetch(this.url + path, { ...init, headers: { ...this.headers, ...init.headers } });
  }

  async get(path: string) {
    const reply = await this.fetch(path);
    expect(reply.status).toBe(200);
    return reply.json();
  }

  post(path: string, body: unknown) {
    return post(this.url + path, body, this.headers);
  }

  async send(...ops) {
    const reply = await this.post("/ops", batchOf(...ops));
    expect(await reply.json()).toEqual({ results: ops.map(({ id }) => ({ id, ok: true })) });
  }

  /** Every page from `since`, as each collection's latest rows in the order of their ids. */
  async pull(since?: string) {
    const latest: Record<string, Map<string, unknown>> = {};
    let page = { cursor: since, more: true, epoch: "", changes: {} };
    while (page.more) {
      page = await this.get(page.cursor ? `/sync?since=${page.cursor}` : "/sync");
      for (const [name, rows] of Object.entries(page.changes)) {
        for (const row of rows) (latest[name] ??= new Map()).set(row.id, row);
      }
    }
    const sorted = (rows) => [...rows.keys()].sort().map((id) => rows.get(id));
    const changes = Object.fromEntries(Object.entries(latest).map(([name, rows]) => [name, sorted(rows)]));
    return { cursor: page.cursor, epoch: page.epoch, changes };
  }
}

export async function signIn({ url }, email = ADMIN.ADMIN_EMAIL, password = ADMIN.ADMIN_PASSWORD) {
  const reply = await post(`${url}/auth/login`, { email, password });
  expect(reply.status).toBe(200);
  return new Client(url, await reply.json());
}

/** Signs in with what `fieldvisit demo` printed. */
export function signInToDemo(demo, role: string) {
  const [, email, password] = new RegExp(`(${role}@\\S+)\\s+(\\S+)`).exec(demo.printed.stdout);
  return signIn(demo, email, password);
}

export const STOCK = 1_000_000;

/** A representative with a physician and a lot, and a maker of visits that each deliver one unit. */
export async function repWithStock(admin: Client) {
  const account = {
    email: "rep@example.com",
    name: "Rita",
    role: "rep",
    territory: "",
    password: "a-long-rep-password",
  };
  await admin.post("/users", account);
  const rep = await signIn(admin, account.email, account.password);
  const product = productOp();
  const physician = op("physician", { name: "Dr. Peña", specialty: "Cardiology", updatedAt: product.createdAt });
  const lot = { repId: rep.session.user.id, productId: product.recordId, lot: "A1", expiry: "2999-12-31" };
  await admin.send(product, physician, op("stockMovement", { type: "allocation", qty: STOCK, ...lot }));

  const visitOp = () => {
    const now = new Date().toISOString();
    return op("visit", {
      physicianId: physician.recordId,
      status: "completed",
      localDate: now.slice(0, 10),
      startedAt: now,
      endedAt: now,
      startLat: 4.653317,
      startLng: -74.083652,
      accuracyM: 12,
      outcome: "interested",
      note: 'Said “sí”, "twice" \\ 🙂\nand\u2028left',
      deliveries: [{ id: randomUUID(), stockLotId: lotIdOf(lot), qty: 1 }],
    });
  };
  return { rep, visitOp };
}
