import { describe, expect, test } from "vitest";
import { type Fix, isPingDue, isShiftOver, type StopStatus } from "../src";

const METRES_PER_DEGREE = 111_195;
const at = (time: string) => `2027-03-10T${time}.000Z`;
const fix = (time: string, metresNorth = 0, accuracyM = 10): Fix => ({
  lat: metresNorth / METRES_PER_DEGREE,
  lng: 10,
  accuracyM,
  at: at(time),
  mocked: false,
});

describe("a ping is due", () => {
  test.for([
    ["not sooner or nearer", fix("09:04:59", 199), false],
    ["after 5 minutes", fix("09:05:00"), true],
    ["after 200 m", fix("09:00:10", 201), true],
    ["not for a jump within the fix's own error", fix("09:00:10", 600, 1500), false],
    ["after the clock is set back", fix("08:00:00"), true],
  ] as const)("%s", ([, next, due]) => expect(isPingDue(fix("09:00:00"), next)).toBe(due));

  test("for the first fix", () => expect(isPingDue(undefined, fix("09:00:00"))).toBe(true));
});

describe("a shift begun at 08:00", () => {
  const stop = (status: StopStatus, endedAt?: string) => ({
    status,
    visits: endedAt ? [{ startedAt: at("07:00:00"), endedAt: at(endedAt) }] : [],
  });
  test.for([
    ["runs on with no route", [], "19:59:59", false],
    ["ends after 12 hours", [stop("planned")], "20:00:00", true],
    ["runs on while a stop is planned", [stop("completed", "09:00:00"), stop("planned")], "10:00:00", false],
    ["runs on during the last visit", [stop("completed", "09:00:00"), stop("in_progress")], "10:00:00", false],
    ["ends with the last stop", [stop("completed", "09:00:00"), stop("missed", "09:30:00")], "09:30:00", true],
    ["runs on if the route was done before it", [stop("completed", "07:30:00")], "10:00:00", false],
  ] as const)("%s", ([, stops, now, over]) => expect(isShiftOver(at("08:00:00"), stops, new Date(at(now)))).toBe(over));

  test("ends if the clock is set back by days", () =>
    expect(isShiftOver(at("08:00:00"), [], new Date("2027-03-01"))).toBe(true));
});
