import type { StopStatus, Visit } from "../schemas/records";
import { distanceM, type Fix } from "./geo";

export const PING_INTERVAL_MS = 5 * 60_000;
const PING_DISTANCE_M = 200;
export const MAX_SHIFT_MS = 12 * 3_600_000;

/** Every 5 minutes or 200 m. A jump within the fix's own margin of error is not movement. */
export const isPingDue = (last: Fix | undefined, fix: Fix): boolean =>
  !last ||
  Math.abs(Date.parse(fix.at) - Date.parse(last.at)) >= PING_INTERVAL_MS ||
  distanceM(last, fix) >= Math.max(PING_DISTANCE_M, fix.accuracyM);

interface ShiftStop {
  status: StopStatus;
  visits: readonly Pick<Visit, "startedAt" | "endedAt">[];
}

/** After 12 hours, or once the route's last stop is closed. A shift begun after that last stop is a new one, and runs on. */
export function isShiftOver(startedAt: string, stops: readonly ShiftStop[], now: Date): boolean {
  // Either way, so that a clock set back cannot keep a shift going for days.
  if (Math.abs(now.getTime() - Date.parse(startedAt)) >= MAX_SHIFT_MS) return true;
  return (
    stops.every(({ status }) => status === "completed" || status === "missed") &&
    stops.some(({ visits }) => visits.some((visit) => (visit.endedAt ?? visit.startedAt) > startedAt))
  );
}
