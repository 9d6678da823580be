import { fold, type ImportQuery } from "@fieldvisit/shared";
import { quoted } from "../findings";
import { type CellReader, type Content, Unreadable } from "./cell";

type Order = NonNullable<ImportQuery["dateOrder"]>;
type Readings = Record<Order, string | undefined>;

const MAX_LENGTH = 60;
const ORDER_NAMES: Record<Order, string> = { dmy: "day first", mdy: "month first" };
const NO_DATE: Readings = { dmy: undefined, mdy: undefined };

const MONTHS = new Map(
  ["en", "es", "pt", "fr", "de", "it", "nl"].flatMap((language) =>
    (["long", "short"] as const).flatMap((month) => {
      const names = new Intl.DateTimeFormat(language, { month, timeZone: "UTC" });
      return Array.from({ length: 12 }, (_, index) => {
        return [fold(names.format(Date.UTC(2000, index))).replace(".", ""), String(index + 1)] as const;
      });
    }),
  ),
);

/** A date that exists. With no day it is the month's last, which is what an expiry of 03/2027 means. */
function isoDay(yearText = "", monthText = "", dayText?: string): string | undefined {
  if (!/^(\d\d){1,2}$/.test(yearText)) return undefined;
  const year = Number(yearText.padStart(4, "20"));
  const month = Number(monthText);
  const date = new Date(dayText ? Date.UTC(year, month - 1, Number(dayText)) : Date.UTC(year, month, 0));
  return date.getUTCFullYear() === year && date.getUTCMonth() === month - 1
    ? date.toISOString().slice(0, 10)
    : undefined;
}

const certain = (day: string | undefined): Readings => ({ dmy: day, mdy: day });

function partsOf(text: string): string[] {
  const date = fold(text.normalize("NFKC"))
    .replace(/(t|,? )\d{1,2}:\d\d.*$/, "")
    .replace(/(?<=\d)(st|nd|rd|th|er)\b|\b(de|del|of)\b/g, "");
  const compact = /^((?:19|20|99)\d\d)(\d\d)(?:(\d\d)(?:t?\d{6}z?)?)?$/.exec(date);
  return compact ? compact.slice(1).filter(Boolean) : (date.match(/\d+|[^\d\s/.,'-]+/g) ?? []);
}

/** The day that a cell names if days come before months, and if months come before days. */
function readingsOf(content: Content): Readings {
  if (content instanceof Date) return certain(content.toJSON()?.slice(0, 10));
  // As a number, 2027.10 has become 2027.1.
  if (typeof content === "number" && !Number.isInteger(content)) return NO_DATE;
  const text = String(content);
  const parts = text.length > MAX_LENGTH ? [] : partsOf(text);
  const month = parts.map((part) => MONTHS.get(part)).find(Boolean);
  const [first, second, third] = parts.filter((part) => !MONTHS.has(part));
  if (parts.length < 2 || parts.length > 3 || !first) return NO_DATE;
  const yearFirst = first.length === 4;
  if (month) {
    // Jan-27 is a month, but 27-Jan is a day with no year.
    if (!second)
      return parts.length === 2 && (yearFirst || parts[1] === first) ? certain(isoDay(first, month)) : NO_DATE;
    return certain(yearFirst ? isoDay(first, month, second) : isoDay(second, month, first));
  }
  if (yearFirst) return certain(isoDay(first, second, third));
  if (!third) return certain(isoDay(second, first));
  return { dmy: isoDay(third, second, first), mdy: isoDay(third, first, second) };
}

function notADate(text: string): Unreadable {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return new Unreadable(`${text} is a spreadsheet's serial number for a date. Format the column as dates`);
  }
  return new Unreadable(`${quoted(text)} is not a date. Write it like 2027-01-31`);
}

/** Reads 03/04/2027 by the order that the rest of its column shows. */
export function dateReader(contents: Content[], unit: "day" | "month", chosen: Order | undefined): CellReader {
  const known = new Map([...new Set(contents)].map((content) => [content, readingsOf(content)]));
  const shown = new Set<Order>();
  for (const { dmy, mdy } of known.values()) if (!dmy !== !mdy) shown.add(dmy ? "dmy" : "mdy");
  const order = chosen ?? (shown.size === 1 ? [...shown][0] : undefined);
  const inUnit = (day: string): string => (unit === "month" ? day.slice(0, 7) : day);

  return (content) => {
    const readings = known.get(content) ?? NO_DATE;
    const { dmy, mdy } = readings;
    const text = String(content);
    if (!dmy && !mdy) return notADate(text);
    if (!chosen && /^\d\d-\d\d-\d\d(?!\d)/.test(text)) {
      const doubt = `${quoted(text)} is ambiguous: its year could come first or last`;
      return new Unreadable(`${doubt}. Write the year in full or, if it is last, choose the date order`, "dateOrder");
    }
    if (order) {
      const day = readings[order];
      return day ? inUnit(day) : new Unreadable(`${quoted(text)} is not a date with the ${ORDER_NAMES[order]}`);
    }
    if (!dmy || !mdy) {
      const doubt = `${quoted(text)} has the ${ORDER_NAMES[dmy ? "dmy" : "mdy"]}, but this column mixes both orders`;
      return new Unreadable(`${doubt}. Write its dates one way`, "dateOrder");
    }
    if (inUnit(dmy) === inUnit(mdy)) return inUnit(dmy);
    return new Unreadable(
      `${quoted(text)} is ambiguous: it could be ${dmy} or ${mdy}. Choose the date order`,
      "dateOrder",
    );
  };
}
