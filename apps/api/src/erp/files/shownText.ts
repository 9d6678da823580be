// The workbook reader gives an error value as a blank, and tells nothing of a number's format. It has no option for
// either, so those cells are turned into text in the XML that it is handed.

const tags = (xml: string, name: string): string[] => xml.match(new RegExp(`<(\\w+:)?${name}\\s[^<>]*`, "g")) ?? [];

const attribute = (name: string): ((tag: string) => string | undefined) => {
  const pattern = new RegExp(`\\s${name}=["']([^"']*)`);
  return (tag) => pattern.exec(tag)?.[1];
};
const [formatIdOf, formatCodeOf, styleOf] = [attribute("numFmtId"), attribute("formatCode"), attribute("s")];

const ERROR_TYPE = /\st=["']e["'](?=[^<>]{0,200}>)/g;
const CELL_TYPE = /\st=["'](\w+)["']/;
/** A cell's tag, its formula if it has one, and a value that is all digits. */
const WHOLE_VALUE = /(<(?:\w+:)?c\s[^<>]*)(>\s*(?:<(?:\w+:)?f\b[^<]*(?:<\/(?:\w+:)?f>\s*)?)?<(?:\w+:)?v>)(\d+)(?=<)/g;

/** For each cell style, how many digits its format pads a number to, as 00000 does. */
function paddedWidths(styles: string): number[] {
  // Conditional formats follow these two, and number their own formats.
  const [formats = "", cellStyles = ""] = styles.split("cellXfs");
  const codes = new Map(tags(formats, "numFmt").map((tag) => [formatIdOf(tag), formatCodeOf(tag)]));
  return tags(cellStyles, "xf").map(
    (style) => /^0{2,30}(?=;|$)/.exec(codes.get(formatIdOf(style)) ?? "")?.[0].length ?? 0,
  );
}

/** A sheet's XML, with error values and zero-padded numbers as the text that a spreadsheet shows. */
export function withShownText(sheet: string, styles: string): string {
  const withErrors = sheet.replace(ERROR_TYPE, ' t="str"');
  const widths = paddedWidths(styles);
  if (!widths.some(Boolean)) return withErrors;
  return withErrors.replace(WHOLE_VALUE, (cell, tag: string, inner: string, digits: string) => {
    const width = widths[Number(styleOf(tag) ?? 0)] ?? 0;
    if (digits.length >= width || (CELL_TYPE.exec(tag)?.[1] ?? "n") !== "n") return cell;
    return `${tag.replace(CELL_TYPE, "")} t="str"${inner}${digits.padStart(width, "0")}`;
  });
}
