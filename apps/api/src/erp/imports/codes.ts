import { products } from "@fieldvisit/db";
import { field, type Product } from "@fieldvisit/shared";
import { sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isAnyOf } from "../../lib/sql";
import type { Store } from "../../store/store";
import { ROWS_PER_STATEMENT } from "../../store/tables";
import type { WorkingSet } from "../../store/workingSet";
import { tidy } from "../cells/cell";
import { quoted } from "../findings";
import { CellError } from "./importer";
import type { Line } from "./lines";

interface Coded {
  id: string;
  externalId: string | null;
}

const UUID_LENGTH = 36;

/** Loads the records that these codes name. One with no code of the ERP's goes by our id, as in an export. */
export async function loadByCode<Row extends Coded>(
  rows: WorkingSet<Row>,
  column: PgColumn,
  codes: string[],
): Promise<(code: string) => Row | undefined> {
  const distinct = [...new Set(codes)];
  for (let start = 0; start < distinct.length; start += ROWS_PER_STATEMENT) {
    const some = distinct.slice(start, start + ROWS_PER_STATEMENT);
    await rows.loadWhere(isAnyOf(column, some));
    await rows.load(some.map((code) => (code.length === UUID_LENGTH ? field.id.safeParse(code).data : null)));
  }
  return (code) => rows.group(code)[0] ?? rows.get(code.toLowerCase());
}

export async function loadProducts(store: Store, codes: string[]): Promise<(code: string) => Product | CellError> {
  const find = await loadByCode(store.products, products.externalId, codes);
  return (code) =>
    find(code) ??
    new CellError("product", `No product has the code ${quoted(code)}. Check it, or import products first`);
}

type CodedLine = Line<{ externalId: string }>;

/**
 * Refuses a line that names the same record as an earlier one. It also refuses a workbook's 123 when 00123 is on
 * record, which would otherwise become a second record.
 */
export async function identityCheck(
  store: Store,
  column: PgColumn,
  lines: CodedLine[],
): Promise<(line: CodedLine, known: { externalId: string | null } | undefined) => CellError | undefined> {
  const stripped = sql<string>`ltrim(${column}, '0')`;
  const numbers = lines.filter((line) => line.numericCode).map((line) => line.values.externalId);
  const padded = new Map<string, unknown>();
  if (numbers.length > 0) {
    const found = await store.tx
      .select({ stripped, code: column })
      .from(column.table)
      .where(sql`${column} like '0%' and ${isAnyOf(stripped, numbers)}`);
    for (const { stripped, code } of found) padded.set(stripped, code);
  }

  const firstRows = new Map<string, number>();
  return ({ row, values: { externalId }, numericCode }, known) => {
    const identity = known?.externalId ?? externalId;
    const first = firstRows.get(identity);
    if (first)
      return new CellError("externalId", `${quoted(externalId)} is already in row ${first}. Keep one of the two rows`);
    firstRows.set(identity, row);
    if (known || !numericCode || !padded.has(externalId)) return undefined;
    const cause = `The workbook holds the number ${externalId}, but the code on record is ${padded.get(externalId)}`;
    return new CellError("externalId", `${cause}. Format the column as text, with its leading zeros`);
  };
}

/** Those of the given values that differ from the record's. */
export function changesTo<Given extends object>(
  record: Record<keyof Given, unknown>,
  given: Given,
): Partial<Given> | undefined {
  const changed = Object.entries(given).filter(([name, value]) => {
    const stored = record[name as keyof Given];
    return stored !== value && !(typeof stored === "string" && tidy(stored) === value);
  });
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Given>) : undefined;
}

export const missingName = new CellError("name", "This cell is empty, and a new record needs a name");
