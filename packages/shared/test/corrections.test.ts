import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { correctVisit, deliveriesAtClose, reversalIdOf, unitsIn, type Visit, visitCorrectionPayload } from "../src";
import { afterStart, id, line, START, visitOf } from "./samples";

const correct = (visit: Visit, name: string, input: object, needsSignature = false) =>
  correctVisit(
    visit,
    id(name),
    visitCorrectionPayload.parse({ updatedAt: afterStart(600_000), reason: "Miscounted", ...input }),
    () => needsSignature,
  );
const receipt = { signerName: "Dr Example", signedAt: START, path: "M0 0L9 9" };
const closed = visitOf({ note: "First", deliveries: [line("a", 3)], receipt });

describe("correcting a visit", () => {
  it("keeps what the note said before, and raises no flag for it", () => {
    const { visit, movements } = correct(closed, "c", { note: "Second" });
    expect(visit).toMatchObject({ note: "Second", flags: [] });
    expect(visit.corrections[0]?.changes).toEqual([{ field: "note", from: "First", to: "Second" }]);
    expect(movements).toEqual([]);
  });

  it("reverses a voided line before it delivers the new one, and leaves the receipt as signed", () => {
    const { visit, movements } = correct(closed, "c", { voidDeliveryIds: [id("a")], deliveries: [line("b", 2)] });
    expect(movements).toMatchObject([
      { id: reversalIdOf(id("a")), type: "adjustment", qty: 3, reason: "Miscounted" },
      { id: id("b"), type: "delivery", qty: -2 },
    ]);
    expect(visit).toMatchObject({ deliveries: [line("b", 2)], receipt, flags: ["corrected"] });
    expect(deliveriesAtClose(visit)).toEqual([line("a", 3)]);
  });

  it("lets the later change win, field by field", () => {
    const newer = correct(closed, "new", { note: "Newer", updatedAt: afterStart(900_000) }).visit;
    expect(correct(newer, "old", { note: "Older", nextStep: "Call" }).visit).toMatchObject({
      note: "Newer",
      nextStep: "Call",
    });
  });

  it("lets a later correction win even if it repeated what the field said", () => {
    const newer = correct(closed, "new", { note: "First", updatedAt: afterStart(900_000) }).visit;
    expect(correct(newer, "old", { note: "Older" }).visit).toMatchObject({ note: "First", flags: [] });
  });

  it("follows the signature rule as lines come and go", () => {
    const added = correct(visitOf(), "add", { deliveries: [line("a", 1)] }, true).visit;
    expect(added.flags).toContain("unsigned");
    expect(correct(added, "void", { voidDeliveryIds: [id("a")] }, true).visit.flags).toEqual(["corrected"]);
  });

  it.each([
    ["id_taken", closed, { voidDeliveryIds: [id("a")], deliveries: [line("a", 2)] }],
    ["too_many_deliveries", closed, { deliveries: Array.from({ length: 500 }, (_, n) => line(`more ${n}`, 1)) }],
    ["visit_not_closed", visitOf({ status: "in_progress" }), { note: "x" }],
    ["visit_missed", visitOf({ status: "missed", missReason: "Closed" }), { deliveries: [line("b", 1)] }],
    ["unknown_delivery", closed, { voidDeliveryIds: [id("stranger")] }],
    ["samples_while_absent", closed, { outcome: "absent" }],
  ])("refuses with %s", (code, visit, input) => {
    expect(() => correct(visit, "c", input)).toThrow(expect.objectContaining({ code }));
  });

  it("moves exactly what the visit ends up holding, however often corrections repeat", () => {
    const step = fc.record({ name: fc.nat(5), voids: fc.option(fc.nat(9)), adds: fc.option(fc.nat(4)) });
    const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let visit = closed;
      const known = [id("a")];
      const moved = [{ id: id("a"), qty: -3 }];
      for (const { name, voids, adds } of steps) {
        const voidDeliveryIds = voids === null ? [] : [known[voids % known.length]];
        const added = adds === null ? [] : [line(`d${adds}`, adds + 1)];
        const deliveries = added.filter((delivery) => !voidDeliveryIds.includes(delivery.id));
        const result = correct(visit, `c${name}`, { voidDeliveryIds, deliveries });
        visit = result.visit;
        moved.push(...result.movements);
        known.push(...visit.deliveries.map((delivery) => delivery.id));
      }
      expect(unitsIn(moved) + unitsIn(visit.deliveries)).toBe(0);
      expect(new Set(moved.map((movement) => movement.id)).size).toBe(moved.length);
      expect(deliveriesAtClose(visit)).toEqual(closed.deliveries);
    });
    fc.assert(property, { seed: 1 });
  });
});
