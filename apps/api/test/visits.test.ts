import { randomUUID } from "node:crypto";
import { COLLECTIONS, derivedId, recordSchemas, reversalIdOf, unitsIn } from "@fieldvisit/shared";
import { describe, expect, test } from "vitest";
import { deleteOp, line, NOW, OFFICE, TODAY, upsertOp } from "./support";
import { outcomes, useCompany } from "./useCompany";

const { company: c } = useCompany();
const onHand = async () => (await c.rep.pullAll()).lots.find((lot) => lot.id === c.lotId)!.qtyOnHand;
const theVisit = async () => (await c.rep.pullAll()).visits[0]!;

describe("closing a visit", () => {
  test("moves stock, completes the stop and reaches devices in the records' exact shapes", async () => {
    await c.supervisor.put("route", { repId: c.rep.id, date: TODAY, physicianIds: [c.physicianId] });
    const { cursor } = await c.rep.pull();
    const delivery = line(c.lotId, 2);
    const receipt = { signerName: "Dr. Sample", signedAt: NOW, path: "M0 0L9 9" };
    const id = await c.rep.put(
      "visit",
      c.completed({ deliveries: [delivery], receipt, productIdsPresented: [c.productId] }),
    );

    const { changes } = await c.rep.pull(cursor);
    expect(changes).toMatchObject({
      visits: [{ id, repId: c.rep.id, deliveries: [delivery], receipt, flags: [], distanceFromPhysicianM: 0 }],
      movements: [{ id: delivery.id, qty: -2, type: "delivery", visitId: id, at: `${TODAY}T14:10:00.000Z` }],
      lots: [{ qtyOnHand: 8 }],
      routes: [{ stops: [{ physicianId: c.physicianId, order: 1, status: "completed" }] }],
    });
    const held = await c.rep.pullAll();
    for (const name of COLLECTIONS) expect(recordSchemas[name].array().parse(held[name])).toEqual(held[name]);
  });

  test("counts once, however it is sent again", async () => {
    const close = upsertOp("visit", c.completed({ deliveries: [line(c.lotId, 2)] }));
    const lateStart = upsertOp("visit", c.started(), close.recordId);
    await Promise.all([c.rep.apply(close, close), c.rep.apply(close)]);
    await c.rep.apply({ ...close, id: randomUUID() }, lateStart, deleteOp("visit", close.recordId), {
      ...close,
      payload: null,
    });
    expect(await onHand()).toBe(8);
    expect((await theVisit()).status).toBe("completed");
    const other = upsertOp("visit", c.completed({ deliveries: [line(c.lotId, 2)] }), close.recordId);
    expect(await outcomes(c.rep, other)).toEqual(["already_closed"]);
  });

  test("is refused, leaving nothing behind, for what no honest device sends", async () => {
    const expired = await c.allocate(c.rep, 5, { lot: "OLD", expiry: "2027-03-09" });
    const foreignLot = await c.allocate(c.teammate, 5);
    const taken = line(foreignLot, 1);
    const foreignVisit = await c.teammate.put("visit", c.completed({ deliveries: [taken] }));
    const after = (bad) => upsertOp("visit", c.completed({ deliveries: [line(c.lotId, 1), bad] }));
    const refused = {
      lot_expired: [after(line(expired, 1))],
      unknown_lot: [after(line(foreignLot, 1)), after(line(randomUUID(), 1))],
      quantity_too_large: [after(line(c.lotId, 11))],
      id_taken: [after({ ...taken, stockLotId: c.lotId })],
      forbidden: [upsertOp("visit", c.completed(), foreignVisit)],
      unknown_physician: [randomUUID(), await c.addPhysician(c.teammate)].map((physicianId) =>
        upsertOp("visit", c.completed({ physicianId })),
      ),
      invalid_payload: [
        after(line(c.lotId, 0)),
        after(line(c.lotId, 1.5)),
        upsertOp("visit", c.completed({ startLat: undefined })),
        upsertOp("visit", c.completed({ endedAt: `${TODAY}T13:00:00Z` })),
        upsertOp("visit", c.completed({ outcome: "absent", deliveries: [line(c.lotId, 1)] })),
        upsertOp("visit", { ...c.missed(), deliveries: [line(c.lotId, 1)] }),
        upsertOp("visit", c.completed({ note: "x".repeat(10_001) })),
      ],
    };
    const good = upsertOp("visit", c.completed({ deliveries: [line(c.lotId, 3)] }));
    const codes = Object.entries(refused).flatMap(([code, ops]) => ops.map(() => code));
    expect(await outcomes(c.rep, ...Object.values(refused).flat(), good)).toEqual([...codes, "ok"]);
    const { visits, movements } = await c.rep.pullAll();
    expect([visits.length, movements.length, await onHand()]).toEqual([1, 3, 7]);
  });

  test("is judged afresh after a refusal", async () => {
    const physicianId = randomUUID();
    const visit = upsertOp("visit", c.completed({ physicianId }));
    const physician = upsertOp("physician", { name: "Dr. New", specialty: "ENT", updatedAt: NOW }, physicianId);
    expect(await outcomes(c.rep, visit, physician, visit)).toEqual(["unknown_physician", "ok", "ok"]);
    expect((await theVisit()).flags).toEqual(["no-physician-location"]);
  });

  test("survives what changed while the device was offline", async () => {
    const physicianId = await c.addPhysician(c.rep);
    const lastDay = await c.allocate(c.rep, 1, { lot: "LAST", expiry: TODAY });
    await c.supervisor.put("physicianReview", { decision: "reject" }, physicianId);
    await c.admin.put("product", { name: "Samplex", presentation: "", active: false }, c.productId);
    const gone = { routeId: randomUUID(), promotionIds: [randomUUID()] };
    expect(
      await outcomes(c.rep, upsertOp("visit", c.completed({ physicianId, ...gone, deliveries: [line(lastDay, 1)] }))),
    ).toEqual(["ok"]);
  });

  test("counts for a rejected physician that someone else added, and tells nothing of them", async () => {
    const physicianId = await c.addPhysician(c.outsider);
    const visit = upsertOp("visit", c.completed({ physicianId }));
    expect(await outcomes(c.rep, visit)).toEqual(["unknown_physician"]);
    await c.otherSupervisor.put("physicianReview", { decision: "reject" }, physicianId);
    await c.rep.apply(visit);
    const { visits, physicians } = await c.rep.pullAll();
    expect([visits, physicians]).toMatchObject([
      [{ physicianId, distanceFromPhysicianM: null }],
      [{ id: c.physicianId }],
    ]);
  });

  test("keeps what was handed over when the stock has fallen", async () => {
    await c.admin.put("stockMovement", { type: "adjustment", stockLotId: c.lotId, qty: -8, reason: "Recall" });
    await c.rep.put("visit", c.completed({ deliveries: [line(c.lotId, 5)] }));
    const { visits, movements } = await c.rep.pullAll();
    expect(visits[0].flags).toEqual(["stock-shortfall"]);
    expect(movements.map(({ qty }) => qty).sort((a, b) => a - b)).toEqual([-8, -5, 3, 10]);
    expect([await onHand(), unitsIn(movements)]).toEqual([0, 0]);
  });

  test("gets the server's distance and flags", async () => {
    await c.admin.put(
      "product",
      { name: "Samplex", presentation: "", active: true, signatureRequired: true },
      c.productId,
    );
    const far = c.completed({
      startLat: OFFICE.lat + 0.009,
      distanceFromPhysicianM: 1,
      deliveries: [line(c.lotId, 1)],
    });
    await c.rep.request("POST", "/ops", {
      sentAt: `${TODAY}T15:06:00Z`,
      ops: [{ ...upsertOp("visit", far), createdAt: NOW }],
    });
    expect(await theVisit()).toMatchObject({
      distanceFromPhysicianM: 1001,
      flags: ["off-site", "unsigned", "clock-skew"],
    });
  });

  test("cleans text that the database cannot hold", async () => {
    await c.rep.put("visit", c.completed({ note: "a\0b\ud800 '\"\\u0000 😀" }));
    expect((await theVisit()).note).toBe("ab '\"\\u0000 😀");
  });

  test("still counts after the representative is promoted", async () => {
    await c.admin.request("PATCH", `/users/${c.rep.id}`, { role: "supervisor" });
    expect(await outcomes(c.rep, upsertOp("visit", c.completed({ deliveries: [line(c.lotId, 1)] })))).toEqual(["ok"]);
  });
});

test("a stop follows the day's visits, and a discarded visit only moves forward", async () => {
  await c.supervisor.put("route", { repId: c.rep.id, date: TODAY, physicianIds: [c.physicianId] });
  const stop = async () => (await c.supervisor.pullAll()).routes[0].stops[0].status;
  const id = await c.rep.put("visit", { ...c.started(), deliveries: [line(c.lotId, 1)] });
  expect([await stop(), await onHand()]).toEqual(["in_progress", 10]);

  const { cursor } = await c.supervisor.pull();
  const neverSent = randomUUID();
  await c.rep.apply(deleteOp("visit", id), deleteOp("visit", neverSent));
  await c.rep.apply(upsertOp("visit", c.started(), id), upsertOp("visit", c.started(), neverSent));
  expect((await c.supervisor.pull(cursor)).removed?.visits).toContain(id);
  expect([await stop(), await theVisit()]).toEqual(["planned", undefined]);

  await c.rep.put("visit", c.missed());
  expect(await stop()).toBe("missed");
  await c.rep.put("visit", c.completed(), id);
  expect(await stop()).toBe("completed");
  expect((await c.supervisor.pull(cursor)).removed?.visits).toEqual([neverSent]);
});

describe("a correction", () => {
  test("voids and adds deliveries, and leaves the close repeatable", async () => {
    const [wrong, right] = [line(c.lotId, 10), line(c.lotId, 4)];
    const close = c.completed({ deliveries: [wrong] });
    const id = await c.rep.put("visit", close);
    const fix = upsertOp(
      "visitCorrection",
      { updatedAt: NOW, reason: "Miscounted", voidDeliveryIds: [wrong.id], deliveries: [right] },
      id,
    );
    await c.rep.apply(fix, { ...fix, id: randomUUID() }, upsertOp("visit", close, id));
    expect(await theVisit()).toMatchObject({
      deliveries: [right],
      flags: ["corrected"],
      corrections: [{ id: fix.id, voided: [wrong] }],
    });
    expect([await onHand(), unitsIn((await c.rep.pullAll()).movements)]).toEqual([6, 6]);
  });

  test("loses to a later one, and is refused whole", async () => {
    const delivery = line(c.lotId, 1);
    const id = await c.rep.put("visit", c.completed({ deliveries: [delivery] }));
    const fix = (payload, visitId = id) => upsertOp("visitCorrection", { updatedAt: NOW, ...payload }, visitId);
    const results = await outcomes(
      c.rep,
      fix({ note: "later" }),
      fix({ note: "earlier", nextStep: "Call", updatedAt: `${TODAY}T14:30:00Z` }),
      fix({ voidDeliveryIds: [delivery.id] }),
      fix({ reason: "Swap", voidDeliveryIds: [delivery.id], deliveries: [line(randomUUID(), 1)] }),
      fix({ outcome: "absent" }),
      fix({ note: "x" }, randomUUID()),
    );
    expect(results).toEqual(["ok", "ok", "invalid_payload", "unknown_lot", "samples_while_absent", "unknown_visit"]);
    expect(await theVisit()).toMatchObject({ note: "later", nextStep: "Call", deliveries: [delivery] });
    expect(await onHand()).toBe(9);
  });
});

test("a movement is never overwritten by one whose derived id it holds", async () => {
  const [voided, short] = [line(c.lotId, 1), line(c.lotId, 9)];
  const squatters = [reversalIdOf(voided.id), derivedId("shortfall", short.id)].map((id) => ({
    ...line(c.lotId, 1),
    id,
  }));
  const id = await c.rep.put("visit", c.completed({ deliveries: [voided, ...squatters] }));
  const ops = [
    upsertOp("visitCorrection", { updatedAt: NOW, reason: "Not given", voidDeliveryIds: [voided.id] }, id),
    upsertOp("visit", c.completed({ deliveries: [short] })),
  ];
  expect(await outcomes(c.rep, ...ops)).toEqual(["id_taken", "id_taken"]);
  expect([await onHand(), unitsIn((await c.rep.pullAll()).movements)]).toEqual([7, 7]);
});
