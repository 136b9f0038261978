import { expect, type Page } from '@playwright/test';
import { centreOf } from '@reader/pages';
import { bookPage, boxOf, doubleTap, drag, expectSharp, pinch, stage, viewerFrame } from './support/surface.ts';
import { EDITIONS, findWord, PDF, test } from './support/viewer-host/fixture.ts';
import { heard, showBook } from './support/viewer-host/index.ts';

const canvases = (page: Page, kind: 'whole' | 'tile') =>
  viewerFrame(page)
    .locator(`.leaf:not([hidden]) .${kind} canvas`)
    .evaluateAll((all: HTMLCanvasElement[]) =>
      all.map((canvas) => ({
        pixels: canvas.width * canvas.height,
        density: canvas.width / canvas.getBoundingClientRect().width / devicePixelRatio,
      })),
    );

for (const edition of EDITIONS) {
  test(`${edition.name}: a pinch goes to 8× about the fingers, sharp in tiles of what is in view`, async ({
    page,
    open,
  }) => {
    const file = await open(edition, 3);
    expect((await canvases(page, 'whole'))[0]?.density).toBeCloseTo(1, 3);
    const finger = centreOf((await findWord(page, file, 3, 'triangle,')).box);
    await pinch(page, finger, 9);
    await expect(stage(page)).toHaveAttribute('data-zoom', '8.00');
    await expectSharp(page, 3);
    const after = centreOf((await findWord(page, file, 3, 'triangle,')).box);
    expect(Math.hypot(after.x - finger.x, after.y - finger.y)).toBeLessThan(8);
    const tiles = await canvases(page, 'tile');
    for (const { density } of tiles) expect(density).toBeCloseTo(1, 2);
    const screens = tiles.reduce((sum, { pixels }) => sum + pixels, 0) / (780 * 1688);
    expect(screens).toBeGreaterThan(1);
    expect(screens).toBeLessThan(7);
    await pinch(page, { x: 195, y: 300 }, 0.1);
    await expect.poll(() => heard(page, 'zoomed')).toEqual([{ zoom: 8 }, { zoom: 1 }]);
    await expect.poll(() => canvases(page, 'tile')).toEqual([]);
  });

  test(`${edition.name}: a double tap fits the column under the finger, and a second returns`, async ({
    page,
    open,
  }) => {
    await open(edition, 16, { turnMode: 'slide' });
    const fitted = await boxOf(bookPage(page, 16));
    await doubleTap(page, { x: fitted.x + 0.68 * fitted.w, y: fitted.y + 0.3 * fitted.h });
    await expect(stage(page)).not.toHaveAttribute('data-zoom', '1.00');
    await expectSharp(page, 16);
    // The screen now runs from the gap between the columns to just past the right one.
    const zoomed = await boxOf(bookPage(page, 16));
    expect(-zoomed.x / zoomed.w).toBeCloseTo(0.5, 1);
    expect((390 - zoomed.x) / zoomed.w).toBeGreaterThan(0.85);
    expect(zoomed.w / fitted.w).toBeGreaterThan(2.01);
    await doubleTap(page, { x: 195, y: 400 });
    await expect.poll(() => boxOf(bookPage(page, 16))).toEqual(fitted);
    expect(await heard(page, 'centreTapped')).toEqual([]);
  });

  test(`${edition.name}: zoomed in, a drag pans to the edge before it turns, and the zoom is kept`, async ({
    page,
    open,
  }) => {
    await open(edition, 3, { turnMode: 'curl' });
    await pinch(page, { x: 195, y: 400 }, 2);
    await expect(stage(page)).toHaveAttribute('data-zoom', '2.00');
    await drag(page, { x: 330, y: 400 }, { x: 90, y: 400 });
    await expectSharp(page, 3);
    const { x, w } = await boxOf(bookPage(page, 3));
    expect(x + w).toBeCloseTo(390, 0);
    await drag(page, { x: 330, y: 400 }, { x: 90, y: 400 });
    // The page's foot comes first, from the start of its lines.
    await expect.poll(async () => (await boxOf(bookPage(page, 3))).x).toBe(0);
    await expectSharp(page, 3);
    for (let times = 0; times < 2; times++) await drag(page, { x: 385, y: 400 }, { x: 5, y: 400 });
    await expectSharp(page, 4);
    expect(await boxOf(bookPage(page, 4))).toMatchObject({ x: 0, y: 0, w: 780 });
  });
}

test('a place and a zoom that were reported bring back the same view', async ({ page, open }) => {
  const file = await open(PDF, 5);
  await pinch(page, { x: 250, y: 300 }, 3);
  await expect.poll(() => heard(page, 'zoomed')).toHaveLength(1);
  await expectSharp(page, 5);
  const before = await boxOf(bookPage(page, 5));
  const [{ zoom }, { place }] = [(await heard(page, 'zoomed'))[0]!, (await heard(page, 'moved')).at(-1)!];
  await showBook(page, file, {}, { place, zoom });
  await expectSharp(page, 5);
  expect(await boxOf(bookPage(page, 5))).toEqual(before);
});
