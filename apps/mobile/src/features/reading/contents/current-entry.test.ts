import { expect, test } from 'vitest';
import { currentEntry } from './current-entry';

const spots = [{ page: 2, y: 0.1 }, { page: 2, y: 0.2 }, null, { page: 9, y: 0 }, { page: 4, y: 0.6 }];

test.each([
  ['before the first heading', 0, 0, -1],
  ['a chapter, when its first section starts just below it', 2, 0, 0],
  ['the section that was jumped to', 2, 0.2, 1],
  ['the last heading passed', 4, 0.1, 1],
  ['a heading that is out of order', 6, 0, 4],
  ['the last heading, to the end', 50, 0, 3],
])('marks %s', (_, page, y, index) => {
  expect(currentEntry(spots, { page, y })).toBe(index);
});

test('of entries that name the same whole page, marks the first at its top and the last further down', () => {
  const top = { page: 3, y: 0 };
  expect([0.1, 0.5].map((y) => currentEntry([top, top], { page: 3, y }))).toEqual([0, 1]);
});
