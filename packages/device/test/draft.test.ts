import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { type VisitDraft, withOutcome, withoutPromotion, withProduct, withPromotion } from "../src";
import { withSample } from "../src/visit/draft";

const DAY = "2030-03-04";
const AT = "2030-03-04T15:00:00.000Z";
const empty: VisitDraft = {
  ...{ id: "visit", physicianId: "physician", routeId: null, localDate: DAY, startedAt: AT },
  ...{ fix: { lat: 1, lng: 1, accuracyM: 5, at: AT, mocked: false }, distanceFromPhysicianM: 0 },
  ...{ productIdsPresented: [], promotions: [], deliveries: [], receipt: null, outcome: null, note: "", nextStep: "" },
};
const refusal = (code: string) => expect.objectContaining({ code });

describe("showing a promotion", () => {
  const spring = { id: "spring", productIds: ["a", "b"] };
  const summer = { id: "summer", productIds: ["b", "c"] };

  it("marks its products, and undoing it unmarks them", () => {
    const shown = withPromotion(empty, spring);
    expect(shown.productIdsPresented).toEqual(["a", "b"]);
    expect(withoutPromotion(shown, "spring")).toEqual(empty);
  });

  it("is undone without unmarking a product that was picked by hand", () => {
    const shown = withPromotion(withProduct(empty, "b", true), spring);
    expect(withoutPromotion(shown, "spring").productIdsPresented).toEqual(["b"]);
  });

  it("is undone without unmarking a product of another promotion", () => {
    const one = withoutPromotion(withPromotion(withPromotion(empty, spring), summer), "spring");
    expect(one.productIdsPresented).toEqual(["b", "c"]);
    expect(withoutPromotion(one, "summer").productIdsPresented).toEqual([]);
  });
});

describe("a sample line", () => {
  const lot = { id: "lot", productId: "a", expiry: DAY, qtyBeforeVisit: 3 };
  const set = (draft: VisitDraft, qty: number, changes = {}) =>
    withSample(draft, { ...lot, ...changes }, qty, DAY, randomUUID);
  const three = set(empty, 3);

  it.each([
    [4, {}, "over_stock"],
    [1.5, {}, "invalid"],
    [-1, {}, "invalid"],
    [NaN, {}, "invalid"],
    [1, { expiry: "2030-03-03" }, "lot_expired"],
  ])("refuses %d with %o", (qty, changes, code) => {
    expect(() => set(empty, qty, changes)).toThrow(refusal(code));
  });

  it("keeps its id as it changes, and can go down after its lot has emptied", () => {
    expect(set(three, 2, { qtyBeforeVisit: 0 }).deliveries).toEqual([{ ...three.deliveries[0], qty: 2 }]);
    expect(set(three, 0).deliveries).toEqual([]);
  });

  it("voids the signature when it changes, and only then", () => {
    const signed = { ...three, receipt: { signerName: "Dr Example", signedAt: AT, path: "M0 0" } };
    expect([3, 2, 0].map((qty) => set(signed, qty).receipt)).toEqual([signed.receipt, null, null]);
  });

  it("never goes with an absent physician", () => {
    expect(() => withOutcome(three, "absent")).toThrow(refusal("absent"));
    expect(() => set(withOutcome(empty, "absent"), 1)).toThrow(refusal("absent"));
  });
});
