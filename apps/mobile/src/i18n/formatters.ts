import type { Point } from "@fieldvisit/shared";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { parseISO } from "date-fns/parseISO";
import type { format as patterns } from "./en";
import { i18n } from "./instance";

/** An ISO time, epoch milliseconds, a Date, or a calendar day as YYYY-MM-DD. */
type Moment = string | number | Date;

const MINUTE_MS = 60_000;

// parseISO reads YYYY-MM-DD as local midnight; `new Date` would read it as UTC, which is yesterday in the Americas.
const toDate = (moment: Moment): Date => (typeof moment === "string" ? parseISO(moment) : new Date(moment));

/** "6 Jan" (short), "6 Jan 2027" (medium), "Wed 6 Jan" (weekday) or "Wednesday 6 January" (long). */
export function formatDay(day: Moment, style: keyof typeof patterns.day = "medium"): string {
  return format(toDate(day), i18n.t(`format.day.${style}`));
}

/** "14:05" */
export function formatTime(moment: Moment): string {
  return format(toDate(moment), i18n.t("format.time"));
}

/** "6 Jan 2027, 14:05" */
export function formatDateTime(moment: Moment): string {
  return format(toDate(moment), i18n.t("format.dateTime"));
}

/** "just now" or "20 minutes ago" */
export function formatAgo(moment: Moment, now: Moment): string {
  const [then, current] = [toDate(moment), toDate(now)];
  if (current.getTime() - then.getTime() < MINUTE_MS) return i18n.t("format.justNow");
  return formatDistanceStrict(then, current, { addSuffix: true, roundingMethod: "floor" });
}

/** "12 min" or "1 h 5 min" */
export function formatDuration(milliseconds: number): string {
  const total = Math.round(milliseconds / MINUTE_MS);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return hours > 0 ? i18n.t("format.hoursMinutes", { hours, minutes }) : i18n.t("format.minutes", { minutes });
}

// Building a NumberFormat costs far more than using one, and lists format a number per row.
const numberFormats = new Map<string, Intl.NumberFormat>();

function numberFormat(style: "decimal" | "percent", maximumFractionDigits: number): Intl.NumberFormat {
  const key = `${i18n.language} ${style} ${maximumFractionDigits}`;
  const formatter = numberFormats.get(key) ?? new Intl.NumberFormat(i18n.language, { style, maximumFractionDigits });
  numberFormats.set(key, formatter);
  return formatter;
}

/** "12,400" */
export function formatNumber(value: number, decimals = 0): string {
  return numberFormat("decimal", decimals).format(value);
}

/** 0.5 as "50%" */
export function formatPercent(ratio: number): string {
  return numberFormat("percent", 0).format(ratio);
}

/** "240 m" or "1.2 km" */
export function formatDistance(metres: number): string {
  return Math.round(metres) < 1000
    ? i18n.t("format.metres", { value: formatNumber(metres) })
    : i18n.t("format.kilometres", { value: formatNumber(metres / 1000, 1) });
}

/** "1 Jan – 31 Jan 2027", "1 Dec 2026 – 31 Jan 2027", or one day alone. */
export function formatPeriod(from: string, to: string): string {
  if (from === to) return formatDay(from);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return i18n.t("format.period", { from: formatDay(from, sameYear ? "short" : "medium"), to: formatDay(to) });
}

/** "4.65330, -74.08360", which is to about a metre. */
export const formatPoint = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
