import type { ImportError, ImportQuestion, ImportReply } from "@fieldvisit/shared";

const MAX_LISTED = 1000;
const MAX_QUOTED_LENGTH = 60;

/** A file's text, shortened to fit in a message. */
export const quoted = (text: string): string =>
  `"${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}"`;

/** No row of the file can be read, so there is nothing for `skipInvalid` to keep. */
export class UnreadableFile extends Error {
  constructor(
    message: string,
    readonly row = 1,
  ) {
    super(message);
  }
}

export type Values = Record<string, string | number | boolean>;

type Summary = Pick<ImportReply, "errors" | "errorCount" | "invalidRows" | "ignoredRows" | "unsettled">;

/** What is wrong with a file. It counts every error, and keeps only those of the first rows. */
export class Findings {
  private errors: ImportError[] = [];
  private errorCount = 0;
  /** Each with the values of those of its cells that could be read. */
  readonly invalidRows = new Map<number, Values>();
  private readonly ignoredRows: number[] = [];
  private readonly unsettled = new Set<ImportQuestion>();

  get any(): boolean {
    return this.errorCount > 0;
  }

  add(row: number, column: string, message: string, question?: ImportQuestion): void {
    this.errorCount += 1;
    if (!this.isInvalid(row)) this.leaveOut(row);
    if (question) this.unsettled.add(question);
    if (this.errors.push({ row, column, message }) >= 2 * MAX_LISTED) this.errors = this.firstErrors();
  }

  leaveOut(row: number, legible: Values = {}): void {
    this.invalidRows.set(row, legible);
  }

  isInvalid(row: number): boolean {
    return this.invalidRows.has(row);
  }

  ignore(row: number): void {
    if (this.ignoredRows.length < MAX_LISTED) this.ignoredRows.push(row);
  }

  summary(): Summary {
    return {
      errors: this.firstErrors(),
      errorCount: this.errorCount,
      invalidRows: this.invalidRows.size,
      ignoredRows: this.ignoredRows,
      unsettled: [...this.unsettled],
    };
  }

  private firstErrors(): ImportError[] {
    return this.errors.toSorted((first, second) => first.row - second.row).slice(0, MAX_LISTED);
  }
}
