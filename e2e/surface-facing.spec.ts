import { expect, type Page } from '@playwright/test';
import {
  bookPage,
  boxOf,
  doubleTap,
  drag,
  expectSharp,
  Fingers,
  screenPixels,
  step,
  tapEdge,
  viewerFrame,
} from './support/surface.ts';
import { contrastOf, PDF, SPLIT, test } from './support/viewer-host/fixture.ts';
import { callViewer, heard, viewWith } from './support/viewer-host/index.ts';

test.use({ viewport: { width: 1180, height: 820 }, deviceScaleFactor: 1 });

/** From left to right. */
const pagesShown = (page: Page): Promise<number[]> =>
  viewerFrame(page)
    .locator('.leaf:not([hidden]) > .page')
    .evaluateAll((faces: HTMLElement[]) =>
      faces
        .sort((a, b) => a.getBoundingClientRect().x - b.getBoundingClientRect().x)
        .map((face) => Number(face.dataset['page'])),
    );

test('a wide tablet shows the cover alone, and then two pages at a time', async ({ page, open }) => {
  await open(PDF, 1, { turnMode: 'slide', facingPages: true });
  expect(await pagesShown(page)).toEqual([1]);
  await tapEdge(page, 'right');
  expect(await pagesShown(page)).toEqual([2, 3]);
  const [left, right] = [await boxOf(bookPage(page, 2)), await boxOf(bookPage(page, 3))];
  expect([left.x + left.w, right.x, left.h]).toEqual([578, 602, expect.closeTo(820, -1)]);
  await step(page, () => drag(page, { x: 900, y: 400 }, { x: 500, y: 400 }));
  expect(await pagesShown(page)).toEqual([4, 5]);
  await step(page, () => callViewer(page, 'goTo', { page: 8 }));
  expect(await pagesShown(page)).toEqual([8, 9]);
  await step(page, () => callViewer(page, 'setView', viewWith({ turnMode: 'slide', facingPages: false })));
  expect(await pagesShown(page)).toEqual([9]);
  await step(page, () => callViewer(page, 'setView', viewWith({ turnMode: 'slide', facingPages: true })));
  await step(page, () => page.setViewportSize({ width: 820, height: 1180 }));
  expect(await pagesShown(page)).toEqual([9]);
});

test('a leaf curls about the spine with the next page on its back, and the last pair ends the book', async ({
  page,
  open,
}) => {
  await open(SPLIT, 13, { turnMode: 'curl', facingPages: true, split: { enabled: true, direction: 'rtl' } });
  expect(await pagesShown(page)).toEqual([14, 13]);
  const fingers = new Fingers(page);
  await Promise.all([fingers.down({ x: 40, y: 410 }), fingers.moveTo([{ x: 560, y: 410 }])]);
  await expect(viewerFrame(page).locator('.turned-over [data-page="15"][data-sharp="true"]')).toBeVisible();
  expect(contrastOf(await screenPixels(page, { x: 350, y: 100, w: 80, h: 400 }))).toBeGreaterThan(100);
  await step(page, () => fingers.up(300));
  expect(await pagesShown(page)).toEqual([16, 15]);
  await tapEdge(page, 'right');
  await step(page, () => drag(page, { x: 100, y: 400 }, { x: 500, y: 400 }));
  await expect.poll(async () => (await heard(page, 'moved')).at(-1)?.page).toBe(15);
});

test('zoomed, next goes from the foot of the left page to the head of the right', async ({ page, open }) => {
  await open(PDF, 2, { turnMode: 'slide', facingPages: true, reducedMotion: true });
  await step(page, () => doubleTap(page, { x: 330, y: 700 }));
  while ((await boxOf(bookPage(page, 3))).x > 590) await tapEdge(page, 'right');
  await expectSharp(page, 3);
  expect((await boxOf(bookPage(page, 3))).y).toBeGreaterThan(-300);
});
