import { NO_INSETS } from '@reader/pages';
import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { anyView, between, BOOK_PAGE, pagesOf, sceneOf } from '../test/scenes.ts';
import { aimAt, currentPage, openPage, readingPoint, reveal, spotOn, stepThroughPages } from './aim.ts';
import {
  anchoredAt,
  anchoredOn,
  boxOf,
  constrain,
  fractionIn,
  PAGE_GAP,
  layOutPages,
  rectIn,
  zoomedAbout,
} from './camera.ts';

const START = { page: 0, x: 0, y: 0, zoom: 1 };

describe('the column', () => {
  test('gives every page the full width, whatever its size', () => {
    const scene = sceneOf([{ width: 100, height: 50 }, { width: 2000, height: 2000 }, BOOK_PAGE]);
    expect(layOutPages(scene, START).map(({ box }) => box)).toEqual([
      { x: 0, y: 0, w: 400, h: 200 },
      { x: 0, y: 200 + PAGE_GAP, w: 400, h: 400 },
      { x: 0, y: 600 + 2 * PAGE_GAP, w: 400, h: 600 },
    ]);
  });

  test('looks only at nearby pages of a long book', () => {
    const shapeOf = vi.fn((_page: number) => BOOK_PAGE);
    const scene = sceneOf([], { pageCount: 1_000_000, shapeOf });
    layOutPages(scene, constrain(scene, { ...START, page: 500_000 }));
    expect(shapeOf.mock.calls.every(([page]) => Math.abs(page - 500_000) < 3)).toBe(true);
  });

  test('keeps the anchor still when a page above it changes size', () => {
    const shapes = pagesOf(9);
    const camera = { ...START, page: 5, y: 300 };
    shapes[4] = { width: 400, height: 900 };
    expect(layOutPages(sceneOf(shapes), camera).map(({ box }) => box.y)).toEqual([300 - 900 - PAGE_GAP, 300]);
  });

  test('reports the last page at its end, though that page is short', () => {
    const scene = sceneOf(pagesOf(20, { width: 400, height: 100 }));
    expect(currentPage(scene, openPage(scene, START, 19), 1)).toBe(19);
    expect(currentPage(scene, START, -1)).toBe(0);
  });

  test('turns to the next page, but by screenfuls through a page longer than the screen', () => {
    expect(stepThroughPages(sceneOf(pagesOf(9)), START, 0, 1)).toEqual({
      entered: { page: 1, end: 'head' },
      camera: { ...START, page: 1 },
    });
    const long = sceneOf(pagesOf(9, { width: 400, height: 2000 }));
    expect(stepThroughPages(long, START, 0, 1)).toEqual({ camera: { ...START, y: -704 } });
    expect(stepThroughPages(long, { ...START, page: 3 }, 3, -1)).toEqual({ camera: { ...START, page: 3, y: 704 } });
  });
});

test('a constrained view is stable, and shows a page', async () => {
  await fc.assert(
    fc.property(anyView, ({ scene, camera }) => {
      const once = constrain(scene, camera);
      const twice = constrain(scene, once);
      expect(twice.x).toBeCloseTo(once.x, 5);
      expect(twice.y).toBeCloseTo(once.y, 5);
      expect(layOutPages(scene, once).some(({ box }) => box.y < scene.viewport.height && box.y + box.h > 0)).toBe(true);
    }),
  );
});

test('aiming at the spot that a view reports gives that view again', async () => {
  await fc.assert(
    fc.property(anyView, ({ scene, camera: wild }) => {
      const camera = anchoredAt(scene, constrain(scene, wild), readingPoint(scene).y);
      const spot = spotOn(scene, camera, camera.page);
      fc.pre(spot.y > 0 && spot.y < 1);
      const again = aimAt(scene, spot, camera.zoom);
      expect(again.x).toBeCloseTo(camera.x, 4);
      expect(again.y).toBeCloseTo(camera.y, 4);
    }),
  );
});

test('zooming keeps the print under the fingers', async () => {
  await fc.assert(
    fc.property(anyView, between(1, 8), ({ scene, camera }, zoom) => {
      const finger = { x: 120, y: 250 };
      const other = scene.continuous ? scene.pageCount - 1 : camera.page;
      const [before, after] = [camera, zoomedAbout(camera, finger, zoom)].map((view) =>
        fractionIn(boxOf(scene, anchoredOn(scene, view, other)), finger),
      );
      expect(after?.x).toBeCloseTo(before!.x, 5);
      expect(after?.y).toBeCloseTo(before!.y, 5);
    }),
  );
});

test('a single page fits inside the safe area, centred', () => {
  const safeArea = { ...NO_INSETS, left: 50, bottom: 20 };
  const scene = sceneOf(pagesOf(3), { continuous: false, viewport: { width: 850, height: 620 }, safeArea });
  expect(boxOf(scene, constrain(scene, START))).toEqual({ x: 250, y: 0, w: 400, h: 600 });
});

test('revealing moves the view only for what is out of sight', () => {
  const scene = sceneOf(pagesOf(9));
  const camera = { ...START, page: 4, zoom: 3 };
  expect(reveal(scene, camera, { x: 0.1, y: 0.2, w: 0.1, h: 0.02 })).toEqual(camera);
  const far = { x: 0.7, y: 0.9, w: 0.1, h: 0.02 };
  expect(rectIn(boxOf(scene, reveal(scene, camera, far)), far)).toMatchObject({
    x: expect.closeTo(140),
    y: expect.closeTo(200),
  });
});
