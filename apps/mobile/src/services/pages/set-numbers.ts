import type { ReadingChoices } from '@reader/core';
import { isSpreadShaped, parseNumeral, writeNumeral } from '@reader/pages';
import type { BookPages } from './book-pages';

interface Typed {
  number: string;
  /** "12-13": the sheet shows two pages. */
  isPair: boolean;
}

export function parseSetNumber(text: string): Typed | null {
  const [first, second, ...more] = text.split(/[-–]/).map((part) => parseNumeral(part.trim()));
  if (!first || more.length > 0 || (second !== undefined && second?.value !== first.value + 1)) return null;
  return { number: writeNumeral(first), isPair: second !== undefined };
}

export function isWholeSpread({ pages, sheets }: BookPages, page: number): boolean {
  const size = sheets[pages[page]?.sheet ?? -1];
  return pages[page]?.side === 'whole' && size !== undefined && isSpreadShaped(size);
}

/** On a spread that is shown whole, the number is that of its first half. */
export function withSetNumber(
  { setNumbers, direction }: ReadingChoices,
  pages: BookPages,
  page: number,
  { number, isPair }: Typed,
): ReadingChoices['setNumbers'] {
  const { sheet = 0, side: shown = 'whole' } = pages.pages[page] ?? {};
  const isSpread = isWholeSpread(pages, page);
  const countsHalves = pages.countsHalves || (isPair && isSpread);
  const side = isSpread ? (direction === 'rtl' ? 'right' : 'left') : shown;
  const place = { sheet, x: { whole: 0.5, left: 0.05, right: 0.95 }[side], y: 0 };
  return { ...setNumbers, [`${sheet} ${side}`]: { place, number, countsHalves } };
}
