import type { ReadingChoices } from '@reader/core';
import type { Sheet } from '@reader/pages';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bookPagesOf } from './book-pages';
import { choicesOf } from './choices';

const PORTRAIT = { width: 400, height: 600 };
const SPREAD = { width: 800, height: 600 };

const pagesOf = (sheets: Sheet[], choices: Partial<ReadingChoices> = {}) =>
  bookPagesOf(sheets, new Map(), { ...choicesOf(undefined), ...choices });

test('only a page’s own name can be typed', () => {
  const pages = pagesOf(['i', 'ii', 'I', '1', '2', '6'].map((label) => ({ ...PORTRAIT, label })));
  expect(['1', ' ii ', 'II', 'I', '6'].map(pages.find)).toEqual([3, 1, 1, 2, 5]);
  expect(['', '0', '3', '7', '-1', '1.5', 'x'].map(pages.find)).toEqual(Array(7).fill(null));
});

test('the printed number that format 1 stored holds, with Split on or off', () => {
  const printedPage = { place: { sheet: 2, x: 0.75, y: 0 }, number: 3 };
  const namesWith = (splitSpreads: boolean) => {
    const { pages, nameOf } = pagesOf([PORTRAIT, SPREAD, SPREAD, SPREAD], { splitSpreads, printedPage });
    return pages.map((_, page) => nameOf(page));
  };
  expect(namesWith(true)).toEqual(['i', 'ii', '1', '2', '3', '4', '5']);
  expect(namesWith(false)).toEqual(['i', 'ii–1', '2–3', '4–5']);
});

test('the top of a page lies on that page, wherever the gutter is', async () => {
  const edge = fc.double({ min: 0.3, max: 0.7, noNaN: true });
  const books = fc.array(fc.constantFrom(PORTRAIT, SPREAD), { minLength: 1 });
  const direction = fc.constantFrom('ltr' as const, 'rtl' as const);
  await fc.assert(
    fc.property(books, fc.record({ top: edge, bottom: edge }), direction, (sheets, cut, direction) => {
      const splits = new Map(sheets.map((_, sheet) => [sheet, { cut }]));
      const pages = bookPagesOf(sheets, splits, { ...choicesOf(undefined), splitSpreads: true, direction });
      pages.pages.forEach((_, page) => expect(pages.pageOf(pages.placeOf(page))).toBe(page));
    }),
  );
});
