import { randomUUID } from "node:crypto";
import { NOW, OFFICE, TODAY } from "@fieldvisit/api/testing";
import { describe, expect, it } from "vitest";
import { failedOps, pendingCount, unsentRecords } from "../src";
import { errorResponse, online, type Phone } from "./support";
import { refusal, useRep } from "./useRep";

const { company, syncedPhone, recordVisit, addLogEntry, serverVisits, serverStock, stockOn, start, newEpoch } =
  useRep();
const sentOps = (phone: Phone) => phone.calls.flatMap((call) => call.ops);

async function syncTimes(phone: Phone, rounds: number) {
  for (let round = 0; round < rounds; round++) await phone.device.sync.now();
}

/** An adjustment of -8 that was made before a visit took 5 of the lot's 10. */
async function adminWithRefusedAdjustment() {
  const [admin, rep] = [await syncedPhone(company.admin), await syncedPhone()];
  const adjustment = { type: "adjustment", stockLotId: company.lotId, qty: -8, reason: "Count" } as const;
  await admin.device.queue.save("stockMovement", randomUUID(), adjustment);
  await recordVisit(rep, 5);
  await rep.device.sync.now();
  await syncTimes(admin, 5);
  const [failed] = await admin.device.read(failedOps);
  return { admin, adjustment, failed: failed! };
}

describe("sending", () => {
  it("refuses a malformed record before it is queued", async () => {
    const phone = await syncedPhone();
    await expect(addLogEntry(phone, " ")).rejects.toThrow("Write something first");
    expect(await phone.device.read(pendingCount)).toBe(0);
  });

  it("goes in order, 500 at a time", async () => {
    const phone = await syncedPhone();
    const ids = [];
    while (ids.length < 501) ids.push(await addLogEntry(phone));
    await phone.device.sync.now();
    expect(phone.calls.map((call) => call.ops.length)).toEqual([500, 1, 0]);
    expect(sentOps(phone).map((op) => op.recordId)).toEqual(ids);
  });

  it.each([413, 500])("halves a batch on %i until one op is left to blame, and lets the rest pass", async (status) => {
    const phone = await syncedPhone();
    const culprit = await addLogEntry(phone);
    for (let visits = 0; visits < 3; visits++) await recordVisit(phone, 1);
    phone.network = async (call) =>
      call.ops.some((op) => op.recordId === culprit) ? errorResponse(status) : call.deliver();
    await phone.device.sync.now();
    expect(phone.calls.map((call) => call.ops.length)).toEqual([4, 2, 1, 1, 2]);
    expect(await serverStock()).toBe(7);
    expect(await phone.device.read(unsentRecords)).toEqual({ [culprit]: { error: expect.any(String) } });
  });

  it("keeps the newest 500 pings, sends them after records, and never counts them", async () => {
    const phone = await syncedPhone();
    for (let accuracyM = 1; accuracyM <= 503; accuracyM++) {
      await phone.device.queue.save("ping", randomUUID(), { ...OFFICE, accuracyM, at: NOW });
    }
    await recordVisit(phone);
    expect(await phone.device.read(pendingCount)).toBe(1);
    await syncTimes(phone, 2);
    const [first, ...pings] = sentOps(phone);
    expect([first?.entity, pings.length]).toEqual(["visit", 500]);
    expect(pings[0]?.payload).toMatchObject({ accuracyM: 4 });
  });
});

describe("a refused op", () => {
  it("holds back nothing, is shown after five attempts, and then rests", async () => {
    const phone = await syncedPhone();
    await phone.device.queue.save("product", randomUUID(), { name: "Not mine", presentation: "", active: true });
    await recordVisit(phone, 2);
    await syncTimes(phone, 4);
    expect([await serverStock(), await phone.device.read(failedOps)]).toEqual([8, []]);
    await syncTimes(phone, 3);
    expect(await phone.device.read(failedOps)).toMatchObject([{ attempts: 5, errorCode: "forbidden" }]);
  });

  it("can be retried", async () => {
    const { admin, failed } = await adminWithRefusedAdjustment();
    await company.allocate(company.rep, 4);
    await admin.device.sync.now();
    expect(await serverStock()).toBe(9);
    await admin.device.queue.retry(failed.id);
    await admin.device.sync.now();
    expect([await serverStock(), await stockOn(admin), await admin.device.read(pendingCount)]).toEqual([1, 1, 0]);
  });

  it("can be corrected", async () => {
    const { admin, adjustment, failed } = await adminWithRefusedAdjustment();
    await admin.device.queue.amend(failed.id, "stockMovement", { ...adjustment, qty: -3 });
    expect(await stockOn(admin)).toBe(2);
    await admin.device.sync.now();
    expect([await serverStock(), await stockOn(admin), await admin.device.read(pendingCount)]).toEqual([2, 2, 0]);
    await expect(admin.device.queue.discard(failed.id)).rejects.toEqual(refusal("not_refused"));
  });

  it("can be discarded, which takes its record off the screen", async () => {
    const phone = await syncedPhone();
    const id = randomUUID();
    await phone.device.queue.save("product", id, { name: "Not mine", presentation: "", active: true });
    await syncTimes(phone, 5);
    const shown = () => phone.device.read((db) => db.get("products", id));
    expect(await shown()).toBeDefined();
    await phone.device.queue.discard((await phone.device.read(failedOps))[0]!.id);
    expect([await shown(), await phone.device.read(pendingCount)]).toEqual([undefined, 0]);
  });

  it("never overwrites a later version of its record that the server has taken", async () => {
    const admin = await syncedPhone(company.admin);
    for (const name of ["Older", "Newer"]) {
      await admin.device.queue.save("product", company.productId, { name, presentation: "", active: true });
    }
    admin.network = async (call) => (JSON.stringify(call.ops).includes("Older") ? errorResponse(500) : call.deliver());
    await admin.device.sync.now();
    expect(await admin.device.read((db) => db.list("products"))).toMatchObject([{ name: "Newer" }]);
    admin.network = online;
    await admin.device.sync.now();
    expect((await company.admin.pullAll()).products).toMatchObject([{ name: "Newer" }]);
  });

  it("does not come back to life with a new epoch", async () => {
    const { admin } = await adminWithRefusedAdjustment();
    await company.allocate(company.rep, 4);
    await newEpoch();
    await admin.device.sync.now();
    expect([await serverStock(), (await admin.device.read(failedOps)).length]).toEqual([9, 1]);
  });
});

describe("a new physician whom the server cannot take", () => {
  async function phoneWithFailingPhysician() {
    const phone = await syncedPhone();
    const id = randomUUID();
    await phone.device.queue.save("physician", id, { name: "Dr New", specialty: "Urology", updatedAt: NOW });
    phone.network = async (call) => (call.ops.some((op) => op.recordId === id) ? errorResponse(500) : call.deliver());
    return { phone, id };
  }

  it("cannot be discarded, nor can the visit, and both arrive by themselves in the end", async () => {
    const { phone, id } = await phoneWithFailingPhysician();
    await recordVisit(phone, 2, id);
    await syncTimes(phone, 6);
    const failed = await phone.device.read(failedOps);
    expect(failed.map((op) => op.discardable)).toEqual([false, false]);
    for (const op of failed)
      await expect(phone.device.queue.discard(op.id)).rejects.toEqual(refusal("not_discardable"));
    phone.network = online;
    await phone.device.sync.now();
    expect(await serverVisits()).toMatchObject([{ physicianId: id, localDate: TODAY }]);
  });

  it("cannot be discarded from under an open visit whose start was discarded", async () => {
    const { phone, id } = await phoneWithFailingPhysician();
    await start(phone, id);
    await syncTimes(phone, 5);
    const [physician, visitStart] = await phone.device.read(failedOps);
    await phone.device.queue.discard(visitStart!.id);
    await expect(phone.device.queue.discard(physician!.id)).rejects.toEqual(refusal("not_discardable"));
  });
});
