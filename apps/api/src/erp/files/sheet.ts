import { getHeapStatistics } from "node:v8";
import { UnreadableFile } from "../findings";

const HEAP_PER_50_000_ROWS = 125_000_000;
/** Fewer on a small server, where running out of memory would end the process. */
const MAX_ROWS = 50_000 * Math.min(10, Math.floor(getHeapStatistics().heap_size_limit / HEAP_PER_50_000_ROWS) || 1);

/** A CSV file has only text. A workbook also has numbers, dates and truth values. */
export type Cell = string | number | boolean | Date | null | undefined;

export interface SheetRow {
  /** As a spreadsheet shows it: empty rows count, and a cell with line breaks stays in one row. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: SheetRow[];
}

export const textOf = (cell: Cell): string => String(cell ?? "").trim();
export const isFilled = (cell: Cell): boolean => textOf(cell) !== "";

export function addRow(rows: SheetRow[], row: SheetRow): void {
  if (!row.cells.some(isFilled)) return;
  // One more than the limit, for the header.
  if (rows.length > MAX_ROWS) {
    throw new UnreadableFile(`The file has more than ${MAX_ROWS.toLocaleString("en")} rows. Split it`, row.number);
  }
  rows.push(row);
}
