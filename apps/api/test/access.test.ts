import { randomUUID } from "node:crypto";
import { payloadSchemas } from "@fieldvisit/shared";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { deleteOp, NOW, type OpDraft, PASSWORD, TODAY, upsertOp } from "./support";
import { useCompany } from "./useCompany";

// Every record here is `rep`'s: their own, their supervisor's team's, and foreign to the rest.
// A new endpoint or op entity needs a row in one of the two tables.

const { api, company: c } = useCompany();
const EVERYONE = ["rep", "teammate", "outsider", "supervisor", "otherSupervisor", "admin"] as const;
type Person = (typeof EVERYONE)[number];
const REPS: Person[] = ["rep", "teammate", "outsider"];
const MANAGERS: Person[] = ["supervisor", "admin"];
const IN_VIEW: Person[] = ["rep", ...MANAGERS];

type Sent = { path?: string; init?: RequestInit; json?: unknown };
type Endpoint = [route: string, allowed: readonly Person[], prepare?: () => Sent | Promise<Sent>];

const picture = async () => ({
  method: "POST",
  body: await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .png()
    .toBuffer(),
});
const material = async () => (await (await c.admin.fetch("/materials", await picture())).json()).materialUrl;

const PUBLIC = ["POST /auth/login", "POST /auth/refresh", "POST /auth/logout", "GET /health"];
const ENDPOINTS: Endpoint[] = [
  ["GET /config", EVERYONE],
  ["GET /sync", EVERYONE],
  ["POST /ops", EVERYONE, () => ({ json: { sentAt: NOW, ops: [] } })],
  ["POST /auth/password", EVERYONE, () => ({ json: { current: PASSWORD, next: PASSWORD } })],
  ["POST /users", ["admin"], () => ({ json: { ...c.rep.user, email: "new@example.com", password: PASSWORD } })],
  ["PATCH /users/{id}", ["admin"], () => ({ path: `/users/${c.rep.id}`, json: { name: "Renamed" } })],
  ["GET /visits", IN_VIEW, () => ({ path: `/visits?repId=${c.rep.id}` })],
  ["GET /visits/{id}", IN_VIEW, async () => ({ path: `/visits/${await c.rep.put("visit", c.completed())}` })],
  ["GET /movements", IN_VIEW, () => ({ path: `/movements?repId=${c.rep.id}` })],
  ["GET /movements", IN_VIEW, () => ({ path: `/movements?stockLotId=${c.lotId}` })],
  ["GET /team/positions", EVERYONE],
  ["POST /erp/import", ["admin"], () => ({ path: "/erp/import?kind=products", init: { body: "externalId,name" } })],
  ["POST /materials", ["admin"], async () => ({ init: await picture() })],
  ["GET /materials/{id}", EVERYONE, async () => ({ path: await material() })],
  ["GET /materials/{id}/pages/{page}", EVERYONE, async () => ({ path: (await c.rep.get(await material())).pages[0] })],
  ["GET /erp/template", ["admin"], () => ({ path: "/erp/template?kind=products" })],
  ["GET /erp/export", ["admin"], () => ({ path: "/erp/export?kind=visits" })],
  [
    "GET /reports/dashboard",
    IN_VIEW,
    () => ({ path: `/reports/dashboard?from=${TODAY}&to=${TODAY}&repId=${c.rep.id}` }),
  ],
];

const route = () => ({ repId: c.rep.id, date: TODAY, physicianIds: [c.physicianId] });
const entry = { date: TODAY, type: "note", text: "Parking", updatedAt: NOW } as const;
const promotion = { title: "Launch", productIds: [], startDate: TODAY, endDate: TODAY, description: "" };
const objective = () =>
  ({ repId: c.rep.id, periodStart: TODAY, periodEnd: TODAY, metric: "visits", target: 5 }) as const;

const OPS: [name: string, allowed: readonly Person[], prepare: () => OpDraft | Promise<OpDraft>][] = [
  ["visit: new", REPS, () => upsertOp("visit", c.completed())],
  ["visit: close", ["rep"], async () => upsertOp("visit", c.completed(), await c.rep.put("visit", c.started()))],
  ["visit: discard", ["rep"], async () => deleteOp("visit", await c.rep.put("visit", c.started()))],
  [
    "visitCorrection",
    ["rep"],
    async () => upsertOp("visitCorrection", { note: "x", updatedAt: NOW }, await c.rep.put("visit", c.completed())),
  ],
  ["physician: approved", EVERYONE, () => upsertOp("physician", { phone: "1", updatedAt: NOW }, c.physicianId)],
  [
    "physician: name",
    [...MANAGERS, "otherSupervisor"],
    () => upsertOp("physician", { name: randomUUID(), updatedAt: NOW }, c.physicianId),
  ],
  [
    "physician: pending",
    IN_VIEW,
    async () => upsertOp("physician", { phone: "1", updatedAt: NOW }, await c.addPhysician(c.rep)),
  ],
  [
    "physicianReview",
    MANAGERS,
    async () => upsertOp("physicianReview", { decision: "approve" }, await c.addPhysician(c.rep)),
  ],
  ["route: new", MANAGERS, () => upsertOp("route", route())],
  [
    "route: take for another team",
    ["admin"],
    async () => upsertOp("route", { ...route(), repId: c.outsider.id }, await c.admin.put("route", route(), c.lotId)),
  ],
  ["route: delete", MANAGERS, async () => deleteOp("route", await c.admin.put("route", route(), c.lotId))],
  [
    "routeOrder",
    ["rep"],
    async () => upsertOp("routeOrder", { physicianIds: [] }, await c.admin.put("route", route(), c.lotId)),
  ],
  ["logEntry: new", REPS, () => upsertOp("logEntry", entry)],
  ["logEntry: edit", ["rep"], async () => upsertOp("logEntry", entry, await c.rep.put("logEntry", entry))],
  ["logEntry: delete", ["rep"], async () => deleteOp("logEntry", await c.rep.put("logEntry", entry))],
  ["message: to the rep", MANAGERS, () => upsertOp("message", { toUserId: c.rep.id, text: "Hello" })],
  [
    "message: to the supervisor",
    ["rep", "teammate", "admin"],
    () => upsertOp("message", { toUserId: c.supervisor.id, text: "Hello" }),
  ],
  ["message: to the administrator", [], () => upsertOp("message", { toUserId: c.admin.id, text: "Hello" })],
  [
    "messageRead",
    ["rep"],
    async () =>
      upsertOp(
        "messageRead",
        { upTo: await c.supervisor.put("message", { toUserId: c.rep.id, text: "Hello" }) },
        c.supervisor.id,
      ),
  ],
  ["ping", REPS, () => upsertOp("ping", { lat: 1, lng: 1, accuracyM: 5, at: NOW })],
  ["product", ["admin"], () => upsertOp("product", { name: "Samplex", presentation: "", active: true })],
  ["promotion: new", ["admin"], () => upsertOp("promotion", promotion)],
  ["promotion: delete", ["admin"], async () => deleteOp("promotion", await c.admin.put("promotion", promotion))],
  ["objective: new", ["admin"], () => upsertOp("objective", objective())],
  ["objective: delete", ["admin"], async () => deleteOp("objective", await c.admin.put("objective", objective()))],
  [
    "stockMovement",
    ["admin"],
    () => upsertOp("stockMovement", { type: "adjustment", stockLotId: c.lotId, qty: 1, reason: "Count" }),
  ],
];

describe("who may", () => {
  test.each(ENDPOINTS)("%s", async (name, allowed, prepare = () => ({})) => {
    const [method, plainPath] = name.split(" ");
    const { path = plainPath, init, json } = await prepare();
    expect((await api.fetch(path, { ...init, method })).status).toBe(401);
    for (const person of EVERYONE) {
      const reply = await (init ? c[person].fetch(path, { ...init, method }) : c[person].request(method, path, json));
      await reply.arrayBuffer();
      expect([person, reply.ok ? "ok" : reply.status]).toEqual([person, allowed.includes(person) ? "ok" : 403]);
    }
  });

  test.each(OPS)("op %s", async (_name, allowed, prepare) => {
    for (const person of EVERYONE) {
      const [result] = await c[person].send(await prepare());
      expect([person, result.ok]).toEqual([person, allowed.includes(person)]);
    }
  });
});

test("the tables leave out no endpoint and no op entity", async () => {
  const { paths } = await (await api.fetch("/openapi.json")).json();
  const described = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set([...PUBLIC, ...ENDPOINTS.map(([name]) => name)])).toEqual(new Set(described));
  expect(new Set(OPS.map(([name]) => name.split(":")[0]))).toEqual(new Set(Object.keys(payloadSchemas)));
});

test("each person reads exactly their scope", async () => {
  const pending = await c.addPhysician(c.rep);
  await c.rep.apply(
    upsertOp("visit", c.completed()),
    upsertOp("logEntry", entry),
    upsertOp("ping", { lat: 1, lng: 1, accuracyM: 5, at: NOW }),
  );
  await c.admin.apply(upsertOp("route", route()), upsertOp("objective", objective()));
  await c.rep.put("message", { toUserId: c.supervisor.id, text: "Hello" });
  const visibleUsers = { rep: 2, teammate: 2, outsider: 2, supervisor: 3, otherSupervisor: 2, admin: 6 };

  for (const person of EVERYONE) {
    const held = await c[person].pullAll();
    const { visits } = await c[person].get("/visits");
    const { positions } = await c[person].get("/team/positions");
    const { reps } = await c[person].get(`/reports/dashboard?from=${TODAY}&to=${TODAY}`);
    const inView = [held.lots, held.routes, held.objectives, held.logEntries, visits, positions];
    inView.push(
      held.physicians.filter(({ id }) => id === pending),
      reps.filter(({ repId }) => repId === c.rep.id),
    );
    for (const rows of inView) expect(rows, person).toHaveLength(IN_VIEW.includes(person) ? 1 : 0);
    for (const rows of [held.visits, held.movements, held.messages]) {
      expect(rows, person).toHaveLength(person === "rep" || person === "supervisor" ? 1 : 0);
    }
    expect(held.users, person).toHaveLength(visibleUsers[person]);
  }
});
