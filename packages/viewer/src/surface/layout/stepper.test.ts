import { centreOf, type Rect } from '@reader/pages';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { between, BOOK_PAGE, pagesOf, sceneOf } from '../test/scenes.ts';
import { aimAt, bringClear, currentPage, openPage } from './aim.ts';
import { anchoredOn, boxOf, type Camera, clearBox, constrain, layOutPages, rectIn, type Scene } from './camera.ts';
import { type Origin, Stepper } from './stepper.ts';

const START = { page: 0, x: 0, y: 0, zoom: 1 };
const LINE = 0.0125;

/** A page is bands down its length, each of one to three columns. */
const anyPage = fc
  .array(fc.record({ columns: fc.integer({ min: 1, max: 3 }), lines: fc.integer({ min: 1, max: 40 }) }), {
    maxLength: 4,
  })
  .map((bands) => {
    const squeeze = Math.min(1, 60 / bands.reduce((sum, { lines }) => sum + lines, 0));
    let y = 0.05;
    return bands.flatMap(({ columns, lines }) => {
      const [top, h, pitch] = [y, Math.ceil(lines * squeeze) * LINE, 0.88 / columns];
      y += h + 0.02;
      return Array.from({ length: columns }, (_, at): Rect => ({ x: 0.07 + at * pitch, y: top, w: pitch - 0.02, h }));
    });
  });

const anyBook = fc
  .record({
    pages: fc.array(anyPage, { minLength: 1, maxLength: 4 }),
    viewport: fc.constantFrom(
      { width: 320, height: 568 },
      { width: 390, height: 844 },
      { width: 844, height: 390 },
      { width: 1180, height: 820 },
    ),
    continuous: fc.boolean(),
    covered: fc.constantFrom({ top: 0, bottom: 0 }, { top: 70, bottom: 90 }),
  })
  .map(({ pages, ...changes }) => sceneOf(pagesOf(pages.length), { ...changes, blocksOf: (page) => pages[page]! }));

const linesOf = (scene: Scene) =>
  Array.from({ length: scene.pageCount }, (_, page) =>
    scene.blocksOf(page)!.flatMap((block) =>
      Array.from({ length: Math.round(block.h / LINE) }, (_, line) => ({
        page,
        rect: { ...block, y: block.y + line * LINE, h: 0.8 * LINE },
      })),
    ),
  ).flat();

function isInView(scene: Scene, camera: Camera, { page, rect }: { page: number; rect: Rect }): boolean {
  const box = layOutPages(scene, camera).find((laid) => laid.page === page)?.box;
  if (!box) return false;
  const [{ x, y, w, h }, clear] = [rectIn(box, rect), clearBox(scene)];
  return x >= clear.x - 1 && x + w <= clear.x + clear.w + 1 && y >= clear.y - 1 && y + h <= clear.y + clear.h + 1;
}

/** The views from this one to the book's end. */
function walk(scene: Scene, stepper: Stepper, camera: Camera, by: 1 | -1, most = 400): Camera[] {
  const views = [camera];
  let from: Origin = { camera, page: currentPage(scene, camera, by), destination: null };
  for (let step = stepper.peek(scene, from, by); step && views.length <= most; step = stepper.peek(scene, from, by)) {
    stepper.take(scene, from, by, step);
    const { destination } = step;
    const page = destination && 'page' in destination ? destination.page : currentPage(scene, step.camera, by);
    from = { camera: step.camera, page, destination };
    views.push(step.camera);
  }
  return views;
}

function expectAllShownInOrder(scene: Scene, views: Camera[], lines: ReturnType<typeof linesOf>): void {
  let read = 0;
  for (const view of views) while (lines[read] && isInView(scene, view, lines[read]!)) read++;
  expect(lines.slice(read)).toEqual([]);
  expect(views.length).toBeLessThan(400);
}

function doubleTapped(scene: Scene, share: number) {
  const lines = linesOf(scene);
  const first = Math.floor(share * lines.length);
  fc.pre(first < lines.length);
  const { page, rect } = lines[first]!;
  const stepper = new Stepper(1);
  const whole = bringClear(scene, aimAt(scene, { page, ...centreOf(rect) }, 1), rect);
  const camera = stepper.zoomIn(scene, whole, centreOf(rectIn(boxOf(scene, whole), rect)));
  fc.pre(stepper.isFitted);
  return { lines, first, stepper, camera };
}

test('from any fitted block, "next" shows every later line in order, and "previous" retraces it', async () => {
  await fc.assert(
    fc.property(anyBook, between(0, 1), (scene, share) => {
      const { lines, first, stepper, camera } = doubleTapped(scene, share);
      const views = walk(scene, stepper, camera, 1);
      expectAllShownInOrder(scene, views, lines.slice(first + 1));
      const back = walk(scene, stepper, views.at(-1)!, -1, views.length - 1).reverse();
      expect(back).toEqual(views.map((view) => ({ ...view, x: expect.closeTo(view.x), y: expect.closeTo(view.y) })));
    }),
    { numRuns: 300 },
  );
});

test('from any fitted block, "previous" shows every earlier line', async () => {
  await fc.assert(
    fc.property(anyBook, between(0, 1), (scene, share) => {
      const { lines, first, stepper, camera } = doubleTapped(scene, share);
      expectAllShownInOrder(scene, walk(scene, stepper, camera, -1), lines.slice(0, first).reverse());
    }),
    { numRuns: 300 },
  );
});

test('at any zoom that a pinch leaves, and at none, "next" shows every line', async () => {
  await fc.assert(
    fc.property(anyBook, fc.constantFrom(1, 1.3, 2, 5), (book, zoom) => {
      const scene = { ...book, covered: { top: 0, bottom: 0 } };
      const stepper = new Stepper(zoom);
      const start = stepper.enter(scene, { ...START, zoom }, 0, 'head');
      stepper.correct(start);
      const views = walk(scene, stepper, start.camera, 1);
      expect(linesOf(scene).filter((line) => !views.some((view) => isInView(scene, view, line)))).toEqual([]);
      expect(Math.max(...views.map((view) => view.zoom))).toBeLessThanOrEqual(zoom);
    }),
    { numRuns: 300 },
  );
});

test('a double tap fits the column, and where that would change nothing it simply enlarges', () => {
  const column = { x: 0.52, y: 0.1, w: 0.4, h: 0.8 };
  const zoomIn = (blocks: Rect[]) =>
    new Stepper(1).zoomIn(sceneOf(pagesOf(9), { blocksOf: () => blocks }), { ...START, page: 4 }, { x: 300, y: 300 });
  const shown = rectIn(boxOf(sceneOf(pagesOf(9)), zoomIn([column])), column);
  expect([shown.x, shown.w]).toEqual([expect.closeTo(10), expect.closeTo(380)]);
  expect([zoomIn([]).zoom, zoomIn([{ ...column, x: 0, w: 1 }]).zoom]).toEqual([2, 2]);
});

test('a sideways phone fits a page to its width and goes by screenfuls, but shows a slide whole', () => {
  const sideways = { continuous: false, viewport: { width: 844, height: 390 } };
  const scene = sceneOf([BOOK_PAGE, { width: 1600, height: 900 }], sideways);
  const views = walk(scene, new Stepper(1), openPage(scene, START, 0), 1);
  expect(views.map((view) => [view.page, Math.round(view.y), boxOf(scene, view).w])).toEqual([
    [0, 0, 844],
    [0, -343, 844],
    [0, -686, 844],
    [0, -876, 844],
    [1, 0, 693],
  ]);
});

test('any part of any page can be brought clear of the bars', async () => {
  await fc.assert(
    fc.property(anyBook, fc.nat(3), between(0, 0.99), (scene, anyPage, y) => {
      const page = anyPage % scene.pageCount;
      const rect = { x: 0.4, y, w: 0.1, h: 0.01 };
      const camera = bringClear(scene, anchoredOn(scene, openPage(scene, START, page), page), rect);
      expect(isInView(scene, constrain(scene, camera), { page, rect })).toBe(true);
    }),
  );
});

test.each([
  ['ltr', -400, 0],
  ['rtl', 0, -400],
] as const)('a swipe at the end of %s lines too long for the screen leads to their start', (direction, end, start) => {
  const blocksOf = () => [{ x: 0.1, y: 0.1, w: 0.8, h: 0.8 }];
  const scene = sceneOf(pagesOf(2), { continuous: false, direction, blocksOf });
  const camera = { page: 0, x: end, y: 0, zoom: 2 };
  const step = new Stepper(2).peek(scene, { camera, page: 0, destination: null }, 1, true)!;
  expect(step.camera).toMatchObject({ page: 0, x: start, zoom: 2 });
  expect(step.camera.y).toBeLessThan(0);
});
