import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { UnreadableFile } from "../findings";
import { best, findHeader, headerScore, type Matching, ROWS_SEARCHED_FOR_HEADER } from "./header";
import { addRow, type Sheet, type SheetRow } from "./sheet";

const SEPARATORS = [",", ";", "\t", "|"];
// Each byte order is named: iconv takes a plain "utf-16" as little-endian, whatever its mark says.
const ENCODINGS = ["utf-8", "utf-16-le", "utf-16-be", "cp1252"];
const OPENING_LENGTH = 256 * 1024;

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (!encoding) throw new UnreadableFile("This is not a CSV or XLSX file. Save it in one of those formats");
  return iconv.decode(bytes, encoding);
}

function openingRows(text: string, delimiter: string): SheetRow[] {
  const config = { delimiter, newline: "\n", preview: ROWS_SEARCHED_FOR_HEADER } as const;
  const { data } = Papa.parse<string[]>(text.slice(0, OPENING_LENGTH), config);
  return data.map((cells, index) => ({ number: index + 1, cells }));
}

/** The separator is the one that yields our header: titles and decimal commas mislead a count of commas. */
function dialectOf(text: string, matching: Matching): { delimiter: string; spaced: boolean } {
  const trials = SEPARATORS.map((delimiter) => {
    const rows = openingRows(text, delimiter);
    const header = findHeader(rows, matching);
    const labels = rows.find((row) => row.number === header?.row)?.cells.slice(1) ?? [];
    return { delimiter, score: headerScore(header), spaced: labels.every((label) => String(label).startsWith(" ")) };
  });
  return best(trials, (trial) => trial.score) ?? { delimiter: ",", spaced: false };
}

export function readCsv(bytes: Buffer, matching: Matching): Sheet {
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  const { delimiter, spaced } = dialectOf(text, matching);
  const rows: SheetRow[] = [];
  let number = 0;
  // A quotation mark opens a cell only straight after the separator.
  Papa.parse<string[]>(
    spaced ? text.replace(new RegExp(`[${delimiter}] "(?!"[^${delimiter}\n])`, "g"), `${delimiter}"`) : text,
    {
      delimiter,
      newline: "\n",
      fastMode: false,
      step: ({ data: cells, errors }) => {
        number += 1;
        if (errors.length > 0) {
          const fix = 'Close it, and write a quotation mark inside a quoted cell twice ("")';
          throw new UnreadableFile(`A quotation mark in this row runs on into the cells after it. ${fix}`, number);
        }
        addRow(rows, { number, cells });
      },
    },
  );
  return { name: null, rows };
}
