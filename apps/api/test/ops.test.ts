import { randomUUID } from "node:crypto";
import { clock, pings } from "@fieldvisit/db";
import { describe, expect, test } from "vitest";
import { deleteOp, NOW, TODAY, upsertOp } from "./support";
import { outcomes, useCompany } from "./useCompany";

const { api, company: c } = useCompany();
const at = (time: string) => `${TODAY}T${time}:00.000Z`;
const physician = async (id = c.physicianId) => (await c.admin.pullAll()).physicians.find((row) => row.id === id);
const edit = (fields, updatedAt = NOW, id = c.physicianId) => upsertOp("physician", { ...fields, updatedAt }, id);
const plan = (physicianIds, id?, given = {}) =>
  upsertOp("route", { repId: c.rep.id, date: TODAY, physicianIds, ...given }, id);
const stops = async () =>
  (await c.rep.pullAll()).routes[0].stops.map((stop) => [stop.order, stop.physicianId, stop.status]);

describe("physicians", () => {
  test("each field goes to the later edit, a tie to the later arrival, and the future is now", async () => {
    await c.rep.apply(
      edit({ phone: "2" }, at("12:00")),
      edit({ phone: "1", city: "Cali" }, at("11:00")),
      edit({ address: "Old" }, at("07:00")),
    );
    expect(await physician()).toMatchObject({ phone: "2", city: "Cali", address: "", updatedAt: at("12:00") });
    await c.rep.apply(edit({ phone: "3" }, "2030-01-01T00:00:00Z"), edit({ phone: "4" }));
    expect(await physician()).toMatchObject({ phone: "4", updatedAt: NOW });
  });

  test("a representative sets only missing coordinates, and never the status", async () => {
    const id = await c.addPhysician(c.rep, { lat: 0, lng: 0 });
    const ops = [
      edit({ lat: 1, lng: 2 }, NOW, id),
      edit({ lat: 3, lng: 4 }, NOW, id),
      edit({ status: "approved" }, NOW, id),
      edit({ phone: "abc" }),
    ];
    expect(await outcomes(c.rep, ...ops)).toEqual(["ok", "location_already_set", "forbidden", "invalid_payload"]);
    expect(await physician(id)).toMatchObject({ lat: 1, lng: 2, status: "pending", createdBy: c.rep.id });
  });

  test("an external id names one record", async () => {
    const id = await c.addPhysician(c.admin, { externalId: "007" });
    const take = edit({ externalId: "007" });
    expect(await outcomes(c.admin, take, edit({ externalId: null }, NOW, id), take)).toEqual([
      "external_id_taken",
      "ok",
      "ok",
    ]);
    const product = () => upsertOp("product", { name: "Samplex", presentation: "", active: true, externalId: "P1" });
    expect(await outcomes(c.admin, product(), product())).toEqual(["ok", "external_id_taken"]);
  });

  test("approval reaches everyone, once", async () => {
    const id = await c.addPhysician(c.rep);
    const { cursor } = await c.outsider.pull();
    const review = (decision) => upsertOp("physicianReview", { decision }, id);
    expect(await outcomes(c.supervisor, review("approve"), review("reject"))).toEqual(["ok", "already_reviewed"]);
    const { changes } = await c.outsider.pull(cursor);
    expect(changes.physicians).toMatchObject([{ id, status: "approved" }]);
    expect(api.commits.at(-1)).toEqual({
      hint: "everyone",
      reviewed: changes.physicians,
      messages: [],
      accessChanged: [],
    });
  });

  test("a representative who sends the whole record does not outdate a supervisor's edit", async () => {
    await c.rep.apply(edit({ name: "Dr. Sample", lat: 4.6533, lng: -74.0836, phone: "5" }, NOW));
    await c.supervisor.apply(edit({ name: "Dr. Renamed", lat: 1, lng: 2 }, at("12:00")));
    expect(await physician(c.physicianId)).toMatchObject({ name: "Dr. Renamed", lat: 1, lng: 2, phone: "5" });
  });

  test("a merge moves visits and stops, and redirects later ops", async () => {
    const [duplicate, pending, other] = [
      await c.addPhysician(c.rep),
      await c.addPhysician(c.rep),
      await c.addPhysician(c.admin),
    ];
    const route = plan([duplicate, other, c.physicianId]);
    await c.supervisor.apply(route);
    await c.rep.put("visit", c.completed({ physicianId: duplicate }));
    const merge = (mergeInto) => upsertOp("physicianReview", { decision: "merge", mergeInto }, duplicate);
    expect(await outcomes(c.supervisor, merge(pending), merge(duplicate), merge(c.physicianId))).toEqual([
      "merge_target",
      "merge_target",
      "ok",
    ]);
    expect(await physician(duplicate)).toMatchObject({ status: "rejected", mergedInto: c.physicianId });
    expect(await stops()).toEqual([
      [1, c.physicianId, "completed"],
      [2, other, "planned"],
    ]);

    await c.supervisor.apply(plan([other, duplicate], route.recordId));
    await c.rep.apply(
      upsertOp("visit", c.completed({ physicianId: duplicate })),
      edit({ phone: "5" }, NOW, duplicate),
      upsertOp("routeOrder", { physicianIds: [duplicate] }, route.recordId),
    );
    expect((await c.rep.pullAll()).visits.map((visit) => visit.physicianId)).toEqual([c.physicianId, c.physicianId]);
    expect([(await physician())?.phone, (await stops())[0][1]]).toEqual(["5", c.physicianId]);
  });
});

describe("routes", () => {
  test("there is one a day, and a visited stop stays on it", async () => {
    const other = await c.addPhysician(c.admin);
    await c.rep.put("visit", c.completed());
    const second = plan([other]);
    expect(await outcomes(c.supervisor, plan([c.physicianId]), second, deleteOp("route", second.recordId))).toEqual([
      "ok",
      "ok",
      "route_has_visits",
    ]);
    expect((await c.rep.pullAll()).routes).toMatchObject([{ id: second.recordId }]);
    expect(await stops()).toEqual([
      [1, other, "planned"],
      [2, c.physicianId, "completed"],
    ]);
  });

  test("one that replaces a day's route under a new id is ordered and deleted by that id", async () => {
    const other = await c.addPhysician(c.admin);
    const [first, second] = [plan([other]), plan([other, c.physicianId])];
    await c.supervisor.apply(first);
    const { cursor } = await c.rep.pull();
    await c.supervisor.apply(second);
    expect((await c.rep.pull(cursor)).removed).toEqual({ routes: [first.recordId] });
    await c.rep.put("routeOrder", { physicianIds: [c.physicianId] }, second.recordId);
    expect((await stops()).map(([, physicianId]) => physicianId)).toEqual([c.physicianId, other]);
    await c.supervisor.apply(deleteOp("route", second.recordId));
    expect((await c.rep.pullAll()).routes).toEqual([]);
  });

  test("a new stop must be visitable, but one that it had may stay", async () => {
    const [own, foreign] = [await c.addPhysician(c.rep), await c.addPhysician(c.teammate)];
    const reject = upsertOp("physicianReview", { decision: "reject" }, own);
    const ops = [
      plan([foreign]),
      plan([randomUUID()]),
      plan([], undefined, { repId: c.supervisor.id }),
      plan([own]),
      reject,
      plan([c.physicianId, own]),
    ];
    expect(await outcomes(c.supervisor, ...ops)).toEqual([
      "unknown_physician",
      "unknown_physician",
      "unknown_rep",
      "ok",
      "ok",
      "ok",
    ]);
  });

  test("one that is moved or deleted leaves the devices that had it", async () => {
    const { recordId: id } = plan([]);
    await c.supervisor.apply(plan([c.physicianId], id));
    const { cursor } = await c.rep.pull();
    await c.supervisor.apply(plan([c.physicianId], id, { repId: c.teammate.id }));
    expect((await c.rep.pull(cursor)).removed).toEqual({ routes: [id] });
    expect(await outcomes(c.rep, upsertOp("routeOrder", { physicianIds: [] }, id))).toEqual(["ok"]);
    const page = await c.supervisor.pull(cursor);
    expect([page.removed, page.changes.routes?.length]).toEqual([{}, 1]);
    await c.supervisor.apply(deleteOp("route", id));
    expect([(await c.teammate.pull(cursor)).removed, (await c.outsider.pull(cursor)).removed]).toEqual([
      { routes: [id] },
      {},
    ]);
  });
});

test("a log entry keeps its latest edit, and an older one does not undo its deletion", async () => {
  const id = randomUUID();
  const write = (text, time) => upsertOp("logEntry", { date: TODAY, type: "expense", text, updatedAt: at(time) }, id);
  await c.rep.apply(write("later", "12:00"), write("earlier", "11:00"));
  const { changes, cursor } = await c.rep.pull();
  expect(changes.logEntries).toMatchObject([{ text: "later" }]);
  await c.rep.apply(deleteOp("logEntry", id));
  await c.rep.apply(write("stale", "13:00"));
  expect(await c.supervisor.pull(cursor)).toMatchObject({ removed: { logEntries: [id] } });
});

describe("messages", () => {
  test("an administrator's brings their name along, and can be answered", async () => {
    const { cursor } = await c.rep.pull();
    const hello = { ...upsertOp("message", { toUserId: c.rep.id, text: "Hello" }), createdAt: "2030-01-01T00:00:00Z" };
    await c.admin.apply(hello, { ...hello, id: randomUUID() });
    const { changes } = await c.rep.pull(cursor);
    expect(changes.messages).toEqual([
      { id: hello.recordId, fromUserId: c.admin.id, toUserId: c.rep.id, text: "Hello", createdAt: NOW, readAt: null },
    ]);
    expect(changes.users).toContainEqual(c.admin.user);
    expect(api.commits.at(-1)?.messages).toEqual(changes.messages);
    await c.rep.put("message", { toUserId: c.admin.id, text: "Hello back" });
    expect(api.commits.at(-1)?.hint).toEqual([c.rep.id, c.admin.id]);
  });

  test("are read up to the one named", async () => {
    const sent = ["10:00", "11:00", "12:00"].map((time) => ({
      ...upsertOp("message", { toUserId: c.rep.id, text: time }),
      createdAt: at(time),
    }));
    await c.supervisor.apply(...sent);
    const { cursor } = await c.supervisor.pull();
    await c.rep.put("messageRead", { upTo: sent[1].recordId }, c.supervisor.id);
    const read = (await c.supervisor.pull(cursor)).changes.messages?.map(({ text, readAt }) => [text, readAt]);
    expect(read?.sort()).toEqual([
      ["10:00", NOW],
      ["11:00", NOW],
    ]);
  });
});

test("pings keep the latest position, count once, and leave the clock alone", async () => {
  const ping = (lat, time) => upsertOp("ping", { lat, lng: 1, accuracyM: 5, at: time });
  const { db } = api.database;
  const before = await db.select().from(clock);
  const latest = ping(2, at("14:00"));
  await c.rep.apply(latest, latest, ping(1, "2026-11-01T00:00:00Z"));
  await c.rep.apply(latest, ping(3, at("13:00")));
  expect(await c.supervisor.get("/team/positions")).toEqual({
    positions: [{ repId: c.rep.id, lat: 2, lng: 1, accuracyM: 5, at: at("14:00") }],
  });
  expect([await db.$count(pings), await db.select().from(clock)]).toEqual([3, before]);
});

test("allocations add to one lot, and an adjustment never takes it below 0", async () => {
  expect(await c.allocate(c.rep, 5, { lot: "l1" })).toBe(c.lotId);
  const adjust = (qty, id?) =>
    upsertOp("stockMovement", { type: "adjustment", stockLotId: c.lotId, qty, reason: "Count" }, id);
  const id = randomUUID();
  const unknownProduct = upsertOp("stockMovement", {
    type: "allocation",
    repId: c.rep.id,
    productId: id,
    lot: "X",
    expiry: TODAY,
    qty: 1,
  });
  expect(await outcomes(c.admin, adjust(-16), adjust(-3, id), adjust(-3, id), adjust(-4, id), unknownProduct)).toEqual([
    "insufficient_stock",
    "ok",
    "ok",
    "id_taken",
    "unknown_product",
  ]);
  expect((await c.rep.pullAll()).lots).toMatchObject([{ lot: "L1", qtyOnHand: 12 }]);
  expect(api.commits.at(-1)?.hint).toEqual(expect.arrayContaining([c.rep.id, c.supervisor.id, c.admin.id]));
  expect(api.commits.at(-1)?.hint).toHaveLength(3);
});

test("a deleted promotion and a reassigned objective are removed from devices", async () => {
  const promotion = { title: "Launch", productIds: [c.productId], startDate: TODAY, endDate: TODAY, description: "" };
  const objective = { repId: c.rep.id, periodStart: TODAY, periodEnd: TODAY, metric: "visits", target: 5 } as const;
  const [promotionId, objectiveId] = [
    await c.admin.put("promotion", promotion),
    await c.admin.put("objective", objective),
  ];
  const { cursor, changes } = await c.rep.pull();
  expect(changes.promotions).toEqual([{ ...promotion, id: promotionId, materialUrl: null }]);
  const ops = [
    upsertOp("promotion", { ...promotion, endDate: "2027-03-09" }),
    upsertOp("promotion", { ...promotion, productIds: [randomUUID()] }),
    deleteOp("promotion", promotionId),
    upsertOp("objective", { ...objective, repId: c.outsider.id }, objectiveId),
  ];
  expect(await outcomes(c.admin, ...ops)).toEqual(["invalid_payload", "unknown_product", "ok", "ok"]);
  expect((await c.supervisor.pull(cursor)).removed).toEqual({ promotions: [promotionId], objectives: [objectiveId] });
  expect((await c.admin.pull(cursor)).removed).toEqual({ promotions: [promotionId] });
});
