import { line, NOW, OFFICE, TODAY } from "@fieldvisit/api/testing";
import { dayOf } from "@fieldvisit/shared";
import { describe, expect, it } from "vitest";
import { endAtTime, lastFixOn, suggestedProducts, visitBrief, visitShelf, visitsOpenElsewhere } from "../src";
import { useRep } from "./useRep";

const { company, syncedPhone, start } = useRep();

const on = (localDate: string) => ({ localDate, startedAt: `${localDate}T14:00:00.000Z` });
const visitOn = (day: string, given = {}) =>
  company.rep.put("visit", company.completed({ ...on(day), endedAt: `${day}T14:10:00.000Z`, ...given }));
const addProduct = (name: string, active = true) => company.admin.put("product", { name, presentation: "1 g", active });
const addPromotion = (title: string, given = {}) =>
  company.admin.put("promotion", {
    ...{ title, productIds: [], description: "", startDate: "2027-03-01", endDate: TODAY, ...given },
  });

describe("the brief", () => {
  it("has the last meeting, any attempt since, this year's samples and the promotions not yet shown", async () => {
    const [shown] = [await addPromotion("Shown"), await addPromotion("New")];
    await addPromotion("Ended", { endDate: "2027-03-09" });
    await visitOn("2026-12-31", { deliveries: [line(company.lotId, 4)] });
    await visitOn("2027-01-01", { deliveries: [line(company.lotId, 1)] });
    const met = await visitOn("2027-03-02", { deliveries: [line(company.lotId, 2)], promotionIds: [shown] });
    await company.rep.put("visit", company.missed(on("2027-03-03")));
    const absent = await visitOn("2027-03-04", { outcome: "absent" });
    const phone = await syncedPhone();
    await start(phone);

    expect(await phone.device.read(visitBrief, company.physicianId, TODAY)).toMatchObject({
      lastMeeting: { id: met },
      lastAttempt: { id: absent },
      samplesThisYear: [{ name: "Samplex", units: 3 }],
      newPromotions: [{ title: "New" }],
    });
  });
});

describe("the shelf", () => {
  it("suggests the last visit's products, then promoted ones, those in the bag and the rest", async () => {
    const [last, promoted, withdrawn] = [
      await addProduct("Zeta"),
      await addProduct("Yota"),
      await addProduct("X1", false),
    ];
    await company.allocate(company.rep, 5, { productId: await addProduct("Expired"), expiry: "2027-03-09" });
    await addPromotion("Spring", { productIds: [promoted, withdrawn] });
    const shelf = await (await syncedPhone()).device.read(visitShelf, TODAY);

    expect(suggestedProducts(shelf, [last], TODAY).map(({ product, reason }) => [product.name, reason])).toEqual([
      ["Zeta", "lastVisit"],
      ["Yota", "promotion"],
      ["Samplex", undefined],
      ["Expired", undefined],
    ]);
  });

  it("puts first the lot that expires first", async () => {
    await company.allocate(company.rep, 5, { lot: "Z9", expiry: "2027-04-01" });
    const { products } = await (await syncedPhone()).device.read(visitShelf, TODAY);
    expect(products).toMatchObject([{ lots: [{ lot: "Z9" }, { lot: "L1" }] }]);
  });
});

it("offers the day's newest fix, and none from another day", async () => {
  const fixAt = (at: string) => ({ ...OFFICE, accuracyM: 30, at, mocked: false });
  const phone = await syncedPhone();
  await start(phone);
  const day = dayOf(NOW);
  expect(await phone.device.read(lastFixOn, day, fixAt(`${TODAY}T14:59:59.000Z`))).toMatchObject({ at: NOW });
  expect(await phone.device.read(lastFixOn, "2027-03-13", fixAt(NOW))).toBeUndefined();
});

it("tells only the other phone that a visit is open elsewhere", async () => {
  const phone = await syncedPhone();
  const id = await start(phone);
  await phone.device.sync.now();
  expect(await phone.device.read(visitsOpenElsewhere)).toEqual([]);
  expect(await (await syncedPhone()).device.read(visitsOpenElsewhere)).toMatchObject([{ id }]);
});

it.each([
  ["23:10", new Date(2027, 1, 10, 23, 10)],
  ["00:20", new Date(2027, 1, 11, 0, 20)],
  ["09:00", null],
])("reads %s as the end of a visit that started at 23:00 and is closed at 08:00", (time, endedAt) => {
  expect(endAtTime(new Date(2027, 1, 10, 23).toISOString(), time, new Date(2027, 1, 11, 8))).toEqual(endedAt);
});
