import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  autoInsets,
  frameOf,
  type Insets,
  MAX_CROP_INSET,
  type Page,
  type Rect,
  sampledPages,
  WHOLE,
} from '../index.ts';

const frame = frameOf({ sheet: 0, side: 'whole' }, { width: 600, height: 840 });
const measured = (box: Rect | null, ...outliers: Rect[]) => ({ frame, print: { box, outliers } });
const USUAL = { x: 0.2, y: 0.1, w: 0.6, h: 0.8 };
const samples = [USUAL, USUAL, null, USUAL, WHOLE].map((box) => measured(box));
const percent = ({ top, right, bottom, left }: Insets) =>
  [top, right, bottom, left].map((inset) => Math.round(100 * inset));

it.each<[string, Rect | null, number[]]>([
  ['adds 2% to the usual box, whatever a cover or a blank among the samples says', USUAL, [8, 18, 8, 18]],
  ['keeps a sparse page at the same scale', { x: 0.4, y: 0.3, w: 0.2, h: 0.05 }, [8, 18, 8, 18]],
  ['keeps a blank page at the same scale', null, [8, 18, 8, 18]],
  ['follows print that has wandered', { ...USUAL, x: 0.25 }, [8, 13, 8, 23]],
  ['widens for a wide formula', { ...USUAL, w: 0.7 }, [8, 8, 8, 18]],
])('%s', (_, box, expected) => {
  expect(percent(autoInsets(measured(box), samples))).toEqual(expected);
});

it('drops a stamp that the samples repeat, and keeps a note that they do not', () => {
  const stamp = { x: 0.96, y: 0.03, w: 0.01, h: 0.94 };
  const note = { x: 0.03, y: 0.3, w: 0.04, h: 0.2 };
  const stamped = [USUAL, USUAL, USUAL].map((box) => measured(box, stamp));
  expect(percent(autoInsets(measured(USUAL, stamp), stamped))).toEqual([8, 18, 8, 18]);
  expect(percent(autoInsets(measured(USUAL, stamp, note), stamped))).toEqual([8, 18, 8, 1]);
  expect(percent(autoInsets(stamped[0]!, stamped.slice(0, 1)))).toEqual([1, 1, 1, 18]);
});

it('never clips print or passes the cap', async () => {
  const share = fc.integer({ min: 0, max: 100 }).map((n) => n / 100);
  const rect = fc.tuple(share, share, share, share).map(([x, y, w, h]) => ({ x, y, w: w * (1 - x), h: h * (1 - y) }));
  await fc.assert(
    fc.property(rect, fc.array(fc.option(rect), { maxLength: 5 }), (box, others) => {
      const { top, right, bottom, left } = autoInsets(
        measured(box),
        others.map((other) => measured(other)),
      );
      expect(
        Math.min(box.x - left, box.y - top, 1 - right - box.x - box.w, 1 - bottom - box.y - box.h),
      ).toBeGreaterThan(-1e-9);
      expect([top, right, bottom, left].every((inset) => inset >= 0 && inset <= MAX_CROP_INSET)).toBe(true);
    }),
  );
});

it('samples the same five pages for every page on one side', () => {
  const pages = Array.from({ length: 100 }, (_, page): Page => ({
    sheet: page >> 1,
    side: page % 2 ? 'right' : 'left',
  }));
  expect(sampledPages(pages, 3)).toEqual([11, 31, 51, 71, 91]);
  expect(sampledPages(pages, 77)).toEqual(sampledPages(pages, 3));
});
