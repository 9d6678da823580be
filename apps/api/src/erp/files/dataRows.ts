import { fold, IMPORT_COLUMNS, type ImportKind } from "@fieldvisit/shared";
import { SPREADSHEET_ERROR } from "../cells/cell";
import type { Findings } from "../findings";
import { best, type Header } from "./header";
import { type Cell, isFilled, type Sheet, type SheetRow, textOf } from "./sheet";

const TOTAL =
  /^\W*((grand|gran|overall|sub)[ -]?)?(total(s|es|e)?|sum(a|me)?|soma|gesamt(ergebnis|summe)?|result)( ?(general|geral))?([\s:*]+(\(?\d.*)?)?$/;
const FOOTER = /^\W*(end of |page \d|(report )?(generated|printed|exported)\b|\d+ (rows?|records?|items?)\b)/;
const RULE = /^[-=_*`~+ ]{3,}$/;
const FIGURE = /^(\p{Lu}{1,3}\W)?\P{L}*(\W\p{Lu}{3})?$/u;

/** Reports repeat their header on each page, and close with rules, totals and a line about themselves. */
function isFurniture({ cells }: SheetRow, header: Header, kind: ImportKind): boolean {
  const start = cells.findIndex(isFilled);
  const first = textOf(cells[start]);
  const others = (): string[] =>
    cells
      .slice(start + 1)
      .map(textOf)
      .filter(Boolean);
  if (first === header.labels[start]) return header.labels.every((label, at) => label === textOf(cells[at]));
  if (RULE.test(first)) return others().every((text) => RULE.test(text));
  const words = fold(first);
  if (FOOTER.test(words)) return others().length === 0;
  if (!TOTAL.test(words)) return false;
  // A product can be called Total and a territory Soma, so a row that has all that a record needs is one.
  const isRecord = IMPORT_COLUMNS[kind].required.every((column) => {
    const text = textOf(cells[header.positions.get(column)?.[0] ?? -1]);
    return column === "name" ? /\p{L}/u.test(text) : text !== "";
  });
  return !isRecord && others().every((text) => FIGURE.test(text));
}

/** A formula of the user's own, filled down past the data, fails in rows that are otherwise empty or totals. */
function withoutUnreadErrors(rows: SheetRow[], header: Header): SheetRow[] {
  const read = new Set([...header.positions.values()].flat());
  const isUnreadError = (cell: Cell, at: number): boolean => !read.has(at) && SPREADSHEET_ERROR.test(textOf(cell));
  return rows.flatMap((row) => {
    if (!row.cells.some(isUnreadError)) return row;
    const cells = row.cells.map((cell, at) => (isUnreadError(cell, at) ? null : cell));
    return cells.some(isFilled) ? { ...row, cells } : [];
  });
}

function usualWidth(rows: SheetRow[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return best([...counts], ([, count]) => count)?.[0] ?? 0;
}

/** The rows below the header that hold data. */
export function dataRows(sheet: Sheet, header: Header, kind: ImportKind, findings: Findings): SheetRow[] {
  const below = withoutUnreadErrors(
    sheet.rows.filter((row) => row.number > header.row),
    header,
  );
  const width = Math.max(header.labels.length, usualWidth(below));
  // A separator inside an unquoted cell moves every later value into the wrong column.
  const isShifted = ({ cells }: SheetRow): boolean =>
    sheet.name === null && (cells.length > width || cells.slice(header.labels.length).some(isFilled));
  return below.filter((row) => {
    if (isFurniture(row, header, kind)) {
      findings.ignore(row.number);
      return false;
    }
    if (!isShifted(row)) return true;
    const counts = `This row has ${row.cells.length} cells, and the header has ${header.labels.length}`;
    findings.add(row.number, "", `${counts}. Put quotation marks around a cell that contains the separator`);
    return false;
  });
}
