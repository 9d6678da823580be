import { afterEach, describe, expect, it, vi } from "vitest";
import { dayOf, daysFrom, isExpiringSoon, isRunning, lotBlock, shiftDay } from "../src";

afterEach(() => void vi.unstubAllEnvs());

describe.each([
  // The zone, a day, and the instant at which that day ends there.
  ["America/Los_Angeles", "2030-01-15", "2030-01-16T08:00:00Z"],
  ["Pacific/Tongatapu", "2030-01-15", "2030-01-15T11:00:00Z"],
  // Days of 23 and 25 hours, and one whose midnight was skipped.
  ["America/Los_Angeles", "2024-03-10", "2024-03-11T07:00:00Z"],
  ["America/Los_Angeles", "2024-11-03", "2024-11-04T08:00:00Z"],
  ["America/Sao_Paulo", "2018-11-04", "2018-11-05T02:00:00Z"],
])("in %s on %s", (zone, day, end) => {
  const midnight = Date.parse(end);
  const utcShift = (days: number) => new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

  it("today turns at local midnight, and a lot is good until then", () => {
    vi.stubEnv("TZ", zone);
    const lot = { expiry: day, qtyOnHand: 1 };
    expect([dayOf(midnight - 1), dayOf(midnight)]).toEqual([day, utcShift(1)]);
    expect([lotBlock(lot, dayOf(midnight - 1)), lotBlock(lot, dayOf(midnight))]).toEqual([null, "expired"]);
  });

  it("days are counted whole", () => {
    vi.stubEnv("TZ", zone);
    for (const days of [-400, -1, 0, 1, 30]) {
      expect(shiftDay(day, days)).toBe(utcShift(days));
      expect(daysFrom(day, utcShift(days))).toBe(days);
    }
    const soon = [-1, 0, 30, 31].map((days) => isExpiringSoon({ expiry: utcShift(days) }, day));
    expect(soon).toEqual([false, true, true, false]);
  });
});

it("runs a promotion on its first and last days", () => {
  const promotion = { startDate: "2030-03-02", endDate: "2030-03-03" };
  const running = [1, 2, 3, 4].map((date) => isRunning(promotion, `2030-03-0${date}`));
  expect(running).toEqual([false, true, true, false]);
});
