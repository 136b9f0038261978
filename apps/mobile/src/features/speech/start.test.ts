import { expect, test } from 'vitest';
import { firstInView, nearestTo } from './start';

const line = (x: number, y: number, w = 0.4) => [{ x, y, w, h: 0.02 }];
const TITLE_AND_COLUMNS = [line(0.1, 0.05, 0.8), line(0.1, 0.2), line(0.1, 0.6), line(0.55, 0.2), line(0.55, 0.6)];

test('listening starts in the column in view, below what has been scrolled past', () => {
  const from = (x: number, y: number) => firstInView(TITLE_AND_COLUMNS, { x, y }, 'ltr');
  expect([from(0.11, 0), from(0.11, 0.5), from(0.56, 0.1), from(0.56, 0.5), from(0.56, 0.9)]).toEqual([0, 2, 3, 4, 5]);
});

test('listening from a word starts at its sentence', () => {
  expect(nearestTo(TITLE_AND_COLUMNS, { x: 0.7, y: 0.21 })).toBe(3);
});
