import { strToU8, zipSync } from "fflate";

type TestCell = string | number | boolean | Date | null | { formula: string; value: number | string } | Padded;
/** A number that the format 00000 shows with leading zeros. */
type Padded = { padded: number };

const DAY_MS = 86_400_000;
const SERIAL_OF_1970 = 25_569;
const RELATION = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function cellXml(cell: TestCell, address: string) {
  if (cell === null) return "";
  if (cell instanceof Date) return `<c r="${address}" s="1"><v>${cell.getTime() / DAY_MS + SERIAL_OF_1970}</v></c>`;
  if (typeof cell === "object") {
    if ("padded" in cell) return `<c r="${address}" s="2"><v>${cell.padded}</v></c>`;
    const type = typeof cell.value === "string" ? ' t="e"' : "";
    return `<c r="${address}"${type}><f>${cell.formula}</f><v>${cell.value}</v></c>`;
  }
  if (typeof cell === "string") return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${address}" t="${typeof cell === "boolean" ? "b" : "n"}"><v>${Number(cell)}</v></c>`;
}

const rowXml = (cells: TestCell[], index: number) =>
  `<row r="${index + 1}">${cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (index + 1))).join("")}</row>`;

/** An XLSX file with these sheets, each given as rows or as the XML of its rows. */
export function workbook(sheets: Record<string, TestCell[][] | string>) {
  const names = Object.keys(sheets);
  const parts: Record<string, string> = {
    "xl/workbook.xml": `<workbook xmlns:r="${RELATION}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`).join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${names.map((_, at) => `<Relationship Id="s${at}" Type="${RELATION}/worksheet" Target="worksheets/sheet${at}.xml"/>`).join("")}</Relationships>`,
    "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs><cellXfs count="3"><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, at) => {
    const xml = typeof rows === "string" ? rows : rows.map(rowXml).join("");
    parts[`xl/worksheets/sheet${at}.xml`] = `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  });
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))));
}
