/** A pattern that takes this long over a few sheets is running away. */
export const REGEX_SECONDS = 4;

/** A PDF's text is interpreted and a DjVu's only unpacked, so these take about as long. */
const BLOCK_SHEETS = { pdf: 8, djvu: 32 };

/** A book's sheets in order, in the runs that are searched at once. */
export function blocksOf(sheetCount: number, format: keyof typeof BLOCK_SHEETS): number[][] {
  const length = BLOCK_SHEETS[format];
  const sheets = [...Array(sheetCount).keys()];
  return sheets.filter((sheet) => sheet % length === 0).map((first) => sheets.slice(first, first + length));
}
