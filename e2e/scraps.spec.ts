import { expect, type Locator, type Page, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { addNote, drawLine, exportAs, hubCards, inkPaths, startDrawing } from './support/annotations.ts';
import { fakeClockOf } from './support/clock.ts';
import { bookMenu, importBooks } from './support/library.ts';
import {
  button,
  closeSheet,
  goToPage,
  leaveReader,
  pointOnScreen,
  radio,
  readBook,
  selectAt,
} from './support/reader.ts';
import { bookPage, boxOf, drag, Fingers, viewerFrame } from './support/surface.ts';
import { openTab } from './support/sync.ts';

/** The shares of a picture's pixels that are dark print, and red ink. */
const inkIn = (picture: Locator): Promise<{ print: number; red: number }> =>
  picture.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.naturalWidth, image.naturalHeight);
    let [print, red] = [0, 0];
    for (let at = 0; at < data.length; at += 4) {
      if (data[at + 1]! >= 100) continue;
      if (data[at]! > 170) red++;
      else print++;
    }
    return { print: (4 * print) / data.length, red: (4 * red) / data.length };
  });

test('a dragged box and a drawing show with their piece of a scan, in the hub and in exports', async ({ page }) => {
  await readBook(page, SAMPLES.scan);
  await goToPage(page, 3);
  await button(await selectAt(page, 3, { x: 0.25, y: 0.4 }), 'Scrap').click();
  await drawLine(page, 3, { x: 0.1, y: 0.2 }, { x: 0.45, y: 0.5 });
  await expect(page.getByText('Kept in Annotations')).toBeVisible();
  await radio(page, 'Pen').click();
  await drawLine(page, 3, { x: 0.6, y: 0.3 }, { x: 0.8, y: 0.4 });
  await expect(inkPaths(page)).toHaveCount(1);
  await button(page, 'Done').click();
  await leaveReader(page);

  await openTab(page, 'Annotations');
  const [scrap, drawing] = [
    await inkIn(hubCards(page, 'Scrap').locator('img')),
    await inkIn(hubCards(page, 'Drawing').locator('img')),
  ];
  expect(Math.min(scrap.print, drawing.print, drawing.red)).toBeGreaterThan(0.005);
  expect(scrap.red).toBe(0);
  expect((await exportAs(page, 'RTF')).match(/\\jpegblip\S+\sffd8/g)).toHaveLength(2);
  const printed = await page.context().newPage();
  await printed.setContent(await exportAs(page, 'HTML'));
  expect(await inkIn(printed.locator('img').last())).toEqual(drawing);
});

async function stylus(
  page: Page,
  type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
  at: { x: number; y: number },
): Promise<void> {
  const input = await page.context().newCDPSession(page);
  await input.send('Input.dispatchMouseEvent', {
    type,
    ...at,
    pointerType: 'pen',
    force: 0.5,
    button: 'left',
    buttons: type === 'mouseReleased' ? 0 : 1,
  });
}

test('a pinch leaves no dot, a stroke runs on to the next page, and a palm cuts none', async ({ page }) => {
  await readBook(page, SAMPLES.djvu);
  await goToPage(page, 3);
  await startDrawing(page);
  const fingers = new Fingers(page);
  await fingers.down({ x: 150, y: 300 }, { x: 220, y: 320 });
  await fingers.moveTo([
    { x: 100, y: 280 },
    { x: 300, y: 340 },
  ]);
  await fingers.up();
  await drag(page, { x: 150, y: 600 }, { x: 150, y: 600 - 1 });
  await expect(inkPaths(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(button(page, 'Undo')).toBeDisabled();

  await radio(page, 'Move').click();
  await button(viewerFrame(page).locator('body'), 'Next page').focus();
  await page.keyboard.press('ArrowDown');
  await expect.poll(async () => (await boxOf(bookPage(page, 4))).y).toBeLessThan(640);
  await radio(page, 'Pen').click();
  await drag(page, await pointOnScreen(page, 3, { x: 0.3, y: 0.9 }), await pointOnScreen(page, 4, { x: 0.6, y: 0.08 }));
  await expect(inkPaths(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(inkPaths(page)).toHaveCount(0);

  await page.getByRole('switch', { name: 'Stylus only' }).click();
  await fingers.down({ x: 330, y: 480 });
  await stylus(page, 'mousePressed', { x: 60, y: 300 });
  await stylus(page, 'mouseMoved', { x: 150, y: 300 });
  await fingers.up();
  await fingers.down({ x: 320, y: 470 });
  await stylus(page, 'mouseMoved', { x: 260, y: 300 });
  await stylus(page, 'mouseReleased', { x: 260, y: 300 });
  await fingers.up();
  await expect(inkPaths(page)).toHaveCount(1);
  expect((await boxOf(inkPaths(page))).w).toBeGreaterThan(195);
});

test('the hub searches, follows midnight and a deleted book', async ({ page }) => {
  const clock = await fakeClockOf(page);
  await clock.setSystemTime(new Date(2027, 0, 6, 12));
  await readBook(page, SAMPLES.pdf);
  await goToPage(page, 3);
  await addNote(page, 3, 'Ёмкость и Poincaré [1]', { x: 0.4, y: 0.3 });
  await addNote(page, 3, 'Other', { x: 0.4, y: 0.6 });
  await leaveReader(page);
  await importBooks(page, [SAMPLES.djvu]);
  await openTab(page, 'Annotations');
  const search = page.getByRole('textbox', { name: 'Search annotations' });
  for (const [typed, count] of [
    ['poincare ЕМКОСТЬ', 1],
    ['*', 0],
    ['[1]', 1],
    ['', 2],
  ] as const) {
    await search.fill(typed);
    await expect(hubCards(page)).toHaveCount(count);
  }

  await button(page, 'Filters').click();
  await radio(page, 'Today').click();
  await page.getByRole('combobox', { name: 'Book' }).selectOption({ index: 1 });
  await closeSheet(page);
  await expect(hubCards(page)).toHaveCount(2);
  await clock.setSystemTime(new Date(2027, 0, 7, 0, 1));
  await expect(page.getByText('No annotations match')).toBeVisible();

  await button(page, 'Filters').click();
  await radio(page, 'Any time').click();
  await closeSheet(page);
  await openTab(page, 'Library');
  await bookMenu(page, 'Sums, Slopes and Areas', 'Delete');
  await button(page.getByRole('dialog', { name: /^Delete/ }), 'Delete').click();
  await openTab(page, 'Annotations');
  await expect(page.getByText('No annotations yet')).toBeVisible();
});

test('a wide table in a summary scrolls, with whole numbers in aligned columns', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await bookMenu(page, undefined, 'Summary');
  const row = (cell: string): string => `|${`${cell}|`.repeat(6)}\n`;
  await page.getByRole('textbox', { name: 'Summary' }).fill(row('n') + row('--:') + row('3.14159265') + row('7'));
  await radio(page, 'Preview').click();
  const [long, short] = [
    await boxOf(page.getByText('3.14159265').first()),
    await boxOf(page.getByText('7', { exact: true }).first()),
  ];
  expect(long.h).toBeCloseTo(short.h, 0);
  expect(long.x + long.w).toBeCloseTo(short.x + short.w, 0);
  expect((await boxOf(page.getByRole('table'))).w).toBeGreaterThan(390);
});
