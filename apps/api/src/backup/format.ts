import * as z from "zod";

// A backup is gzipped JSON, one value a line: a header, then slices of tables, then a trailer.
// Rows are as PostgreSQL's row_to_json spells them, which both engines write and read alike.

export const FORMAT = "fieldvisit-backup";
export const FORMAT_VERSION = 1;

export const header = z.object({ format: z.literal(FORMAT), version: z.int(), createdAt: z.string() });
export const slice = z.object({ table: z.string(), rows: z.array(z.record(z.string(), z.unknown())).min(1) });
export const trailer = z.object({ totalRows: z.int() });

export interface BackupSummary {
  createdAt: string;
  totalRows: number;
}
