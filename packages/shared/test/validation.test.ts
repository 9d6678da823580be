import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { describeIssue, type Entity, field, lotIdOf, payloadSchemas, routeIdOf } from "../src";
import { afterStart, completed, id, line, START } from "./samples";

function problem(entity: Entity, input: unknown) {
  const { error } = payloadSchemas[entity].safeParse(input);
  return error ? describeIssue(error) : null;
}
const promotion = { title: "Launch", productIds: [], startDate: "2030-03-04", endDate: "2030-03-04", description: "" };

describe("payloads", () => {
  it.each<[Entity, object, string | null]>([
    ["visit", completed(), null],
    ["visit", completed({ endedAt: afterStart(-1) }), "endedAt: The end is before the start"],
    ["visit", completed({ startLat: undefined }), "startLat: Enter a latitude"],
    ["visit", completed({ localDate: "2030-02-30" }), "localDate: Enter a date"],
    ["visit", completed({ deliveries: [line("a", 0)] }), "deliveries.0.qty: Enter a whole number"],
    ["visit", completed({ deliveries: [line("a", 1.5)] }), "deliveries.0.qty: Enter a whole number"],
    ["visit", completed({ deliveries: [line("a", 1), line("a", 1)] }), "deliveries: A delivery id is used twice"],
    ["visit", completed({ outcome: "absent", deliveries: [line("a", 1)] }), "deliveries: Samples cannot"],
    ["visit", completed({ status: "missed", missReason: " " }), "missReason: Give a reason"],
    ["visit", completed({ note: "x".repeat(10_001) }), "note: Use at most"],
    ["visit", completed({ receipt: { signerName: "Dr X", signedAt: START, path: "<g/>" } }), "receipt.path: Sign"],
    ["visitCorrection", { updatedAt: START, voidDeliveryIds: [id("a")] }, "reason: Give a reason"],
    ["physician", { updatedAt: START, name: " A " }, "name: Use 2 to 100"],
    ["physician", { updatedAt: START, name: "x".repeat(101) }, "name: Use 2 to 100"],
    ["physician", { updatedAt: START, phone: "555-0100" }, "phone: Use only digits"],
    ["physician", { updatedAt: START, lat: 4 }, "lng: Give both"],
    ["promotion", promotion, null],
    ["promotion", { ...promotion, endDate: "2030-03-03" }, "endDate: The end must be"],
    ["promotion", { ...promotion, materialUrl: "javascript:alert(1)" }, "materialUrl: Enter a link"],
    ["stockMovement", { type: "adjustment", stockLotId: id("lot"), qty: 0, reason: "x" }, "qty: Enter a whole"],
  ])("%s, case %#", (entity, input, expected) => {
    expect(problem(entity, input)).toEqual(expected && expect.stringContaining(expected));
  });

  it("answers any JSON with a verdict, never an exception", () => {
    const entities = Object.keys(payloadSchemas) as Entity[];
    const keys = fc.constantFrom(...Object.keys(completed()), "deliveries", "receipt", "updatedAt");
    const property = fc.property(fc.constantFrom(...entities), keys, fc.jsonValue(), (entity, key, value) => {
      expect(() => problem(entity, completed({ [key]: value }))).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it("spells every instant one way, in UTC", () => {
    expect(field.instant.parse("2030-03-04T10:00:00-05:00")).toBe(START);
  });

  it("cleans what a database cannot hold, and keeps whole emoji", () => {
    expect(field.longText.parse("a\0b\ud83dc 💊")).toBe("abc 💊");
  });
});

describe("derived ids", () => {
  const lot = { repId: "r", productId: "p", lot: "ab-1", expiry: "2030-03-04" };

  it("never change, since stored records depend on them", () => {
    expect([lotIdOf(lot), routeIdOf("r", "2030-03-04")]).toEqual([
      "c8695f34-6875-5454-8be3-24fd0fa2dff3",
      "6c1fd503-3e80-5878-8b4d-9ac089cf1ede",
    ]);
  });

  it("ignore a lot number's case, and nothing else", () => {
    expect(lotIdOf({ ...lot, lot: "AB-1" })).toBe(lotIdOf(lot));
    const others = Object.keys(lot).map((part) => lotIdOf({ ...lot, [part]: "other" }));
    expect(new Set([lotIdOf(lot), ...others]).size).toBe(5);
  });
});
