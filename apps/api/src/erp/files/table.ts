import {
  IMPORT_COLUMN_TITLES,
  IMPORT_COLUMNS,
  type ImportColumn,
  type ImportQuery,
  type ImportReply,
} from "@fieldvisit/shared";
import { type Findings, quoted, UnreadableFile } from "../findings";
import { readCsv } from "./csv";
import { dataRows } from "./dataRows";
import { best, findHeader, type Header, headerScore } from "./header";
import type { Sheet, SheetRow } from "./sheet";
import { isWorkbook, readWorkbook } from "./workbook";

export type Layout = Pick<ImportReply, "sheets" | "sheet" | "headers" | "columns">;

export interface Table {
  layout: Layout;
  positions: Map<ImportColumn, number>;
  /** Null when the sheet or its columns must be settled first; the findings say how. */
  rows: SheetRow[] | null;
}

interface Candidate extends Sheet {
  header: Header;
}

const EMPTY_FILE = "The file is empty. Export it again";

const namesOf = (sheets: Sheet[]): string[] => sheets.flatMap((sheet) => sheet.name ?? []);

function chooseSheet(sheets: Sheet[], query: ImportQuery, findings: Findings): Candidate {
  const allowed = sheets.filter(({ name }) => name === null || name === (query.sheet ?? name));
  if (allowed.length === 0) {
    throw new UnreadableFile(`The workbook has no such sheet. It has ${namesOf(sheets).map(quoted).join(", ")}`);
  }
  const candidates = allowed.flatMap((sheet) => {
    const header = findHeader(sheet.rows, query);
    return header ? [{ ...sheet, header }] : [];
  });
  const fitting = candidates.filter(
    ({ header, rows }) =>
      rows.at(-1)?.number !== header.row &&
      IMPORT_COLUMNS[query.kind].required.every((column) => header.positions.has(column)),
  );
  const chosen = fitting[0] ?? best(candidates, ({ header }) => headerScore(header));
  if (!chosen) throw new UnreadableFile(EMPTY_FILE);
  if (fitting.length > 1) {
    const names = namesOf(fitting).map(quoted).join(", ");
    findings.add(chosen.header.row, "", `Several sheets have these columns: ${names}. Choose the sheet`, "sheet");
  }
  return chosen;
}

function matchColumns(header: Header, { kind, columns = {} }: ImportQuery, findings: Findings): Table["positions"] {
  const { required, optional } = IMPORT_COLUMNS[kind];
  const positions: Table["positions"] = new Map();
  for (const column of [...required, ...optional]) {
    const [position, rival] = header.positions.get(column) ?? [];
    const label = quoted(columns[column] || (header.labels[position ?? -1] ?? IMPORT_COLUMN_TITLES[column]));
    if (rival !== undefined) {
      findings.add(header.row, column, `More than one column is headed ${label}. Rename or remove one`);
    } else if (position !== undefined) {
      positions.set(column, position);
    } else if (columns[column] || required.some((name) => name === column)) {
      findings.add(header.row, column, `The file has no column headed ${label}. Add it, or match another column to it`);
    }
  }
  return positions;
}

/** Finds the table in a CSV or XLSX file: its sheet, its header, our columns and the rows of data. */
export async function readTable(bytes: Buffer, query: ImportQuery, findings: Findings): Promise<Table> {
  if (bytes.length === 0) throw new UnreadableFile(EMPTY_FILE);
  const sheets = isWorkbook(bytes) ? await readWorkbook(bytes) : [readCsv(bytes, query)];
  const { header, ...sheet } = chooseSheet(sheets, query, findings);
  const positions = matchColumns(header, query, findings);
  const layout = {
    sheets: namesOf(sheets),
    sheet: sheet.name,
    headers: [...new Set(header.labels.filter(Boolean))],
    columns: Object.fromEntries([...positions].map(([column, position]) => [column, header.labels[position] ?? ""])),
  };
  return { layout, positions, rows: findings.any ? null : dataRows(sheet, header, query.kind, findings) };
}
