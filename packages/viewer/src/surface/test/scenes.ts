import { NO_INSETS, type Size } from '@reader/pages';
import * as fc from 'fast-check';
import type { Scene } from '../layout/camera.ts';

export const BOOK_PAGE: Size = { width: 400, height: 600 };

export const sceneOf = (shapes: Size[], changes: Partial<Scene> = {}): Scene => ({
  viewport: { width: 400, height: 800 },
  safeArea: NO_INSETS,
  covered: { top: 0, bottom: 0 },
  reserved: 0,
  continuous: true,
  direction: 'ltr',
  pageCount: shapes.length,
  shapeOf: (page) => shapes[page] ?? BOOK_PAGE,
  wrappedShapeOf: () => null,
  blocksOf: () => null,
  groupOf: (page) => [page],
  beside: (page, by) => (page + by >= 0 && page + by < (changes.pageCount ?? shapes.length) ? page + by : null),
  ...changes,
});

export const pagesOf = (count: number, shape = BOOK_PAGE): Size[] => Array.from({ length: count }, () => shape);

export const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

const shape = fc.record({ width: fc.integer({ min: 20, max: 3000 }), height: fc.integer({ min: 20, max: 3000 }) });

/** Books of mixed page sizes on any screen, with a view somewhere in them that may be out of bounds. */
export const anyView = fc
  .record({
    shapes: fc.array(shape, { minLength: 1, maxLength: 40 }),
    viewport: fc.record({ width: fc.integer({ min: 300, max: 1400 }), height: fc.integer({ min: 300, max: 1400 }) }),
    continuous: fc.boolean(),
    direction: fc.constantFrom('ltr' as const, 'rtl' as const),
    camera: fc.record({ page: fc.nat(), x: between(-9000, 900), y: between(-9000, 900), zoom: between(1, 8) }),
  })
  .map(({ shapes, camera, ...changes }) => ({
    scene: sceneOf(shapes, { ...changes, safeArea: { top: 40, right: 0, bottom: 20, left: 0 } }),
    camera: { ...camera, page: camera.page % shapes.length },
  }));
