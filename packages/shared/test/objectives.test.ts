import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { achievement, progressPercent, proratedTarget, shiftDay, type VisitTally } from "../src";

const visits: VisitTally[] = [
  { physicianId: "a", status: "completed", outcome: "interested", units: 2 },
  { physicianId: "a", status: "completed", outcome: "neutral", units: 3 },
  { physicianId: "b", status: "completed", outcome: "absent", units: 0 },
  { physicianId: "c", status: "missed", outcome: null, units: 0 },
  { physicianId: "d", status: "in_progress", outcome: null, units: 0 },
];
const march = { periodStart: "2030-03-01", periodEnd: "2030-03-31", target: 62 };

describe("objectives", () => {
  it.each([
    ["visits", 3],
    ["samples", 5],
    ["physicians_covered", 1],
  ] as const)("count %s", (metric, expected) => {
    expect(achievement(metric, visits)).toBe(expected);
  });

  it.each([
    [5, 10, 50],
    [29, 100, 29],
    [999, 1000, 99],
    [15, 10, 100],
    [1, 0, 0],
  ])("show %i of %i as %i percent", (achieved, target, percent) => {
    expect(progressPercent(achieved, target)).toBe(percent);
  });

  it("are prorated by the days in the period", () => {
    expect(proratedTarget(march, "2030-03-25", "2030-04-30")).toBe(14);
    expect(proratedTarget(march, "2030-05-01", "2030-05-31")).toBe(0);
  });

  it("add up to the target wherever the year is cut", () => {
    const property = fc.property(fc.nat(120), (days) => {
      const cut = shiftDay("2030-01-01", days);
      const total = proratedTarget(march, "2030-01-01", cut) + proratedTarget(march, shiftDay(cut, 1), "2030-12-31");
      expect(total).toBeCloseTo(62);
    });
    fc.assert(property, { seed: 1 });
  });
});
