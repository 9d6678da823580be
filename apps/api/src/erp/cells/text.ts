import { fold } from "@fieldvisit/shared";
import { quoted } from "../findings";
import { type CellReader, type Content, Unreadable } from "./cell";

const AS_TEXT = "Format the column as text, and enter it again";
const SPREADSHEET_DIGITS = 1e15;

export function readText(content: Content): string | Unreadable {
  if (content instanceof Date) return new Unreadable(`The spreadsheet turned this into a date. ${AS_TEXT}`);
  return String(content);
}

/** Digits that are a name rather than an amount, which a spreadsheet damages when there are many. */
function readCode(content: Content): string | Unreadable {
  const rounded =
    typeof content === "number" ? content >= SPREADSHEET_DIGITS : /^\d([.,]\d+)?E\+\d+$/i.test(String(content));
  return rounded ? new Unreadable(`The spreadsheet rounded this to ${content}. ${AS_TEXT}`) : readText(content);
}

/** A program that took a whole column of codes for numbers writes 501 as 501.0. */
export function codeReader(contents: Content[]): CellReader {
  const widened = contents.every((content) => /^\d+\.0$/.test(String(content)));
  return widened ? (content) => String(content).slice(0, -".0".length) : readCode;
}

/** A comma, a semicolon or a spaced slash parts two numbers, so those stay and are refused. */
export const readPhone: CellReader = (content) => {
  const text = readCode(content);
  if (text instanceof Unreadable) return text;
  return text
    .normalize("NFKC")
    .replace(/^(\d{7,})\.0$/, "$1")
    .replace(/[().[\]\p{Pd}\p{Cf}]|(?<! )\//gu, "");
};

const YES = new Set(
  "true yes y 1 x active si sim s oui ja activo ativo actif aktiv verdadero verdadeiro vrai wahr".split(" "),
);
const NO = new Set("false no n 0 inactive nao non nein inactivo inativo inactif inaktiv falso faux falsch".split(" "));

export const readYesOrNo: CellReader = (content) => {
  const word = fold(String(content));
  if (YES.has(word) || NO.has(word)) return YES.has(word);
  return new Unreadable(`${quoted(String(content))} is neither yes nor no`);
};
