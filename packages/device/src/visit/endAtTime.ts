import { dayOf, shiftDay } from "@fieldvisit/shared";

/** The first moment at which the clock read `time` (HH:mm) since a visit started, or null if that is still to come. */
export function endAtTime(startedAt: string, time: string, now: Date): Date | null {
  const startMinute = new Date(startedAt).setSeconds(0, 0);
  const onEitherDay = [0, 1].map((days) => new Date(`${shiftDay(dayOf(startedAt), days)}T${time}`));
  return onEitherDay.find((moment) => moment.getTime() >= startMinute && moment <= now) ?? null;
}
