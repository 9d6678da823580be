import type { ImportQuery } from "@fieldvisit/shared";
import { quoted } from "../findings";
import { type CellReader, type Content, Unreadable } from "./cell";

type Mark = NonNullable<ImportQuery["decimalMark"]>;
type Readings = Record<Mark, number | undefined>;

const MAX_LENGTH = 50;
const CURRENCY = new RegExp(
  `[A-Z]{0,2}\\p{Sc}|(?<![A-Z])(${Intl.supportedValuesOf("currency").join("|")})(?![A-Z])`,
  "u",
);
const SIGNED = /^(?:\((?<bracketed>.+)\)|-(?<before>.+)|(?<after>.+)-|\+?(?<positive>.+))$/;

// Groups of three, or India's groups of two before the last three.
const numberPattern = (group: string, mark: string): RegExp =>
  new RegExp(
    `^(?=[${mark}]?\\d)(\\d*|[1-9]\\d{0,2}(?:[${group} '’]\\d{3})+|[1-9]\\d?(?:,\\d\\d)+[${group}]\\d{3})(?:[${mark}](\\d+))?(e[+-]?\\d+)?$`,
    "i",
  );
const PATTERNS: Record<Mark, RegExp> = { point: numberPattern(",", "."), comma: numberPattern(".", ",") };

/** The number that a cell holds if its decimal mark is a point, and if it is a comma. */
function readingsOf(content: Content): Readings {
  if (typeof content === "number") return { point: content, comma: content };
  const text = typeof content === "string" && content.length <= MAX_LENGTH ? content : "";
  const bare = text.normalize("NFKC").replace(/[−–]/, "-").replace(CURRENCY, "").trim();
  const { bracketed, before, after, positive } = SIGNED.exec(bare)?.groups ?? {};
  const digits = (bracketed ?? before ?? after ?? positive ?? "").trim();
  const read = (mark: Mark): number | undefined => {
    const [match, whole = "", fraction = "0", exponent = ""] = PATTERNS[mark].exec(digits) ?? [];
    if (match === undefined) return undefined;
    const size = Number(`${whole.replace(/\D/g, "")}.${fraction}${exponent}`);
    return positive === undefined ? 0 - size : size;
  };
  return { point: read("point"), comma: read("comma") };
}

/** The mark that every cell with only one reading agrees on. */
function markShownBy(contents: Content[], counts: (value: number | undefined) => boolean): Mark | undefined {
  const shown = new Set<Mark>();
  for (const { point, comma } of contents.map(readingsOf)) {
    if (counts(point) !== counts(comma)) shown.add(counts(point) ? "point" : "comma");
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

const notANumber = (content: Content): Unreadable => new Unreadable(`${quoted(String(content))} is not a number`);

interface NumberColumn {
  contents: Content[];
  /** The cells of all the file's number columns. */
  neighbours: Content[];
  whole: boolean;
  chosen: Mark | undefined;
}

/** Reads 1.234 by what its column shows, then by the file's other numbers, then by which reading can be a count. */
export function numberReader({ contents, neighbours, whole, chosen }: NumberColumn): CellReader {
  const exists = (value: number | undefined): boolean => value !== undefined;
  const mark =
    chosen ??
    markShownBy(contents, exists) ??
    markShownBy(neighbours, exists) ??
    (whole ? markShownBy(contents, Number.isInteger) : undefined);
  return (content) => {
    const readings = readingsOf(content);
    const { point, comma } = readings;
    const value = (mark && readings[mark]) ?? point ?? comma;
    if (value === undefined) return notANumber(content);
    if (chosen && readings[chosen] === undefined) {
      return new Unreadable(`${quoted(String(content))} is not a number with a decimal ${chosen}`);
    }
    if (mark || point === undefined || comma === undefined || point === comma) return value;
    const doubt = `${quoted(String(content))} is ambiguous: it could be ${point} or ${comma}`;
    return new Unreadable(`${doubt}. Choose the decimal mark`, "decimalMark");
  };
}

/** No coordinate reaches a thousand, so a point or a comma in one is always its decimal mark. */
export const readCoordinate: CellReader = (content) => {
  const { point } = readingsOf(typeof content === "string" ? content.replace(",", ".").replace(/°$/, "") : content);
  return point ?? new Unreadable(`${quoted(String(content))} is not in decimal degrees, such as -74.0836`);
};
