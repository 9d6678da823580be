import { setImmediate } from "node:timers/promises";
import { Unzip, UnzipInflate } from "fflate";
import readWorkbookFile from "read-excel-file/node";
import { UnreadableFile } from "../findings";
import { addRow, type Cell, type Sheet, type SheetRow } from "./sheet";

const MAX_INFLATED_BYTES = 200 * 1024 * 1024;
const MAX_CELLS = 20_000_000;
const SLICE_BYTES = 16 * 1024;
const CELL_ADDRESS = /\sr=["']([A-Z]*)(\d+)["']/g;
const LONGEST_ADDRESS = 32;

const ZIP_SIGNATURE = "504b0304";
const OLD_OFFICE_SIGNATURE = "d0cf11e0";
const signatureOf = (bytes: Buffer): string => bytes.toString("hex", 0, 4);

export const isWorkbook = (bytes: Buffer): boolean =>
  [ZIP_SIGNATURE, OLD_OFFICE_SIGNATURE].includes(signatureOf(bytes));

function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters) number = number * 26 + letter.charCodeAt(0) - 64;
  return number;
}

/** The reader inflates everything, and fills each sheet's rectangle out to its furthest cell, so both are measured first. */
async function checkSize(bytes: Buffer): Promise<void> {
  let inflated = 0;
  let failure: Error | null = null;
  const extents: { rows: number; columns: number }[] = [];
  const archive = new Unzip((entry) => {
    const extent = { rows: 0, columns: 1 };
    let tail = "";
    if (entry.name.includes("worksheets/")) extents.push(extent);
    entry.ondata = (error, data): void => {
      failure ??= error;
      if (error) return;
      inflated += data.length;
      const xml = tail + Buffer.from(data).toString("latin1");
      for (const [, letters = "", row] of xml.matchAll(CELL_ADDRESS)) {
        extent.rows = Math.max(extent.rows, Number(row));
        extent.columns = Math.max(extent.columns, columnNumber(letters));
      }
      tail = xml.slice(-LONGEST_ADDRESS);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    archive.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    if (failure) throw failure;
    if (inflated > MAX_INFLATED_BYTES) {
      throw new UnreadableFile("The workbook unpacks to more than 200 MB. Split it, or save the sheet as CSV");
    }
    await setImmediate();
  }
  if (extents.reduce((sum, { rows, columns }) => sum + rows * columns, 0) > MAX_CELLS) {
    throw new UnreadableFile("The workbook spans more than 20 million cells. Delete the cells far outside the table");
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  if (signatureOf(bytes) === OLD_OFFICE_SIGNATURE) {
    throw new UnreadableFile(
      "This is an old .xls workbook, or one with a password. Save it as XLSX or CSV, without one",
    );
  }
  try {
    await checkSize(bytes);
    return (await readWorkbookFile(bytes)).map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      // The library's types name the Date constructor where its values are dates.
      data.forEach((cells, index) => addRow(rows, { number: index + 1, cells: cells as Cell[] }));
      return { name: sheet, rows };
    });
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile("This file is damaged, or is not an XLSX workbook. Save it again as XLSX or CSV");
  }
}
