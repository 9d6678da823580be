/** Text with its case and accents removed, for searching and sorting. */
export const fold = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

export const searchWords = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

/** Whether every word of the query appears somewhere in the text. */
export function matchesSearch(text: string, query: string): boolean {
  const folded = fold(text);
  return searchWords(query).every((word) => folded.includes(word));
}

/** A person's name without a leading "Dr", "Dra." or "Prof.". */
export const withoutTitle = (name: string): string => name.replace(/^((dra?|prof|doctora?)(\.\s*|\s+))+/i, "");
