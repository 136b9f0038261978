import type { Book } from '@reader/core';
import { expect, test } from 'vitest';
import { progressChanges } from './progress';

test.each([
  ['new', 1, 1, 10, 'new'],
  ['new', 1, 2, 10, 'reading'],
  ['new', 1, 10, 10, 'read'],
  ['new', 1, 1, 1, 'read'],
  ['new', 10, 10, 10, 'reading'],
  ['reading', 9, 10, 10, 'read'],
  ['reading', 10, 10, 10, 'reading'],
  ['reading', 5, 1, 10, 'reading'],
  ['read', 10, 3, 10, 'read'],
] as const)('a %s book, from page %i to %i of %i, is %s', (status, currentPage, to, pageCount, expected) => {
  const position = { place: { sheet: to - 1, x: 0, y: 0 }, page: to - 1, pageCount };
  expect(progressChanges({ status, currentPage, pageCount } as Book, position)).toMatchObject({
    status: expected,
    currentPage: to,
  });
});
