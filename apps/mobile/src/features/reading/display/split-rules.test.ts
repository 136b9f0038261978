import { paginate } from '@reader/pages';
import { expect, test } from 'vitest';
import {
  automaticAll,
  automaticOne,
  isPassedOver,
  keepWhole,
  mostlySpreads,
  splitAll,
  splitOne,
  type SplitRulings,
} from './split-rules';

const AUTOMATIC_ALL: SplitRulings = { cutForAll: null, sheetOverrides: {} };
const shaped = (ratio: number) => ({ width: 100 * ratio, height: 100 });
const sheets = [0.7, 1.4, 1.4, 1.16, 1.18, 1.4].map(shaped);
const cut = { top: 0.45, bottom: 0.47 };

function pagesPerSheet({ cutForAll, sheetOverrides: overrides }: SplitRulings): number[] {
  const { pagesOf } = paginate(sheets, { enabled: true, direction: 'ltr', straighten: true, cutForAll, overrides });
  return sheets.map((_, sheet) => pagesOf(sheet).length);
}

test('a book is mostly spreads when more than half its sheets are', () => {
  expect([mostlySpreads(sheets), mostlySpreads(sheets.slice(0, 3)), mostlySpreads([])]).toEqual([false, true, false]);
});

test('one sheet can be kept whole, or split against the shape rule', () => {
  expect(pagesPerSheet(splitOne(keepWhole(AUTOMATIC_ALL, 1), 3, null))).toEqual([1, 1, 2, 2, 1, 2]);
});

test('a cut for all spares covers, sheets kept whole and other sheets’ mended cuts', () => {
  const before = splitOne(keepWhole(AUTOMATIC_ALL, 5), 2, { top: 0.6, bottom: 0.6 });
  expect(splitAll(splitOne(before, 1, cut), sheets, 1, cut)).toEqual({ ...before, cutForAll: cut });
});

test('splitting all from a near-square sheet splits the others of that shape', () => {
  expect(pagesPerSheet(splitAll(AUTOMATIC_ALL, sheets, 3, null))).toEqual([1, 2, 2, 2, 2, 2]);
});

test('a sheet goes back to its own gutter, also under a cut for all', () => {
  const found = { top: 0.52, bottom: 0.52 };
  expect(automaticOne(keepWhole(AUTOMATIC_ALL, 1), shaped(1.4), 1, found)).toEqual(AUTOMATIC_ALL);
  const all = splitAll(AUTOMATIC_ALL, sheets, 1, cut);
  expect(automaticOne(all, shaped(1.4), 1, found).sheetOverrides).toEqual({ 1: { kind: 'split', cut: found } });
});

test('a near-square sheet stays split when it goes back to automatic, alone or with all', () => {
  const mended = splitOne(splitOne(AUTOMATIC_ALL, 3, cut), 1, cut);
  const atItsGutter = { kind: 'split', cut: null };
  expect(automaticOne(mended, sheets[3]!, 3, cut).sheetOverrides[3]).toEqual(atItsGutter);
  expect(automaticAll(mended, sheets).sheetOverrides).toEqual({ 3: atItsGutter });
});

test('a near-square sheet amid split ones is offered its split until the reader rules on it', () => {
  const offered = (rulings: SplitRulings, all = sheets) =>
    [...all.keys()].filter((at) => isPassedOver(rulings, all, at));
  expect(offered(AUTOMATIC_ALL)).toEqual([3, 4]);
  expect(offered(keepWhole(splitOne(AUTOMATIC_ALL, 3, null), 4))).toEqual([]);
  expect(offered(AUTOMATIC_ALL, [1, 1, 1].map(shaped))).toEqual([]);
});
