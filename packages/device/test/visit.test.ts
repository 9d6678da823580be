import { randomUUID } from "node:crypto";
import { NOW, TODAY } from "@fieldvisit/api/testing";
import { afterEach, describe, expect, it, vi } from "vitest";
import { correctClosedVisit, dayPlan, objectivesOn, pendingCount, recordMissed } from "../src";
import type { Phone } from "./support";
import { refusal, useRep } from "./useRep";

const { api, company, syncedPhone, recordVisit, start, close, lotOn, stockOn, serverStock, serverVisits } = useRep();
const visitOn = async (phone: Phone, id: string) => (await phone.device.read((db) => db.get("visits", id)))!;
const draftOn = (phone: Phone) => phone.device.visit.state.getState().draft;

describe("a visit", () => {
  it("moves the stop, the objective and the stock at once, and is one pending record", async () => {
    const repId = company.rep.id;
    await company.supervisor.put("route", { repId, date: TODAY, physicianIds: [company.physicianId] });
    await company.admin.put("objective", { repId, periodStart: TODAY, periodEnd: TODAY, metric: "samples", target: 4 });
    const phone = await syncedPhone();
    const id = await recordVisit(phone, 2);
    expect((await phone.device.read(dayPlan, TODAY)).stops).toMatchObject([{ status: "completed" }]);
    expect(await phone.device.read(objectivesOn, TODAY)).toMatchObject([{ achieved: 2 }]);
    expect([await stockOn(phone), await phone.device.read(pendingCount)]).toEqual([8, 1]);

    const shown = await visitOn(phone, id);
    await phone.device.sync.now();
    expect(await serverVisits()).toEqual([shown]);
    expect([await stockOn(phone), await serverStock()]).toEqual([8, 8]);
  });

  it("is made once by repeated taps on Start, End or Missed", async () => {
    const phone = await syncedPhone();
    const ids = [
      ...(await Promise.all([start(phone), start(phone)])),
      ...(await Promise.all([close(phone), close(phone)])),
      await close(phone),
    ];
    const missedId = randomUUID();
    await Promise.all([1, 2].map(() => recordMissed(phone.device, missedId, company.physicianId, "In surgery")));
    expect([new Set(ids).size, await phone.device.read(pendingCount)]).toEqual([1, 2]);
  });

  it("is the only one open, and names a physician that the phone knows", async () => {
    const other = await company.addPhysician(company.admin);
    const phone = await syncedPhone();
    await expect(start(phone, randomUUID())).rejects.toEqual(refusal("not_visitable"));
    await expect(recordMissed(phone.device, randomUUID(), randomUUID(), "Away")).rejects.toEqual(refusal("not_found"));
    await start(phone);
    await expect(start(phone, other)).rejects.toEqual(refusal("visit_open"));
  });

  it("takes stock as a line is saved, and can be discarded once the line is gone", async () => {
    const phone = await syncedPhone();
    const { visit, sync } = phone.device;
    await start(phone);
    visit.setSample(await lotOn(phone), 10);
    await sync.now();
    expect([await stockOn(phone), await serverStock()]).toEqual([0, 10]);
    await expect(visit.discard()).rejects.toEqual(refusal("has_samples"));
    await expect(visit.miss("Left early")).rejects.toThrow("Samples cannot be delivered on a missed visit");
    visit.setSample(await lotOn(phone), 0);
    await visit.discard();
    await sync.now();
    expect([await stockOn(phone), await serverVisits()]).toEqual([10, []]);
  });

  it("asks for an outcome, and for a signature where the product needs one", async () => {
    const product = { name: "Samplex", presentation: "10 mg", active: true, signatureRequired: true };
    await company.admin.put("product", product, company.productId);
    const phone = await syncedPhone();
    await start(phone);
    phone.device.visit.setSample(await lotOn(phone), 1);
    await expect(phone.device.visit.complete()).rejects.toEqual(refusal("outcome_required"));
    await expect(close(phone)).rejects.toEqual(refusal("signature_required"));
    phone.device.visit.edit((draft) => ({ ...draft, receipt: { signerName: "Dr X", signedAt: NOW, path: "M0 0" } }));
    expect((await visitOn(phone, await close(phone))).flags).toEqual([]);
  });

  it("still counts if the other phone discarded it, or the stock fell meanwhile", async () => {
    const [phone, other] = [await syncedPhone(), await syncedPhone()];
    const id = await start(phone);
    phone.device.visit.setSample(await lotOn(phone), 6);
    await phone.device.sync.now();
    await other.device.queue.remove("visit", id);
    await recordVisit(other, 7);
    await other.device.sync.now();
    await phone.device.sync.now();
    await close(phone);
    await phone.device.sync.now();
    expect(await visitOn(phone, id)).toMatchObject({ deliveries: [{ qty: 6 }], flags: ["stock-shortfall"] });
    expect([await stockOn(phone), await serverStock()]).toEqual([0, 0]);
  });

  it("never ends before it started, whatever the clock does", async () => {
    const phone = await syncedPhone();
    await start(phone);
    phone.clock.set("2020-01-01");
    expect(await visitOn(phone, await close(phone))).toMatchObject({ startedAt: NOW, endedAt: NOW });
  });
});

describe("a correction", () => {
  it("moves the stock at once, and the server agrees", async () => {
    const phone = await syncedPhone();
    const id = await recordVisit(phone, 8);
    const voidDeliveryIds = (await visitOn(phone, id)).deliveries.map((line) => line.id);
    const correct = (qty: number) =>
      correctClosedVisit(phone.device, id, {
        ...{ reason: "Miscounted", note: "Corrected", voidDeliveryIds },
        add: [{ stockLotId: company.lotId, qty }],
      });
    await expect(correct(11)).rejects.toEqual(refusal("over_stock"));
    await correct(9);
    await expect(correct(9)).rejects.toEqual(refusal("already_corrected"));
    const shown = await visitOn(phone, id);
    expect([await stockOn(phone), shown.flags]).toEqual([1, ["corrected"]]);
    await phone.device.sync.now();
    expect([await stockOn(phone), await serverStock(), await serverVisits()]).toEqual([1, 1, [shown]]);
  });

  it("wins over an earlier one even after the clock was set back", async () => {
    const phone = await syncedPhone();
    const id = await recordVisit(phone);
    await correctClosedVisit(phone.device, id, { note: "First" });
    phone.clock.set("2020-01-01");
    await correctClosedVisit(phone.device, id, { note: "Second" });
    await phone.device.sync.now();
    expect(await serverVisits()).toMatchObject([{ note: "Second" }]);
  });
});

describe.each([
  // The zone, a day, and the instant at which that day ends there.
  ["America/Los_Angeles", "2027-03-12", "2027-03-13T08:00:00Z"],
  ["Pacific/Tongatapu", "2027-03-12", "2027-03-12T11:00:00Z"],
  ["America/Los_Angeles", "2027-03-14", "2027-03-15T07:00:00Z"],
])("a lot that expires in %s on %s", (zone, day, end) => {
  const [before, after] = [-60_000, 60_000].map((ms) => new Date(Date.parse(end) + ms)) as [Date, Date];
  afterEach(() => void vi.unstubAllEnvs());

  async function startAt(phoneTime: Date, serverTime: Date) {
    vi.stubEnv("TZ", zone);
    const lotId = await company.allocate(company.rep, 5, { expiry: day });
    api.setTime(serverTime);
    const phone = await syncedPhone();
    phone.clock.set(phoneTime);
    await start(phone);
    const lot = await lotOn(phone, lotId);
    return { phone, deliver: () => phone.device.visit.setSample(lot, 1) };
  }

  it("is good for a visit that starts before midnight and ends after it", async () => {
    const { phone, deliver } = await startAt(before, before);
    deliver();
    phone.clock.set(after);
    api.setTime(after);
    await close(phone);
    await phone.device.sync.now();
    expect(await serverVisits()).toMatchObject([{ localDate: day, deliveries: [{ qty: 1 }], flags: [] }]);
  });

  it("is blocked after midnight", async () => {
    const { phone, deliver } = await startAt(after, before);
    expect(draftOn(phone)?.localDate).not.toBe(day);
    expect(deliver).toThrow(refusal("lot_expired"));
  });

  it("is not revived by setting the phone's clock back", async () => {
    const { phone, deliver } = await startAt(before, after);
    expect(draftOn(phone)?.localDate).toBe(day);
    expect(deliver).toThrow(refusal("lot_expired"));
  });
});
