import { expect, test } from 'vitest';
import { wordAt, wordToward } from './word-picking.ts';

/** A long line of two words, over a short line of one. */
const BOXES = [
  { x: 0, y: 0, w: 100, h: 12 },
  { x: 110, y: 0, w: 100, h: 12 },
  { x: 0, y: 10, w: 170, h: 12 },
];

test('a finger takes the word under it, or one within reach', () => {
  expect(wordAt(BOXES, { x: 120, y: 5 }, 14)).toBe(1);
  expect(wordAt(BOXES, { x: 40, y: 30 }, 14)).toBe(2);
  expect(wordAt(BOXES, { x: 40, y: 60 }, 14)).toBeNull();
  expect(wordAt([], { x: 0, y: 0 }, 14)).toBeNull();
});

test('where lines overlap, the nearer middle wins', () => {
  expect([10.5, 11.5].map((y) => wordAt(BOXES, { x: 40, y }, 14))).toEqual([0, 2]);
});

test('a handle past the end of a short line stays on that line', () => {
  expect(wordToward(BOXES, { x: 190, y: 19 })).toBe(2);
});
