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

test('a typed page is a printed label first, and a position otherwise', () => {
  const pages = pagesOf(['i', 'ii', 'I', '1', '2', '6'].map((label) => ({ ...PORTRAIT, label })));
  expect(['1', ' ii ', 'II', 'I', '3'].map(pages.find)).toEqual([3, 1, 1, 2, 2]);
  expect(['', '0', '7', '-1', '1.5', 'x'].map(pages.find)).toEqual(Array(6).fill(null));
  expect([0, 3, 5].map(pages.labelOf)).toEqual(['i', '1', null]);
});

test('one printed number on a split scan numbers the rest, in halves', () => {
  const printedPage = { place: { sheet: 2, x: 0.75, y: 0 }, number: 3 };
  const pages = pagesOf([PORTRAIT, SPREAD, SPREAD, SPREAD], { splitSpreads: true, printedPage });
  expect(pages.pages.map((_, page) => pages.labelOf(page))).toEqual([null, null, '1', '2', '3', '4', '5']);
  expect(['1', '5', '7'].map(pages.find)).toEqual([2, 6, 6]);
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
