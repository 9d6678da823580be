import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { reorderedStops, replacedStops, routeEffectiveness, type RouteStop, stopStatusOf } from "../src";

const stops: RouteStop[] = [
  { physicianId: "a", order: 1, status: "completed" },
  { physicianId: "b", order: 2, status: "planned" },
  { physicianId: "c", order: 3, status: "missed" },
];
const names = (route: RouteStop[]) => route.map((stop) => stop.physicianId);

describe("stops", () => {
  it.each([
    [[], "planned"],
    [["missed"], "missed"],
    [["missed", "in_progress"], "in_progress"],
    [["in_progress", "missed", "completed"], "completed"],
  ] as const)("with visits %j are %s", (statuses, expected) => {
    expect(stopStatusOf(statuses.map((status) => ({ status })))).toBe(expected);
  });

  it("stay on a replaced route once they have a visit", () => {
    expect(replacedStops(stops, ["d", "c"])).toEqual([
      { physicianId: "d", order: 1, status: "planned" },
      { physicianId: "c", order: 2, status: "missed" },
      { physicianId: "a", order: 3, status: "completed" },
    ]);
  });

  it("keep their order after those that a reordering names", () => {
    expect(names(reorderedStops(stops, ["c"]))).toEqual(["c", "a", "b"]);
  });

  it("are never added, removed or misnumbered by a reordering", () => {
    const property = fc.property(fc.array(fc.constantFrom("a", "b", "c", "x")), (order) => {
      const reordered = reorderedStops(stops, order);
      expect(names(reordered).sort()).toEqual(["a", "b", "c"]);
      expect(reordered.map((stop) => stop.order)).toEqual([1, 2, 3]);
    });
    fc.assert(property, { seed: 1 });
  });

  it("give no effectiveness when none was planned", () => {
    expect([routeEffectiveness(3, 4), routeEffectiveness(0, 0)]).toEqual([0.75, null]);
  });
});
