import * as z from "zod";
import { MAX_LIST_LENGTH, MAX_QUANTITY, MAX_TEXT_LENGTH } from "../limits";

// With the u flag this matches only halves of surrogate pairs. PostgreSQL can hold neither those nor a NUL.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;
const isPlausibleYear = (value: string): boolean => value >= "1900" && value < "9999-12-31T";

const cleanText = (value: string): string => value.replace(UNSTORABLE, "");

const storable = (): z.ZodString => z.string("Enter text").overwrite(cleanText);
const tooLong = (max: number): string => `Use at most ${max} characters`;

export const line = (max: number): z.ZodString => storable().trim().max(max, tooLong(max));
export const requiredLine = (max: number, message: string): z.ZodString => line(max).min(1, message);
export const longText = storable().max(MAX_TEXT_LENGTH, tooLong(MAX_TEXT_LENGTH));
export const requiredText = longText.refine((value) => value.trim() !== "", "Write something first");
export const reason = requiredLine(1000, "Give a reason");

/** Text that may be left out. Scripts write a blank as null. */
export const optionalText = (text: z.ZodType<string, string>): z.ZodOptional<z.ZodType<string, string | null>> =>
  text
    .nullable()
    .transform((value) => value ?? "")
    .optional();

export const id = z.guid("Expected a UUID").toLowerCase();
export const idList = z
  .array(id)
  .max(MAX_LIST_LENGTH, `Choose at most ${MAX_LIST_LENGTH}`)
  .overwrite((ids) => [...new Set(ids)]);

export const day = z.iso
  .date({ error: ({ input }) => (input === "" ? "Enter a date" : "Enter a date as YYYY-MM-DD") })
  .refine(isPlausibleYear, "Check the year");
export const END_BEFORE_START = "The end must be on or after the start";
/** Rewritten to one spelling in UTC, so that instants compare as strings. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: "Expected an ISO 8601 time" })
  .refine(isPlausibleYear, { error: "Check the year", abort: true })
  .overwrite((value) => new Date(value).toISOString());

const NAME_LENGTH = "Use 2 to 100 characters";
export const name = storable().trim().min(2, NAME_LENGTH).max(100, NAME_LENGTH);
export const phone = line(30).regex(/^[0-9 +]*$/, "Use only digits, spaces and +");
export const email = line(254).toLowerCase().pipe(z.email("Enter an e-mail address"));
export const newPassword = z.string().min(10, "Use at least 10 characters").max(200, tooLong(200));
export const externalId = line(100)
  .transform((value) => value || null)
  .nullish();

const LATITUDE = "Enter a latitude from -90 to 90";
const LONGITUDE = "Enter a longitude from -180 to 180";
export const latitude = z.number(LATITUDE).min(-90, LATITUDE).max(90, LATITUDE);
export const longitude = z.number(LONGITUDE).min(-180, LONGITUDE).max(180, LONGITUDE);
export const HALF_A_LOCATION = "Give both latitude and longitude";
export const metres = z.number().min(0).max(50_000_000);

const QUANTITY = "Enter a whole number from 1 to 1,000,000";
export const quantity = z.int(QUANTITY).min(1, QUANTITY).max(MAX_QUANTITY, QUANTITY);

export const role = z.enum(["rep", "supervisor", "admin"]);
export const outcome = z.enum(["interested", "neutral", "not_interested", "absent"], "Choose an outcome");
export const metric = z.enum(["visits", "samples", "physicians_covered"], "Choose what to count");
export const logType = z.enum(["expense", "incident", "note"], "Choose a type");
export const physicianStatus = z.enum(["pending", "approved", "rejected"]);

export type Role = z.infer<typeof role>;
export type Outcome = z.infer<typeof outcome>;
export type Metric = z.infer<typeof metric>;
export type LogType = z.infer<typeof logType>;

/** The first problem as one sentence that names its field. */
export function describeIssue(error: z.ZodError): string {
  const [issue] = error.issues;
  return issue?.path.length ? `${issue.path.join(".")}: ${issue.message}` : (issue?.message ?? "Invalid input");
}
