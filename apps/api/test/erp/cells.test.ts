import { describe, expect, it } from "vitest";
import { type CellReader, type Content, contentOf, Unreadable } from "../../src/erp/cells/cell";
import { dateReader } from "../../src/erp/cells/dates";
import { numberReader, readCoordinate } from "../../src/erp/cells/numbers";
import { codeReader, readPhone, readYesOrNo } from "../../src/erp/cells/text";

const shown = (value: unknown) => (value instanceof Unreadable ? `refused: ${value.message}` : value);
const readAll = (contents: Content[], read: CellReader) => contents.map((content) => shown(read(content)));
const refused = (cause: string) => expect.stringMatching(new RegExp(`^refused: .*${cause}`));

const numbers = (contents: Content[], options: Partial<Parameters<typeof numberReader>[0]> = {}) =>
  readAll(contents, numberReader({ contents, neighbours: contents, whole: false, chosen: undefined, ...options }));
const days = (contents: Content[], order?: "dmy" | "mdy") => readAll(contents, dateReader(contents, "day", order));
const months = (contents: Content[]) => readAll(contents, dateReader(contents, "month", undefined));

describe("numbers", () => {
  it.each([
    [
      1234.5,
      ["1234.5", "1234,5", "1,234.50", "1.234,50", "1 234,5", "1\u00a0234.5", "1'234.50", "1.2345e3", "+1234.5"],
    ],
    [1234.5, ["$1,234.50", "1.234,50 €", "R$ 1.234,50", "USD 1234.5", "1234,5EUR", "１２３４.５"]],
    [-1234.5, ["-1234.5", "−1234,5", "(1,234.50)", "1.234,50-", "-$1,234.50", "$-1,234.50", "($1,234.50)"]],
    [1234567, ["1,234,567", "1.234.567", "12,34,567"]],
    [0.125, ["0.125", "0,125", ".125"]],
  ])("reads %d however it is written", (value, spellings) => {
    for (const spelling of spellings) expect(numbers([spelling]), spelling).toEqual([value]);
  });

  it.each([
    "n/a",
    "NaN",
    "Infinity",
    "about 12",
    "12 BOX",
    "1,23,4",
    "12 34",
    "1.2.3",
    "--5",
    "5%",
    "-",
    "$",
    "0x10",
    "12,34,567,8",
  ])("refuses %s", (text) => expect(numbers([text])).toEqual([refused("not a number")]));

  it("settles 1.234 by its column, its neighbours or the option, and never by a guess", () => {
    expect(numbers(["1.234", "12"])).toEqual([refused("could be 1.234 or 1234"), 12]);
    expect(numbers(["1.234", "2,5"])).toEqual([1234, 2.5]);
    expect(numbers(["1.234", "2.5"])).toEqual([1.234, 2.5]);
    expect(numbers(["1.234", "2.5", "2,5"])).toEqual([refused("ambiguous"), 2.5, 2.5]);
    expect(numbers(["1.234"], { neighbours: ["9,99"] })).toEqual([1234]);
    expect(numbers(["1.234", "2.5"], { chosen: "comma" })).toEqual([1234, refused("decimal comma")]);
  });

  it("takes the only reading of a count that is whole", () => {
    expect(numbers(["1,200", "5,000"], { whole: true })).toEqual([1200, 5000]);
    expect(numbers(["5.000", "7"], { whole: true })).toEqual([refused("could be 5 or 5000"), 7]);
  });

  it("reads a coordinate's comma as its decimal mark", () => {
    expect(readAll(["-11,681", "4.653°", 4.5, "4°39'N"], readCoordinate)).toEqual([
      -11.681,
      4.653,
      4.5,
      refused("degrees"),
    ]);
  });
});

describe("dates", () => {
  it.each([
    ...["2027-01-31", "2027-01-31T23:30:00-05:00", "2027-01-31 00:00:00", "2027/1/31", "20270131", 20270131],
    ...["31/01/2027", "1/31/2027", "31.01.27", "1/31/27 12:00 AM", "31-01-2027", "31-JAN-27", "31JAN2027"],
    ...["January 31st, 2027", "31 de enero de 2027", "31. Januar 2027", new Date("2027-01-31")],
    ...["2027-01", "01/2027", "01/27", "202701", "Jan-27", "janv. 2027"],
  ])("reads %s", (date) => expect(days([date])).toEqual(["2027-01-31"]));

  it.each(["2027-02-30", "31/31/2027", "00000000", "soon", "31 Jan", "Jan", "2027", "1/2/3", 2027.1])(
    "refuses %s",
    (date) => {
      expect(days([date])).toEqual([refused("")]);
    },
  );

  it("settles 03/04/2027 by its column or the option, and never by a guess", () => {
    expect(days(["03/04/2027", "05/05/2027"])).toEqual([refused("could be 2027-04-03 or 2027-03-04"), "2027-05-05"]);
    expect(days(["03/04/2027", "25/04/2027"])).toEqual(["2027-04-03", "2027-04-25"]);
    expect(days(["03/04/2027", "04/25/2027"])).toEqual(["2027-03-04", "2027-04-25"]);
    expect(days(["25/04/2027", "04/25/2027"])).toEqual([refused("mixes"), refused("mixes")]);
    expect(days(["03/04/2027", "25/04/2027"], "mdy")).toEqual(["2027-03-04", refused("month first")]);
  });

  it("asks where a two-digit year could come first, and names a serial number", () => {
    expect(days(["27-01-30", 46418])).toEqual([refused("first or last"), refused("serial number")]);
    expect(days(["27-01-30"], "dmy")).toEqual(["2030-01-27"]);
  });

  it("reads a period from a month or a date in it", () => {
    expect(months(["2027-03", "3/2027", "März 2027", "2027-03-09", "20270331"])).toEqual(Array(5).fill("2027-03"));
    expect(months(["01/02/2027"])).toEqual([refused("ambiguous")]);
  });
});

describe("text", () => {
  it("unwraps what programs put around a value", () => {
    const cells = [' ="007" ', "'=SUM(A1)", "'t Hart", "Pen\u0303a", "NULL", " ", "#REF!", "#12"];
    const contents = ["007", "=SUM(A1)", "'t Hart", "Peña", undefined, undefined, refused("#REF!"), "#12"];
    expect(cells.map(contentOf).map(shown)).toEqual(contents);
  });

  it("refuses a code that a spreadsheet damaged", () => {
    const codes = ["007", 42, "1E5", "7.70123E+12", 1.2e17, new Date(0)];
    expect(readAll(codes, codeReader(codes))).toEqual([
      "007",
      "42",
      "1E5",
      refused("rounded"),
      refused("rounded"),
      refused("date"),
    ]);
  });

  it("takes 501.0 for 501 only when every code is written so", () => {
    expect(readAll(["501.0", "502.0"], codeReader(["501.0", "502.0"]))).toEqual(["501", "502"]);
    expect(readAll(["1.0", "1.1"], codeReader(["1.0", "1.1"]))).toEqual(["1.0", "1.1"]);
  });

  it("drops a phone's punctuation, but never joins two phones", () => {
    const phones = ["+1 (555) 010-0199", "089/555.01", 5550100, "5550100.0", "555 0100 / 555 0101"];
    expect(readAll(phones, readPhone)).toEqual([
      "+1 555 0100199",
      "08955501",
      "5550100",
      "5550100",
      "555 0100 / 555 0101",
    ]);
  });

  it("reads yes and no", () => {
    expect(readAll(["Sí", "TRUE", 1, "X", true], readYesOrNo)).toEqual(Array(5).fill(true));
    expect(readAll(["Não", "n", 0, "Inactive", false], readYesOrNo)).toEqual(Array(5).fill(false));
    expect(readAll(["maybe"], readYesOrNo)).toEqual([refused("neither")]);
  });
});
