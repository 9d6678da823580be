import * as z from "zod";
import * as field from "../schemas/fields";

export const importKind = z.enum(["physicians", "products", "allocations", "sales"]);
export const exportKind = z.enum(["visits", "deliveries", "movements", "stock", "physicians"]);

export type ImportKind = z.infer<typeof importKind>;
export type ExportKind = z.infer<typeof exportKind>;

/** The other exports show the present state, whatever the period. */
export const EXPORTS_WITH_PERIOD: readonly ExportKind[] = ["visits", "deliveries", "movements"];

/** The columns that a file must have, and those that it may have. */
export const IMPORT_COLUMNS = {
  physicians: {
    required: ["externalId", "name"],
    optional: ["specialty", "institution", "address", "city", "phone", "officeHours", "lat", "lng"],
  },
  products: { required: ["externalId", "name"], optional: ["presentation", "active"] },
  allocations: { required: ["externalId", "repEmail", "product", "lot", "expiry", "qty"], optional: [] },
  sales: { required: ["product", "territory", "period", "units", "amount"], optional: [] },
} as const;

export type ImportColumn<K extends ImportKind = ImportKind> = (typeof IMPORT_COLUMNS)[K][
  "required" | "optional"][number];

/** What the app and error messages call each column. A file may use these as its headers too. */
export const IMPORT_COLUMN_TITLES = {
  externalId: "ERP code",
  name: "Name",
  specialty: "Specialty",
  institution: "Institution",
  address: "Address",
  city: "City",
  phone: "Phone",
  officeHours: "Office hours",
  lat: "Latitude",
  lng: "Longitude",
  presentation: "Presentation",
  active: "Active",
  repEmail: "Representative's e-mail",
  product: "Product code",
  lot: "Lot",
  expiry: "Expiry",
  qty: "Quantity",
  territory: "Territory",
  period: "Month",
  units: "Units",
  amount: "Amount",
} as const satisfies Record<ImportColumn, string>;

export const importColumnsOf = (kind: ImportKind): ImportColumn[] => [
  ...IMPORT_COLUMNS[kind].required,
  ...IMPORT_COLUMNS[kind].optional,
];

const COLUMNS_FORM = 'Give a JSON object such as {"name": "Doctor"}';
const columnMatching = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue(COLUMNS_FORM);
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.string(COLUMNS_FORM), COLUMNS_FORM));

// Strict, because a misspelt dryRun would otherwise import the file for real.
export const importQuery = z
  .strictObject({
    kind: importKind,
    dryRun: z.stringbool().optional().describe("Report what would happen, and save nothing"),
    skipInvalid: z.stringbool().optional().describe("Save the rows that have no error"),
    columns: columnMatching
      .optional()
      .describe("JSON from our column names to the file's headers; an empty header leaves a column out"),
    dateOrder: z.enum(["dmy", "mdy"]).optional().describe("How to read 03/04/2027"),
    decimalMark: z.enum(["point", "comma"]).optional().describe("How to read 1.234"),
    sheet: z.string().optional().describe("The name of the workbook's sheet to read"),
  })
  .superRefine(({ kind, columns = {} }, context) => {
    const known: string[] = importColumnsOf(kind);
    const unknown = Object.keys(columns).find((name) => !known.includes(name));
    if (unknown === undefined) return;
    context.addIssue({ code: "custom", path: ["columns"], message: `"${unknown}" is not one of ${known.join(", ")}` });
  });

const importError = z.object({
  row: z.int().describe("As a spreadsheet numbers it"),
  column: z.string().describe("Our column's name, or empty if the error concerns the whole row or file"),
  message: z.string(),
});

export const importReply = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  saved: z.boolean().describe("False after a dry run or a refusal, when the counts say what would be saved"),
  errors: z.array(importError).describe("The first 1,000, by row"),
  errorCount: z.int(),
  invalidRows: z.int(),
  ignoredRows: z.array(z.int()).describe("The first 1,000 totals, footers and repeated headers"),
  unsettled: z.array(z.enum(["dateOrder", "decimalMark", "sheet"])).describe("Options that would settle an ambiguity"),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headers: z.array(z.string()),
  columns: z.record(z.string(), z.string()).describe("The header that each of our columns was read from"),
  sample: z
    .array(
      z.object({
        row: z.int(),
        action: z.enum(["create", "update"]),
        values: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
      }),
    )
    .describe("The first few rows of each action, as they were understood"),
});

export const templateQuery = z.object({ kind: importKind });

export const exportQuery = z
  .object({ kind: exportKind, from: field.day.optional(), to: field.day.optional() })
  .refine(({ from, to }) => !from || !to || to >= from, {
    path: ["to"],
    error: field.END_BEFORE_START,
  });

export type ImportQuery = z.infer<typeof importQuery>;
export type ImportReply = z.infer<typeof importReply>;
export type ImportError = z.infer<typeof importError>;
export type ImportQuestion = ImportReply["unsettled"][number];
export type ExportQuery = z.infer<typeof exportQuery>;
