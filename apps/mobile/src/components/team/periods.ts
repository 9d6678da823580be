import { dayOf } from "@fieldvisit/shared";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfYear } from "date-fns/endOfYear";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";
import { subMonths } from "date-fns/subMonths";

export interface Period {
  from: string;
  to: string;
}

const BOUNDS = {
  today: (day) => [day, day],
  week: (day) => [startOfISOWeek(day), endOfISOWeek(day)],
  month: (day) => [startOfMonth(day), endOfMonth(day)],
  lastMonth: (day) => [startOfMonth(subMonths(day, 1)), endOfMonth(subMonths(day, 1))],
  year: (day) => [startOfYear(day), endOfYear(day)],
} satisfies Record<string, (day: Date) => [Date, Date]>;

export type PeriodName = keyof typeof BOUNDS;
export const PERIOD_NAMES = Object.keys(BOUNDS) as PeriodName[];

export function periodAround(name: PeriodName, today: string): Period {
  const [from, to] = BOUNDS[name](parseISO(today));
  return { from: dayOf(from), to: dayOf(to) };
}
