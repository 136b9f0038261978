import { wholeWordAt, type Word } from '@reader/pages';

/** A word of the book: a whole page's number, and its place in that page's reading order. */
export interface WordPosition {
  page: number;
  index: number;
}

export interface PageWords {
  words: readonly Word[];
  /** For each word, whether it is in a running head or foot. It is found only when a selection needs to know. */
  running?: readonly boolean[];
}

export interface SelectedWord extends WordPosition {
  word: Word;
}

/** A word that a page end breaks lies this near it. The rest are the page's head or foot. */
const WORDS_FROM_END = 24;

export const compare = (a: WordPosition, b: WordPosition): number => a.page - b.page || a.index - b.index;

/** The pages whose running lines must be known for this range: all that it spans, and any that shares a word with it. */
export function pagesNeeded(pages: ReadonlyMap<number, PageWords>, first: WordPosition, last: WordPosition): number[] {
  const [opening, closing] = [pages.get(first.page)!.words, pages.get(last.page)!.words];
  const startsLine = opening[first.index - 1]?.endsLine !== false && /^\p{Ll}/u.test(opening[first.index]!.text);
  const mayGoOn = closing[last.index]!.endsLine && /\p{L}[-\u2010\u00AD¬]+$/u.test(closing[last.index]!.text);
  const from = first.page - Number(startsLine && first.index < WORDS_FROM_END);
  const to = last.page + Number(mayGoOn && last.index >= closing.length - WORDS_FROM_END);
  return from === to ? [] : Array.from({ length: to - from + 1 }, (_, at) => from + at);
}

/** From `first` to `last` in whole words, passing over the heads and feet between pages. */
export function wordsBetween(
  pages: ReadonlyMap<number, PageWords>,
  first: WordPosition,
  last: WordPosition,
): SelectedWord[] {
  const isWithin = (at: WordPosition): boolean => compare(at, first) >= 0 && compare(at, last) <= 0;
  const isKnown = (page: number): boolean => pages.get(page)?.running !== undefined;
  const reach = (page: number, by: 1 | -1): number => (isKnown(page) && isKnown(page + by) ? page + by : page);
  const flow: SelectedWord[] = [];
  for (let page = reach(first.page, -1); page <= reach(last.page, 1); page++) {
    const { words = [], running } = pages.get(page) ?? {};
    words.forEach((word, index) => {
      if (!running?.[index] || (first.page === last.page && isWithin({ page, index })))
        flow.push({ page, index, word });
    });
  }
  const [from, to] = [flow.findIndex(isWithin), flow.findLastIndex(isWithin)];
  if (from < 0) return [{ ...first, word: pages.get(first.page)!.words[first.index]! }];
  const words = flow.map(({ word }) => word);
  return flow.slice(wholeWordAt(words, from)[0], wholeWordAt(words, to)[1] + 1);
}
