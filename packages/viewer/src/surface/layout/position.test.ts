import { NO_INSETS, type SheetSplit } from '@reader/pages';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { Findings } from '../../engine/findings.ts';
import type { OpenBook } from '../../engine/open-book.ts';
import { between, sceneOf } from '../test/scenes.ts';
import { boxOf } from './camera.ts';
import { PrintedPages } from './printed-pages.ts';
import { ShownPages } from './shown-pages.ts';
import { Stepper } from './stepper.ts';
import { cameraFor, positionOf } from './position.ts';

const { signal } = new AbortController();
const LEANING: SheetSplit = { cut: { top: 0.42, bottom: 0.47 } };
const PRINT = { box: { x: 0.2, y: 0.1, w: 0.6, h: 0.8 }, outliers: [], columns: [] };

function setUp(mode: 'off' | 'auto', direction: 'ltr' | 'rtl' = 'ltr', findSplit = vi.fn(async () => LEANING)) {
  const sheets = Array.from({ length: 12 }, () => ({ width: 900, height: 600 }));
  const findShape: OpenBook['findShape'] = async ({ side }) => ({ tilt: side === 'left' ? 3 : -2 });
  const book = { sheets, findSplit, findShape, findPrint: async () => PRINT } as unknown as OpenBook;
  const onSplit = vi.fn();
  const printed = new PrintedPages(new Findings(book, { splits: { 3: LEANING }, onSplit }), {
    split: { enabled: true, direction, straighten: true, cutForAll: null, overrides: {} },
    crop: { mode, scope: 'all', insets: NO_INSETS, oddInsets: null, evenInsets: null },
  });
  const arrangement = { continuous: true, facing: false, wrapping: null };
  const frames = new ShownPages({ printed, sheets, hasMarks: () => false }, arrangement);
  const scene = sceneOf([], { direction, pageCount: 24, shapeOf: (page) => frames.at(page).size });
  return { frames, scene, findSplit, onSplit };
}

test('a gutter is found once for both halves, and not at all where it is known', async () => {
  const { frames, findSplit, onSplit } = setUp('off');
  for (const page of [0, 1, 6, 7]) await frames.settle(page, signal);
  expect(findSplit).toHaveBeenCalledOnce();
  expect(onSplit.mock.calls).toEqual([[0, LEANING]]);
});

test('a settled frame never changes, and a sheet that cannot be examined settles too', async () => {
  const { frames } = setUp(
    'auto',
    'ltr',
    vi.fn(() => Promise.reject(new Error('damaged'))),
  );
  const first = await frames.settle(0, signal);
  await frames.settle(6, signal);
  expect(frames.isSettled(0)).toBe(true);
  expect(frames.at(0)).toBe(first);
});

test('a cancelled page stays unsettled', async () => {
  const { frames } = setUp('auto');
  await expect(frames.settle(0, AbortSignal.abort())).rejects.toThrow();
  expect(frames.isSettled(0)).toBe(false);
});

test('the place reported for any view lies on the page reported', async () => {
  const views = fc.record({ page: fc.nat(23), x: between(-4000, 0), y: between(-4000, 800), zoom: between(1, 8) });
  const modes = fc.tuple(
    fc.constantFrom('off' as const, 'auto' as const),
    fc.constantFrom('ltr' as const, 'rtl' as const),
  );
  await fc.assert(
    fc.asyncProperty(modes, views, async ([mode, direction], camera) => {
      const { frames, scene } = setUp(mode, direction);
      for (let page = 0; page < 24; page++) await frames.settle(page, signal);
      const { page, place } = positionOf(scene, frames, { camera, travel: 1, destination: null });
      expect(frames.pageOf(place)).toBe(page);
    }),
  );
});

test('a jump reports the page or the place that was asked for', () => {
  const { frames, scene } = setUp('off');
  const start = { page: 0, x: 0, y: 0, zoom: 1 };
  const goTo = (destination: Parameters<typeof cameraFor>[3]) =>
    positionOf(scene, frames, {
      camera: cameraFor(scene, frames, new Stepper(1), destination, start),
      travel: 1,
      destination,
    });
  for (const page of [0, 9, 22, 23]) expect(goTo({ page }).page).toBe(page);
  const place = { sheet: 3, x: 0.48, y: 0.5 };
  expect(goTo({ place })).toEqual({ page: 7, place });
  expect(goTo({ page: 999 }).page).toBe(23);
});

test('between drawing tools a place is in view, and so is the head of its page if that is near', async () => {
  const { frames, scene: book } = setUp('off');
  const covered = { top: 60, bottom: 140 };
  await fc.assert(
    fc.property(between(480, 900), fc.boolean(), between(0, 0.99), (height, continuous, y) => {
      const scene = { ...book, viewport: { width: 320, height }, continuous, covered };
      const destination = { place: { sheet: 3, x: 0.2, y } };
      const box = boxOf(scene, cameraFor(scene, frames, new Stepper(1), destination, { page: 0, x: 0, y: 0, zoom: 1 }));
      expect(box.y + y * box.h).toBeGreaterThan(covered.top - 1);
      expect(box.y + y * box.h).toBeLessThan(height - covered.bottom + 1);
      if (y < 0.15) expect(box.y).toBeGreaterThan(covered.top - 1);
    }),
  );
});
