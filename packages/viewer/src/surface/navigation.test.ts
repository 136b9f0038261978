import { frameOf } from '@reader/pages';
import { expect, test } from 'vitest';
import { Stepper } from './layout/stepper.ts';
import { CameraMover } from './motion/camera-mover.ts';
import { Navigation } from './navigation.ts';
import type { ShownBook } from './shown-book.ts';
import { BOOK_PAGE, pagesOf, sceneOf } from './test/scenes.ts';

/** Zoomed in at the top right of a page whose print has not been found yet. */
function zoomedBook() {
  let isFound = false;
  const blocksOf = () => (isFound ? [{ x: 0.1, y: 0.1, w: 0.8, h: 0.8 }] : null);
  const scene = sceneOf(pagesOf(3), { continuous: false, blocksOf });
  const mover = new CameraMover(
    { page: 1, x: -400, y: 0, zoom: 2 },
    {
      scene: () => scene,
      style: () => 'instant',
      previewRange: () => null,
      swipeTarget: (by) => navigation.swipeStep(by)?.camera ?? null,
    },
  );
  const navigation: Navigation = new Navigation({
    scene,
    mover,
    stepper: new Stepper(2),
    frames: {
      arrangement: { wrapping: null },
      at: (sheet: number) => frameOf({ sheet, side: 'whole' }, BOOK_PAGE),
      endOf: (page: number) => page,
      blocksOf,
    },
    overlays: { selection: { clear() {} } },
    reporter: {},
    requestRender() {},
  } as unknown as ShownBook);
  return {
    mover,
    tap: () => navigation.turn(1),
    swipe() {
      mover.startDrag({ x: 350, y: 400 }, { x: -20, y: 0 });
      mover.dragBy({ x: -300, y: 0 });
      navigation.release({ x: 0, y: 0 });
    },
    findPrint() {
      isFound = true;
      navigation.followProgress();
    },
  };
}

test.each(['tap', 'swipe'] as const)(
  'a %s made before the print is found waits, and leads where it would have',
  (act) => {
    const [early, late] = [zoomedBook(), zoomedBook()];
    const start = early.mover.camera;
    early[act]();
    expect(early.mover.camera).toEqual(start);
    early.findPrint();
    late.findPrint();
    late[act]();
    expect(late.mover.camera).not.toEqual(start);
    expect(early.mover.camera).toEqual(late.mover.camera);
  },
);
