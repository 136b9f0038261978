import { type Point, transform } from '@reader/pages';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { stepThroughPages } from '../layout/aim.ts';
import { type Camera, constrain, type Scene } from '../layout/camera.ts';
import { between, pagesOf, sceneOf } from '../test/scenes.ts';
import { curlLeaf } from './curl.ts';
import type { DrawState } from './draw-state.ts';
import { CameraMover } from './camera-mover.ts';

const LEAF = { width: 400, height: 800 };
const STILL = { x: 0, y: 0 };
const PAGED = sceneOf(pagesOf(5), { continuous: false });

const areaOf = (points: Point[]): number =>
  Math.abs(points.reduce((sum, a, at) => sum + a.x * points.at(at - 1)!.y - a.y * points.at(at - 1)!.x, 0)) / 2;

describe('the curl', () => {
  test('lies flat at the start and has left the screen at the end', () => {
    expect(areaOf(curlLeaf(LEAF, 400, { x: 400, y: 400 }).front)).toBeCloseTo(400 * 800, -2);
    const { front, back } = curlLeaf(LEAF, 400, { x: -400, y: 400 });
    expect(Math.max(...[...front, ...back].map(({ x }) => x))).toBeLessThan(0.1);
  });

  test('carries the held point to the finger, on the back of the leaf', () => {
    const finger = { x: 150, y: 650 };
    const { mirror, back } = curlLeaf(LEAF, 800, finger);
    const atFinger = { x: expect.closeTo(finger.x), y: expect.closeTo(finger.y) };
    expect(transform(mirror, { x: 400, y: 800 })).toEqual(atFinger);
    expect(back).toContainEqual(atFinger);
  });

  test('never tears from the spine, and never shows more paper than there is', async () => {
    await fc.assert(
      fc.property(between(0, 800), between(-400, 400), between(-500, 1300), (gripY, x, y) => {
        const { front, back } = curlLeaf(LEAF, gripY, { x, y });
        expect(areaOf(front) + areaOf(back)).toBeLessThanOrEqual(400 * 800 + 1);
        for (const end of [0, 800]) {
          expect(Math.min(...[...front, ...back].map((point) => Math.hypot(point.x, point.y - end)))).toBeLessThan(25);
        }
      }),
    );
  });
});

function steer(scene: Scene, page: number, zoom = 1, style: 'curl' | 'slide' | 'instant' = 'slide') {
  const mover = new CameraMover(constrain(scene, { page, x: 0, y: 0, zoom }), {
    scene: () => scene,
    style: () => style,
    previewRange: () => null,
    swipeTarget: (by): Camera | null => stepThroughPages(scene, mover.camera, mover.camera.page, by)?.camera ?? null,
  });
  let now = 0;
  function rest(): DrawState[] {
    const state = [mover.stateAt((now += 16))];
    while (mover.isAnimating) state.push(mover.stateAt((now += 16)));
    return state;
  }
  function swipe(by: Point, velocity = STILL): DrawState[] {
    mover.startDrag({ x: 300, y: 400 }, by);
    mover.dragBy(by);
    mover.release(velocity);
    return rest();
  }
  return { mover, swipe, rest };
}

describe('turning by hand', () => {
  test.each([
    ['a long drag turns', -200, 0, 3],
    ['a short one falls back', -60, 0, 2],
    ['a short flick turns', -60, -1, 3],
    ['a long drag thrown back does not', -200, 1, 2],
    ['a drag to the right turns back', 200, 0, 1],
  ])('%s', (_, x, speed, page) => {
    const { mover, swipe } = steer(PAGED, 2);
    swipe({ x, y: 0 }, { x: speed, y: 0 });
    expect(mover.camera.page).toBe(page);
  });

  test('a right-to-left book turns the other way, and the last page turns no further', () => {
    const { mover, swipe } = steer({ ...PAGED, direction: 'rtl' }, 3);
    for (let times = 0; times < 2; times++) swipe({ x: 200, y: 0 });
    expect(mover.camera).toMatchObject({ page: 4, x: 0 });
  });

  test('zoomed in, a drag pans to the edge first, and the zoom is kept', () => {
    const { mover, swipe } = steer({ ...PAGED, shapeOf: () => ({ width: 400, height: 400 }) }, 2, 2);
    swipe({ x: -430, y: 0 }, { x: -2, y: 0 });
    expect(mover.camera).toMatchObject({ page: 2, x: -400 });
    swipe({ x: -60, y: 0 }, { x: -2, y: 0 });
    expect(mover.camera).toEqual({ page: 3, x: -400, y: 0, zoom: 2 });
  });

  test('with reduced motion the page is there at once', () => {
    const { mover, rest } = steer(PAGED, 2, 1, 'instant');
    mover.step(1, { ...mover.camera, page: 3 });
    expect(rest()).toMatchObject([{ camera: { page: 3 }, turn: null, motion: 'none' }]);
  });
});

describe('a column', () => {
  test('coasts after a fling, and a touch catches it', () => {
    const { mover, swipe } = steer(sceneOf(pagesOf(50)), 0);
    swipe({ x: 0, y: -20 }, { x: 0, y: -4 });
    expect(mover.camera.page).toBe(3);
    mover.startDrag(STILL, { x: 0, y: -20 });
    mover.release({ x: 0, y: -4 });
    expect([mover.catchFling(), mover.isAnimating, mover.catchFling()]).toEqual([true, false, false]);
  });

  test('gives at its start, and comes back', () => {
    const { mover, swipe } = steer(sceneOf(pagesOf(50)), 0);
    expect(swipe({ x: 0, y: 300 })[0]!.camera.y).toBeGreaterThan(50);
    expect(mover.camera).toEqual({ page: 0, x: 0, y: 0, zoom: 1 });
  });

  test.each([
    [100, 8],
    [0.1, 1],
  ])('a pinch by %d springs back to a zoom of %d', (factor, zoom) => {
    const { mover, rest } = steer(sceneOf(pagesOf(50)), 9);
    mover.pinch({ x: 200, y: 400 }, factor, STILL);
    mover.release(STILL);
    expect(rest().at(-1)).toMatchObject({ camera: { zoom }, motion: 'none' });
  });
});
