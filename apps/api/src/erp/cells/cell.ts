import type { ImportQuestion } from "@fieldvisit/shared";
import type { Cell } from "../files/sheet";

/** A cell with something in it. */
export type Content = NonNullable<Cell>;

/** Returned rather than thrown: a wrong column makes one for every row of a large file. */
export class Unreadable {
  constructor(
    readonly message: string,
    readonly question?: ImportQuestion,
  ) {}
}

export type CellReader = (content: Content) => string | number | boolean | Unreadable;

// #REF!, #DIV/0! and the rest, in any language's spelling, and the #### of a narrow column.
const ERROR_VALUE = "#(N/[AD]|NV|GETTING_DATA|[¡¿]?[A-ZÚ]{3,}(/0)?[!?]|#{3,})$";
export const SPREADSHEET_ERROR = new RegExp(`^${ERROR_VALUE}`);

/** Text that a spreadsheet would evaluate. An export puts an apostrophe before it, and an import takes that away. */
export const EVALUATED_TEXT = new RegExp(`^['\\s]*([=+\\-@＝＋－＠]|${ERROR_VALUE})|^[\\t\\r]`);

/** One spelling for text that looks the same, whichever system saved it. */
export const tidy = (text: string): string =>
  text
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replaceAll("\u00a0", " ")
    .replace(/[\u200b\ufeff]/g, "")
    .trim();

/** What a cell holds, without the wrapping that programs put around it. Undefined if it is blank. */
export function contentOf(cell: Cell): Content | Unreadable | undefined {
  if (typeof cell !== "string") return cell ?? undefined;
  const text = tidy(cell);
  if (SPREADSHEET_ERROR.test(text)) return new Unreadable(`The spreadsheet shows ${text} here instead of a value`);
  if (text.startsWith("'") && EVALUATED_TEXT.test(text)) return text.slice(1);
  // ="00123" is how an ERP keeps leading zeros from a spreadsheet.
  const bare = /^="([^"]*)"$/.exec(text)?.[1]?.trim() ?? text;
  return bare === "" || bare === "NULL" ? undefined : bare;
}
