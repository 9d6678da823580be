import { importQuery } from "@fieldvisit/shared";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { readTable } from "../../src/erp/files/table";
import { Findings } from "../../src/erp/findings";
import { allocationColumns, physicianColumns } from "../../src/erp/imports/columns";
import { type Columns, readLines } from "../../src/erp/imports/lines";
import { workbook } from "./workbook";

async function read(file: string | Buffer, options: Record<string, string> = {}) {
  const query = importQuery.parse({ kind: "physicians", ...options });
  const findings = new Findings();
  const { rows, positions, layout } = await readTable(Buffer.from(file), query, findings);
  const columns = (query.kind === "physicians" ? physicianColumns : allocationColumns) as Columns<object>;
  const lines = await readLines(rows ?? [], positions, columns, query, findings);
  return {
    ...layout,
    ...findings.summary(),
    values: lines.map((line) => line.values),
    rows: lines.map((line) => line.row),
  };
}

const CLEAN = 'externalId,name,city,lat,lng\n007,"Peña, José",Bogotá,4.653,-74.08\n008,Zoë O’Neil €,,,\n';
const VALUES = [
  { externalId: "007", name: "Peña, José", city: "Bogotá", lat: 4.653, lng: -74.08 },
  { externalId: "008", name: "Zoë O’Neil €" },
];
const SEMICOLONS = "externalId;name;city;lat;lng\n007;Peña, José;Bogotá;4,653;-74,08\n008;Zoë O’Neil €;;;\n";

describe("a CSV file", () => {
  it.each(
    Object.entries({
      "as UTF-8": CLEAN,
      "with a byte-order mark": `\uFEFF${CLEAN}`,
      "as Windows-1252": iconv.encode(CLEAN, "windows-1252"),
      "as UTF-16 with tabs": iconv.encode(SEMICOLONS.replaceAll(";", "\t"), "utf-16le", { addBOM: true }),
      "as big-endian UTF-16 with no mark": iconv.encode(CLEAN, "utf-16be"),
      "as big-endian UTF-16": iconv.encode(CLEAN, "utf-16be", { addBOM: true }),
      "with decomposed accents": CLEAN.normalize("NFD"),
      "with invisible characters": CLEAN.replace(" José", "\u00a0José").replace("007", "007\u200b"),
      "with mixed line ends": CLEAN.replace("\n", "\r\n").replace("08\n", "08\r"),
      "with semicolons and decimal commas": SEMICOLONS,
      "under a separator hint and a title": `sep=;\nPhysicians, by name, city, and code\n\nName;All\n${SEMICOLONS}`,
      "with a space after each comma":
        'externalId, name, city, lat, lng\n007, "Peña, José", Bogotá, 4.653, -74.08\n008, Zoë O’Neil €, "", ,',
      "with a separator closing each row": CLEAN.replaceAll("\n", ",\n"),
      "with headers spelled otherwise": CLEAN.replace(/.*/, "EXTERNAL_ID , Náme*,City:,Latitude,Longitude"),
      "with the headers that the app shows": CLEAN.replace(/.*/, "ERP code,Name,City,Latitude,Longitude"),
      "with empty rows, a repeated header, a total and a footer": `${CLEAN},,,,\n \nexternalId,name,city,lat,lng\n-----\nTotal,,,4.653,-74.08\nGenerated on 6 January`,
    }),
  )("reads the same %s", async (_, file) => {
    expect(await read(file)).toMatchObject({ values: VALUES, errors: [] });
  });

  it("numbers rows as a spreadsheet does", async () => {
    const reply = await read('Title\n\nexternalId,name,address\n1,Ana,"Two\nlines"\n\n2,X,\nTotal: 2\n');
    expect(reply).toMatchObject({ rows: [4], errors: [{ row: 6, column: "name" }], ignoredRows: [7] });
  });

  it("keeps a record that is only called Total", async () => {
    expect((await read("name,externalId\nTotal,12\nTotal,\n")).values).toEqual([{ name: "Total", externalId: "12" }]);
  });

  it("refuses a row that an unquoted separator has shifted", async () => {
    const reply = await read("externalId,name,specialty,city\n1,Ruiz, Ana,Cardiology,\n2,Bo Li,Oncology,\n3,Cy Ng,,\n");
    expect(reply).toMatchObject({ rows: [3, 4], errors: [{ row: 2, message: expect.stringContaining("5 cells") }] });
  });

  it("offers its headers when ours are missing, and reads it once they are matched", async () => {
    const file = "Médicos, enero\nCódigo;Nombre;name;city\n1;Ana Ruiz;ignored;Cali\n";
    const unmatched = await read(file.replace(";name;city", ";Alias;Ciudad"));
    expect(unmatched.headers).toEqual(["Código", "Nombre", "Alias", "Ciudad"]);
    expect(unmatched.errors.map(({ row, column }) => [row, column])).toEqual([
      [2, "externalId"],
      [2, "name"],
    ]);
    expect(unmatched.errors[0]?.message).toContain('"ERP code"');

    const matched = await read(file, { columns: JSON.stringify({ externalId: "codigo", name: "Nombre", city: "" }) });
    expect(matched.values).toEqual([{ externalId: "1", name: "Ana Ruiz" }]);
    expect(matched.columns).toEqual({ externalId: "Código", name: "Nombre" });
  });

  it("does not choose between two columns with one header", async () => {
    expect((await read("externalId,name,Name\n1,Ana,Bo\n")).errors).toMatchObject([{ row: 1, column: "name" }]);
  });

  it("lists the first thousand errors and counts the rest", async () => {
    const reply = await read(`externalId,name\n${"1,X\n".repeat(2500)}`);
    expect([reply.errors.length, reply.errors.at(-1)?.row, reply.errorCount]).toEqual([1000, 1001, 2500]);
  });
});

describe("a workbook", () => {
  const header = ["externalId", "repEmail", "product", "lot", "expiry", "qty"];
  const line = [1001, "ana@example.com", 55, "A1", new Date("2027-03-04T18:00Z"), { formula: "2*6", value: 12 }];
  const values = {
    externalId: "1001",
    repEmail: "ana@example.com",
    product: "55",
    lot: "A1",
    expiry: "2027-03-04",
    qty: 12,
  };

  it("gives dates, numeric codes and formulas' values from the sheet that has the table", async () => {
    const file = workbook({ Notes: [["Read me"]], Empty: [], Lines: [[], ["January"], header, [], line] });
    expect(await read(file, { kind: "allocations" })).toMatchObject({ sheet: "Lines", rows: [5], values: [values] });
  });

  it.each(["#N/A", "#REF!", "#SPILL!"])(
    "names the cell that shows %s, in a column that may be blank",
    async (value) => {
      const failed = { formula: "VLOOKUP(A2,X:Y,2)", value };
      const file = workbook({
        A: [
          ["externalId", "name", "city", "Unused"],
          [1, "Ana Ruiz", failed],
          [2, "Bo Li", "Cali", failed],
          [null, null, null, failed],
          ["Total", null, null, failed],
        ],
      });
      const errors = [{ row: 2, column: "city", message: expect.stringContaining(value) }];
      expect(await read(file)).toMatchObject({ rows: [3], errors });
    },
  );

  it("keeps the leading zeros that a cell's format shows", async () => {
    const padded = [{ padded: 7 }, "ana@example.com", 55, { padded: 123 }, "2027-03-04", { padded: 12 }];
    const reply = await read(workbook({ Lines: [header, padded] }), { kind: "allocations" });
    expect(reply.values).toEqual([{ ...values, externalId: "00007", lot: "00123" }]);
  });

  it("asks which sheet when several have the table", async () => {
    const file = workbook({ North: [header, line], South: [header, line.with(0, 1002)] });
    expect(await read(file, { kind: "allocations" })).toMatchObject({ unsettled: ["sheet"], values: [] });
    expect((await read(file, { kind: "allocations", sheet: "South" })).values).toMatchObject([{ externalId: "1002" }]);
    await expect(read(file, { sheet: "West" })).rejects.toThrow('It has "North", "South"');
  });
});

it.each<[string, () => string | Buffer]>([
  ["empty", () => ""],
  ["empty", () => "\n,,\n"],
  ["quotation mark", () => 'externalId,name\n1,"Ana\n2,Bo\n'],
  ["not a CSV or XLSX", () => Buffer.from("89504e470d0a1a0a0000000d49484452000000010000", "hex")],
  ["old .xls", () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["damaged", () => workbook({ Lines: [["a"]] }).subarray(0, 300)],
  ["far outside", () => workbook({ Lines: '<row r="900000"><c r="ZZ900000"><v>1</v></c></row>' })],
  ["more than 200 MB", () => workbook({ Lines: " ".repeat(201 * 2 ** 20) })],
  ["more than 500,000 rows", () => `externalId,name\n${"1,Ana\n".repeat(500_001)}`],
])("says why a file cannot be read: %s", { timeout: 60_000 }, async (cause, file) => {
  await expect(read(file())).rejects.toThrow(cause);
});
