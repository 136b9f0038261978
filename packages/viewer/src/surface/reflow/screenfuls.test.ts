import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { between } from '../test/scenes.ts';
import { screenfulAround, screenfulsOf } from './screenfuls.ts';

const ROOM = 500;

const breaksOf = (tallest: number) =>
  fc.array(fc.integer({ min: 14, max: tallest }), { minLength: 1, maxLength: 120, size: 'max' }).map((heights) => {
    let y = 0;
    return heights.map((height) => (y += height));
  });

test('screenfuls show all of a page once, fit the screen and cut through no line, wherever they are anchored', async () => {
  await fc.assert(
    fc.property(breaksOf(ROOM), fc.option(between(0, 0.999)), between(0, ROOM), (breaks, share, offset) => {
      const anchor = share === null ? undefined : { y: share * breaks.at(-1)!, offset };
      const screenfuls = screenfulsOf(breaks, ROOM, anchor);
      expect(screenfuls.map(({ top }) => top)).toEqual([0, ...screenfuls.slice(0, -1).map(({ bottom }) => bottom)]);
      expect(screenfuls.at(-1)!.bottom).toBe(breaks.at(-1));
      for (const { top, bottom } of screenfuls) {
        expect(breaks).toContain(bottom);
        expect(bottom - top).toBeLessThanOrEqual(ROOM);
      }
    }),
  );
});

test('the anchored line shows where it was, to within a line or two', async () => {
  await fc.assert(
    fc.property(breaksOf(30), between(0, 0.999), between(0, 400), (breaks, share, offset) => {
      const y = share * breaks.at(-1)!;
      fc.pre(y >= offset);
      const screenfuls = screenfulsOf(breaks, ROOM, { y, offset });
      expect(Math.abs(y - screenfuls[screenfulAround(screenfuls, y)]!.top - offset)).toBeLessThanOrEqual(30);
    }),
  );
});

test('what is taller than the screen is still shown whole, in turn', () => {
  expect(screenfulsOf([20, 1120], ROOM).map(({ bottom }) => bottom)).toEqual([20, 520, 1020, 1120]);
});

test('a last line is not left alone on a screen', () => {
  const lines = Array.from({ length: 76 }, (_, at) => 20 * (at + 1));
  expect(screenfulsOf(lines, ROOM).map(({ top, bottom }) => (bottom - top) / 20)).toEqual([25, 25, 18, 8]);
});
