import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

// A day is a YYYY-MM-DD string. Days compare as strings and never pass through UTC.

/** The calendar day, in this device's time zone, on which a moment falls. */
export const dayOf = (moment: Date | number | string): string => lightFormat(new Date(moment), "yyyy-MM-dd");

export const shiftDay = (day: string, days: number): string => dayOf(addDays(parseISO(day), days));

export const daysFrom = (first: string, second: string): number =>
  differenceInCalendarDays(parseISO(second), parseISO(first));

/** Of two days, or of two instants. */
export const later = (first: string, second: string): string => (first > second ? first : second);
export const earlier = (first: string, second: string): string => (first < second ? first : second);
