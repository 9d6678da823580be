import { setImmediate } from "node:timers/promises";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import readWorkbookFile from "read-excel-file/node";
import { UnreadableFile } from "../findings";
import { addRow, type Cell, type Sheet, type SheetRow } from "./sheet";
import { withShownText } from "./shownText";

const MAX_INFLATED_BYTES = 200 * 1024 * 1024;
const MAX_CELLS = 20_000_000;
const SLICE_BYTES = 16 * 1024;
const CELL_ADDRESS = /\sr=["']([A-Z]*)(\d+)["']/g;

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

/** The workbook's XML files. Latin-1 keeps every byte as it is, and the markup is ASCII. */
async function unpack(bytes: Buffer): Promise<Map<string, string>> {
  const parts = new Map<string, string>();
  let inflated = 0;
  let failure: Error | null = null;
  const archive = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    entry.ondata = (error, data): void => {
      failure ??= error;
      if (error) return;
      inflated += data.length;
      parts.set(entry.name, (parts.get(entry.name) ?? "") + Buffer.from(data).toString("latin1"));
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
  return parts;
}

/** The reader fills a sheet's rectangle out to its furthest cell. */
function cellsSpanned(sheet: string): number {
  let [rows, columns] = [0, 1];
  for (const [, letters = "", row] of sheet.matchAll(CELL_ADDRESS)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

/** The same workbook, once it is known to be of a safe size, with its cells as the reader must find them. */
async function prepare(bytes: Buffer): Promise<Buffer> {
  const parts = await unpack(bytes);
  const sheets = [...parts].filter(([path]) => path.includes("worksheets/"));
  if (sheets.reduce((sum, [, xml]) => sum + cellsSpanned(xml), 0) > MAX_CELLS) {
    throw new UnreadableFile("The workbook spans more than 20 million cells. Delete the cells far outside the table");
  }
  for (const [path, xml] of sheets) parts.set(path, withShownText(xml, parts.get("xl/styles.xml") ?? ""));
  const files = Object.fromEntries([...parts].map(([path, xml]) => [path, Buffer.from(xml, "latin1")]));
  return Buffer.from(zipSync(files, { level: 0 }).buffer);
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  if (signatureOf(bytes) === OLD_OFFICE_SIGNATURE) {
    throw new UnreadableFile(
      "This is an old .xls workbook, or one with a password. Save it as XLSX or CSV, without one",
    );
  }
  try {
    return (await readWorkbookFile(await prepare(bytes))).map(({ sheet, data }) => {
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
