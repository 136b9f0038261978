import type { Size, Word } from '@reader/pages';
import type { BookFile } from '../../protocol/index.ts';

/** A pattern that takes this long over a few sheets is running away. */
export const REGEX_SECONDS = 4;

/** A PDF's text is interpreted and a DjVu's only unpacked, so these take about as long. */
const BLOCK_SHEETS = { pdf: 16, djvu: 32 };

/** Sheets whose words a worker reads in one go. */
export interface TextBlock {
  sheets: number[];
  sizes: Size[];
  /** These stand in for the file's own words. */
  recognised: Map<number, Word[]>;
}

/** A book's sheets in order, in the runs that are read at once. */
export function blocksOf(sheetCount: number, format: BookFile['format']): number[][] {
  const length = BLOCK_SHEETS[format];
  const sheets = [...Array(sheetCount).keys()];
  return sheets.filter((sheet) => sheet % length === 0).map((first) => sheets.slice(first, first + length));
}

/** Starts the work on every block, and yields the results in their order. What is left when it ends is cancelled. */
export async function* eachBlock<Result>(
  blocks: readonly number[][],
  work: (sheets: number[], signal: AbortSignal) => Promise<Result>,
  signal: AbortSignal,
): AsyncGenerator<{ sheets: number[]; result: Result }> {
  const stop = new AbortController();
  const abort = (): void => stop.abort();
  signal.throwIfAborted();
  signal.addEventListener('abort', abort);
  const started = blocks.map((sheets) => ({ sheets, result: work(sheets, stop.signal) }));
  for (const { result } of started) result.catch(() => {});
  try {
    for (const { sheets, result } of started) yield { sheets, result: await result };
  } finally {
    signal.removeEventListener('abort', abort);
    abort();
  }
}
