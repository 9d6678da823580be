import { setImmediate } from "node:timers/promises";
import type { ImportColumn, ImportQuery } from "@fieldvisit/shared";
import type * as z from "zod";
import { type CellReader, type Content, contentOf, Unreadable } from "../cells/cell";
import { dateReader } from "../cells/dates";
import { numberReader, readCoordinate } from "../cells/numbers";
import { codeReader, readPhone, readText, readYesOrNo } from "../cells/text";
import type { SheetRow } from "../files/sheet";
import type { Table } from "../files/table";
import type { Findings, Values } from "../findings";

const ROWS_BETWEEN_PAUSES = 10_000;
const PLAIN_READERS = {
  text: readText,
  phone: readPhone,
  yesOrNo: readYesOrNo,
  coordinate: readCoordinate,
};

interface Column<Value> {
  type: keyof typeof PLAIN_READERS | "code" | "count" | "money" | "day" | "month";
  /** The rule that the same field has in an op. */
  schema: z.ZodType<Value | null | undefined>;
}

/** How to read each column. One whose value is optional in `V` is marked as such, and may be blank. */
export type Columns<V> = {
  [Name in keyof V]-?: Column<V[Name]> & (undefined extends V[Name] ? { optional: true } : { optional?: false });
};

/** A row whose every cell was understood. Blank cells are left out of its values. */
export interface Line<V> {
  row: number;
  values: V;
  /** A workbook held its code as a number, which may have lost leading zeros. */
  numericCode: boolean;
}

type AnyColumn = Column<Values[string]> & { optional?: boolean };
type Contents = (Content | Unreadable | undefined)[];

const readable = (contents: Contents): Content[] =>
  contents.filter((content): content is Content => content !== undefined && !(content instanceof Unreadable));

function readerFor({ type }: AnyColumn, own: Contents, numbers: Content[], query: ImportQuery): CellReader {
  if (type === "code") return codeReader(readable(own));
  if (type === "day" || type === "month") return dateReader(readable(own), type, query.dateOrder);
  if (type !== "count" && type !== "money") return PLAIN_READERS[type];
  const whole = type === "count";
  return numberReader({ contents: readable(own), neighbours: numbers, whole, chosen: query.decimalMark });
}

function valueOf(
  content: Contents[number],
  read: CellReader,
  column: AnyColumn,
): Values[string] | Unreadable | undefined {
  if (content === undefined) return column.optional ? undefined : new Unreadable("This cell is empty. Fill it in");
  const value = content instanceof Unreadable ? content : read(content);
  if (value instanceof Unreadable) return value;
  const checked = column.schema.safeParse(value);
  if (!checked.success) return new Unreadable(checked.error.issues[0]?.message ?? "Check this cell");
  return checked.data === "" ? undefined : (checked.data ?? undefined);
}

/** Turns cells into values a column at a time, since a column can settle what one cell leaves open. */
export async function readLines<V>(
  rows: SheetRow[],
  positions: Table["positions"],
  columns: Columns<V>,
  query: ImportQuery,
  findings: Findings,
): Promise<Line<V>[]> {
  const present = Object.entries(columns as Record<string, AnyColumn>).flatMap(([name, column]) => {
    const position = positions.get(name as ImportColumn);
    return position === undefined
      ? []
      : [{ name, column, contents: rows.map(({ cells }) => contentOf(cells[position])) }];
  });
  const numbers = present.flatMap(({ column, contents }) =>
    ["count", "money"].includes(column.type) ? readable(contents) : [],
  );
  const readers = present.map((found) => ({ ...found, read: readerFor(found.column, found.contents, numbers, query) }));
  const codes = present.find(({ name }) => name === "externalId")?.contents;

  const lines: Line<V>[] = [];
  for (const [index, { number: row }] of rows.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
    const values: Values = {};
    for (const { name, column, contents, read } of readers) {
      const value = valueOf(contents[index], read, column);
      if (value instanceof Unreadable) findings.add(row, name, value.message, value.question);
      else if (value !== undefined) values[name] = value;
    }
    if (findings.isInvalid(row)) findings.leaveOut(row, values);
    else lines.push({ row, values: values as V, numericCode: typeof codes?.[index] === "number" });
  }
  return lines;
}
