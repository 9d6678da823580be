import { fold, IMPORT_COLUMN_TITLES, type ImportColumn, importColumnsOf, type ImportQuery } from "@fieldvisit/shared";
import { type SheetRow, textOf } from "./sheet";

export const ROWS_SEARCHED_FOR_HEADER = 50;
const MAX_COLUMNS = 1000;

const OTHER_NAMES: Partial<Record<ImportColumn, string[]>> = { lng: ["long", "lon"] };

export type Matching = Pick<ImportQuery, "kind" | "columns">;

export interface Header {
  row: number;
  labels: string[];
  /** For each of our columns, the positions whose label fits it. One is a match; more are a doubt. */
  positions: Map<ImportColumn, number[]>;
}

const keyOf = (label: string): string => fold(label.normalize("NFKC")).replace(/[^\p{L}\p{N}]/gu, "");

const positionsOf = (labels: string[], wanted: string): number[] =>
  wanted ? labels.flatMap((label, position) => (label === wanted ? [position] : [])) : [];

function asHeader({ number, cells }: SheetRow, { kind, columns = {} }: Matching): Header {
  const labels = cells.slice(0, MAX_COLUMNS).map(textOf);
  const keys = labels.map(keyOf);
  const named = (name: string): number[] => positionsOf(keys, keyOf(name));
  const picked = (label: string): number[] => (labels.includes(label) ? positionsOf(labels, label) : named(label));
  const chosen = new Set(Object.values(columns).flatMap(picked));
  const positions: Header["positions"] = new Map();
  for (const column of importColumnsOf(kind)) {
    const choice = columns[column];
    const names = [column, IMPORT_COLUMN_TITLES[column], ...(OTHER_NAMES[column] ?? [])];
    const candidates =
      choice === undefined ? names.map((name) => named(name).filter((at) => !chosen.has(at))) : [picked(choice)];
    const found = candidates.find((candidate) => candidate.length > 0);
    if (found) positions.set(column, found);
  }
  return { row: number, labels, positions };
}

/** A title can hold one of our names by chance, but not two. Among rows with none, a header has the most words. */
export function headerScore(header: Header | undefined): number {
  if (!header) return -1;
  const matched = header.positions.size;
  return (matched > 1 ? matched * MAX_COLUMNS : 0) + header.labels.filter((label) => /\p{L}/u.test(label)).length;
}

/** The first of the items that score highest. */
export const best = <T>(items: T[], score: (item: T) => number): T | undefined =>
  items.toSorted((first, second) => score(second) - score(first))[0];

export const findHeader = (rows: SheetRow[], matching: Matching): Header | undefined =>
  best(
    rows.slice(0, ROWS_SEARCHED_FOR_HEADER).map((row) => asHeader(row, matching)),
    headerScore,
  );
