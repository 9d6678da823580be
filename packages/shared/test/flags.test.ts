import { describe, expect, it } from "vitest";
import { withFlag } from "../src";
import { afterStart, line, OFFICE, START, visitOf } from "./samples";

const metresNorth = (metres: number) => ({ startLat: OFFICE.lat + metres / 111_195 });
const HOUR = 3_600_000;

describe("a visit's flags", () => {
  it.each([
    ["nothing unusual", {}, []],
    ["300 m away", metresNorth(300), []],
    ["301 m away", metresNorth(301), ["off-site"]],
    ["an accuracy of 100 m", { accuracyM: 100 }, []],
    ["an accuracy of 101 m", { accuracyM: 101 }, ["low-accuracy"]],
    ["a fix of 2 minutes ago", { fixAt: afterStart(-120_000) }, []],
    ["an older fix", { fixAt: afterStart(-120_001) }, ["stale-fix"]],
    ["a mocked fix", { mocked: true }, ["mock-location"]],
    ["a close after 4 hours", { endedAt: afterStart(4 * HOUR) }, []],
    ["a later close", { endedAt: afterStart(4 * HOUR + 1) }, ["left-open"]],
  ])("with %s", (_name, changes, flags) => {
    expect(visitOf(changes).flags).toEqual(flags);
  });

  it("measures the distance itself, whatever the payload claims", () => {
    expect(visitOf({ ...metresNorth(1000), distanceFromPhysicianM: 5 })).toMatchObject({
      distanceFromPhysicianM: 1000,
      flags: ["off-site"],
    });
  });

  it.each([{ lat: null, lng: null }, { lat: 0, lng: 0 }, undefined])("has no distance to %o", (physician) => {
    expect(visitOf({}, { physician })).toMatchObject({
      distanceFromPhysicianM: null,
      flags: ["no-physician-location"],
    });
  });

  it("is unsigned only with a controlled sample and no receipt", () => {
    const controlled = { needsSignature: () => true };
    const deliveries = [line("a", 1)];
    const receipt = { signerName: "Dr Example", signedAt: START, path: "M0 0L9 9" };
    expect(visitOf({ deliveries }, controlled).flags).toEqual(["unsigned"]);
    expect(visitOf({ deliveries, receipt }, controlled).flags).toEqual([]);
    expect(visitOf({}, controlled).flags).toEqual([]);
    expect(visitOf({ deliveries }).flags).toEqual([]);
  });

  it("says nothing of the place of a missed visit that has no fix", () => {
    const missed = { status: "missed", missReason: "Closed", startLat: null, startLng: null };
    expect(visitOf(missed, { physician: undefined })).toMatchObject({ flags: [], outcome: null, endedAt: null });
  });

  it("raises a flag once, and lowers it", () => {
    const raised = withFlag(withFlag(visitOf(), "corrected", true), "corrected", true);
    expect(raised.flags).toEqual(["corrected"]);
    expect(withFlag(raised, "corrected", false).flags).toEqual([]);
  });
});
