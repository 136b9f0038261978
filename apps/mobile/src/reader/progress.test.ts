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
  expect(
    progressChanges(
      { status, currentPage, pageCount, place: { sheet: currentPage - 1, x: 0, y: 0 } } as Book,
      position,
    ),
  ).toMatchObject({
    status: expected,
    currentPage: to,
  });
});

test('turning Split off, or the direction round, on the last sheet does not finish the book', () => {
  const place = { sheet: 7, x: 0.25, y: 0 };
  const book = { status: 'reading', currentPage: 15, pageCount: 16, place } as Book;
  expect(progressChanges(book, { place: { ...place, y: 0.1 }, page: 7, pageCount: 8 }).status).toBe('reading');
  expect(progressChanges(book, { place, page: 15, pageCount: 16 }).status).toBe('reading');
});
