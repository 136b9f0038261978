import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { constrain, layOutPages, type Camera, type Scene } from '../layout/camera.ts';
import { anyView, between, pagesOf, sceneOf } from '../test/scenes.ts';
import { bytesOf, isPicture, type PlanInput, PICTURE_BUDGET_BYTES, planWork } from './plan.ts';
import { type Job, Runner } from './runner.ts';
import { MAX_PICTURE_PIXELS, MAX_PICTURE_SIDE, stripsOf, tilesInView } from './tiles.ts';

const BOOK = sceneOf(pagesOf(100));
const MIDDLE = { page: 50, x: 0, y: 0, zoom: 1 };

function plan(scene: Scene, camera: Camera, changes: Partial<PlanInput> = {}) {
  const visible = layOutPages(scene, camera);
  const focus = visible[0]!.page;
  return planWork({
    scene,
    camera,
    focus,
    visible,
    travel: 1,
    motion: 'moving',
    pixelRatio: 3,
    isSettled: () => true,
    next: { ...camera, page: Math.min(camera.page + 1, scene.pageCount - 1) },
    followsColumns: false,
    ...changes,
  });
}

const brief = (...args: Parameters<typeof plan>) => plan(...args).map(({ kind, page }) => `${kind} ${page}`);

describe('the plan', () => {
  test('puts what is in view first, then the direction of travel', () => {
    expect(plan(BOOK, MIDDLE).map(({ page }) => page)).toEqual([50, 51, 52, 53, 49]);
    expect(plan(BOOK, MIDDLE, { travel: -1 }).map(({ page }) => page)).toEqual([50, 51, 49, 48, 52]);
  });

  test('looks fewer pages ahead when zoomed in', () => {
    const wholes = brief(BOOK, { ...MIDDLE, zoom: 8 }).filter((task) => task.startsWith('whole'));
    expect(wholes).toEqual(['whole 50', 'whole 51', 'whole 49']);
  });

  test('reads text only at rest', () => {
    expect(brief(BOOK, MIDDLE)).not.toContain('text 50');
    expect(brief(BOOK, MIDDLE, { motion: 'none' })).toContain('text 50');
  });

  test('paints no page that an unsettled one could still push', () => {
    const tasks = brief(BOOK, MIDDLE, { isSettled: (page) => page !== 51 });
    expect(tasks.slice(0, 5)).toEqual(['whole 50', 'frame 51', 'frame 52', 'frame 53', 'whole 49']);
  });

  test('asks for tiles only when zoomed, and not during the pinch', () => {
    const zoomed = { ...MIDDLE, zoom: 8 };
    expect(brief(BOOK, MIDDLE)).not.toContain('tile 50');
    expect(brief(BOOK, zoomed, { motion: 'zooming' })).not.toContain('tile 50');
    expect(plan(BOOK, zoomed).filter((task) => task.kind === 'tile' && task.need === 'now')).toHaveLength(8);
  });

  test('has the next page ready at the zoom, one page at a time', () => {
    expect(brief({ ...BOOK, continuous: false }, { ...MIDDLE, zoom: 3 })).toContain('tile 51');
  });

  test('keeps every picture, and all that is out of sight, within its limit', async () => {
    await fc.assert(
      fc.property(anyView, between(1, 4), ({ scene, camera }, pixelRatio) => {
        const pictures = plan(scene, constrain(scene, camera), { pixelRatio }).filter(isPicture);
        for (const { tile } of pictures) {
          expect(tile.w * tile.h).toBeLessThan(MAX_PICTURE_PIXELS * 1.01);
          expect(Math.max(tile.w, tile.h)).toBeLessThanOrEqual(MAX_PICTURE_SIDE);
        }
        const bytes = pictures.reduce((sum, task) => sum + bytesOf(task), 0);
        expect(bytes <= PICTURE_BUDGET_BYTES || pictures.every(({ need }) => need === 'now')).toBe(true);
      }),
    );
  });
});

test('tiles cover every visible point of a page once, and none lies out of sight', async () => {
  const screen = { x: 0, y: 0, w: 400, h: 800 };
  await fc.assert(
    fc.property(
      between(-3000, 300),
      between(-4000, 700),
      between(0, 0.999),
      between(0, 0.999),
      (x, y, across, down) => {
        const tiles = tilesInView({ width: 9600, height: 14400 }, { x, y, w: 3200, h: 4800 }, screen);
        const [px, py] = [(across * screen.w - x) * 3, (down * screen.h - y) * 3].map((at) => at + 1e-6) as [
          number,
          number,
        ];
        const holding = tiles.filter(
          (tile) => px >= tile.x && px < tile.x + tile.w && py >= tile.y && py < tile.y + tile.h,
        );
        expect(holding).toHaveLength(px >= 0 && px < 9600 && py >= 0 && py < 14400 ? 1 : 0);
        expect(tiles.length).toBeLessThanOrEqual(15);
      },
    ),
  );
});

test('strips overlap, and reach from the top of a picture to its foot', async () => {
  const side = fc.integer({ min: 1, max: MAX_PICTURE_SIDE });
  await fc.assert(
    fc.property(side, side, (w, h) => {
      const strips = stripsOf({ x: 768, y: 768, w, h });
      expect([strips[0]!.y, strips.at(-1)!.y + strips.at(-1)!.h]).toEqual([0, h]);
      strips.slice(1).forEach(({ y }, at) => expect(y).toBeLessThan(strips[at]!.y + strips[at]!.h));
      for (const strip of strips) expect(strip.w * strip.h).toBeLessThan(1_230_000);
    }),
  );
});

test('pages of one width share two sizes of strip, however they are cropped', () => {
  const heights = Array.from({ length: 500 }, (_, step) => 1002 + 3 * step);
  const strips = heights.flatMap((h) => stripsOf({ x: 0, y: 0, w: 1170, h }));
  expect(new Set(strips.map(({ h }) => h)).size).toBe(2);
  expect(strips.filter(({ y }) => y % 3 !== 0)).toEqual([]);
});

test('the runner fills its slots in order, cancels what drops out, and makes room for the most urgent', async () => {
  const started = new Map<string, { signal: AbortSignal; finish(): void }>();
  const job = (key: string): Job => ({
    key,
    run: (signal) => new Promise((finish) => void started.set(key, { signal, finish })),
  });
  const finished = vi.fn();
  const runner = new Runner(2, finished);
  runner.want(['a', 'b', 'c'].map(job));
  expect([...started.keys()]).toEqual(['a', 'b']);
  runner.want(['urgent', 'a', 'b', 'c'].map(job));
  expect([...started.keys()]).toEqual(['a', 'b', 'urgent']);
  runner.want(['urgent', 'c'].map(job));
  expect([...started].filter(([, { signal }]) => signal.aborted).map(([key]) => key)).toEqual(['a', 'b']);
  for (const key of ['a', 'c']) started.get(key)!.finish();
  await vi.waitFor(() => expect(finished).toHaveBeenCalledOnce());
});

test('a postponed job leaves its slot to the next, and is not cancelled once it has started', () => {
  const started = new Map<string, AbortSignal>();
  const job = (key: string, isPostponed = false): Job => ({
    key,
    isPostponed,
    run: (signal) => new Promise(() => void started.set(key, signal)),
  });
  const runner = new Runner(2, vi.fn());
  runner.want([job('a'), job('b', true), job('c')]);
  runner.want([job('a'), job('c', true)]);
  expect([...started].map(([key, { aborted }]) => [key, aborted])).toEqual([
    ['a', false],
    ['c', false],
  ]);
});
