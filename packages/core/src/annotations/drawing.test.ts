import { frameOf, pointOnPage } from '@reader/pages';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { annotationSchema, MAX_STROKE_POINTS } from '../records/index.ts';
import { newAnnotation } from './annotation.ts';
import {
  boxOnSheet,
  partsInside,
  splitStroke,
  type Stroke,
  strokeOnSheet,
  strokesLeft,
  withStrokes,
} from './drawing.ts';

const SHEET = { width: 800, height: 600 };
const stroke = (width: number, ...points: [number, number][]): Stroke => ({
  tool: 'pen',
  width,
  points: points.map(([x, y]) => [x, y, 0.5]),
});

test.each([
  [1, 1],
  [5000, 1],
  [5001, 2],
  [9999, 2],
  [10_000, 3],
])('a stroke of %i points is kept as %i, joined end to start', (count, expected) => {
  const whole = stroke(0.01, ...Array.from({ length: count }, (_, at): [number, number] => [at / count, 0.5]));
  const parts = splitStroke(whole);
  expect(parts).toHaveLength(expected);
  expect(parts.every(({ points }) => points.length <= MAX_STROKE_POINTS)).toBe(true);
  expect(parts.flatMap(({ points }, at) => points.slice(at > 0 ? 1 : 0))).toEqual(whole.points);
});

test('a point drawn on a split, straightened, cropped page is shown where it was drawn', async () => {
  const split = { cut: { top: 0.52, bottom: 0.49 }, tilt: 2 };
  const frame = frameOf({ sheet: 3, side: 'right' }, SHEET, split, { top: 0.1, right: 0.05, bottom: 0, left: 0.2 });
  const box = { x: -40, y: 100, w: 500, h: 700 };
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  await fc.assert(
    fc.property(share, share, (x, y) => {
      const saved = strokeOnSheet(stroke(3, [box.x + x * box.w, box.y + y * box.h]), { box, frame }, SHEET);
      const shown = pointOnPage(frame, { x: saved.points[0]![0], y: saved.points[0]![1] });
      expect(Math.hypot(shown.x - x, shown.y - y)).toBeLessThan(1e-4);
      expect(((saved.width * SHEET.width) / frame.size.width) * box.w).toBeCloseTo(3);
    }),
  );
});

const PAGES = [0, 1].map((sheet) => ({
  box: { x: 0, y: sheet * 110, w: 100, h: 100 },
  frame: frameOf({ sheet, side: 'whole' }, SHEET),
}));

test('a stroke that crosses to the next page and back is cut at the edges, and keeps its course', () => {
  const crossing = stroke(3, [10, 80], [50, 160], [90, 80]);
  expect(partsInside(crossing, PAGES[0]!.box)).toEqual([
    stroke(3, [10, 80], [20, 100]),
    stroke(3, [80, 100], [90, 80]),
  ]);
  expect(partsInside(crossing, PAGES[1]!.box)).toEqual([stroke(3, [25, 110], [50, 160], [75, 110])]);
  expect(partsInside(stroke(3, [50, 50]), PAGES[0]!.box)).toEqual([stroke(3, [50, 50])]);
  expect(partsInside(stroke(3, [50, 105]), PAGES[0]!.box)).toEqual([]);
});

test('a dragged box takes in part of the page that it covers most', () => {
  expect(boxOnSheet({ x: 50, y: 90, w: 80, h: 70 }, PAGES)).toEqual({
    sheet: 1,
    rect: { x: 0.5, y: 0, w: 0.5, h: 0.5 },
  });
  expect(boxOnSheet({ x: 10, y: 102, w: 80, h: 5 }, PAGES)).toBeNull();
});

test('the eraser takes what it crosses between two points, and what it only touches', () => {
  const [line, dot] = [stroke(0.004, [0.1, 0.5], [0.9, 0.5]), stroke(0.004, [0.5, 0.8])];
  const after = (...path: [number, number][]): Stroke[] => strokesLeft([line, dot], stroke(0.02, ...path), SHEET);
  expect(after([0.3, 0.1], [0.3, 0.9])).toEqual([dot]);
  expect(after([0.5, 0.814])).toEqual([line]);
  expect(after([0.5, 0.82])).toEqual([line, dot]);
});

test('a drawing goes with its last stroke, and comes back valid', () => {
  const blank = newAnnotation(
    { id: 'a', bookId: 'b', type: 'drawing', color: '#111827' },
    { text: '', place: { sheet: 0, x: 0, y: 0 }, rects: [] },
  );
  const erased = withStrokes(blank, []);
  const restored = withStrokes(erased, [stroke(0.01, [0.25, 0.5], [0.75, 0.5])]);
  expect(annotationSchema.parse(erased).deleted).toBe(true);
  expect(annotationSchema.parse(restored)).toMatchObject({ deleted: false, rect: { x: 0.25, y: 0.5, w: 0.5, h: 0 } });
  const commented = withStrokes({ ...restored, text: 'Why?' }, []);
  expect(commented).toMatchObject({ deleted: false, type: 'sticker', text: 'Why?', rect: restored.rect });
  expect(withStrokes(commented, restored.strokes).type).toBe('drawing');
  expect(restored.updatedAt > erased.updatedAt).toBe(true);
});
