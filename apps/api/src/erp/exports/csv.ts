import Papa from "papaparse";
import { EVALUATED_TEXT } from "../cells/cell";

// Without it Excel reads UTF-8 as the system's code page.
const BOM = "\uFEFF";

export const csvRows = (rows: unknown[][]): string =>
  `${Papa.unparse(rows, { escapeFormulae: EVALUATED_TEXT, quotes: (cell) => /[;\t]/.test(String(cell)) })}\r\n`;

export const csvHeader = (columns: string[]): string => BOM + csvRows([columns]);
