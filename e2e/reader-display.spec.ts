import { expect, type Page, test } from '@playwright/test';
import { centreOf, type Point } from '@reader/pages';
import { SAMPLES } from '../tools/paths.ts';
import { openBook } from './support/library.ts';
import {
  button,
  closeSheet,
  counter,
  expectReading,
  goToPage,
  leaveReader,
  pointOnScreen,
  radio,
  readBook,
  setDisplay,
  showBars,
  useTool,
} from './support/reader.ts';
import { bookPage, boxOf, drag, expectSharp, screenPixels, stage } from './support/surface.ts';

const offer = (page: Page) => page.getByText('This book is scanned two pages to a sheet');

const expectColourAt = (page: Page, at: Point, [r, g, b]: [number, number, number]): Promise<void> =>
  expect(async () => {
    const { data } = await screenPixels(page, { ...at, w: 1, h: 1 });
    expect(Math.hypot(data[0]! - r, data[1]! - g, data[2]! - b)).toBeLessThan(6);
  }).toPass({ timeout: 20_000 });

async function shapeOf(page: Page, number: number): Promise<number> {
  await goToPage(page, number);
  const { w, h } = await boxOf(bookPage(page, number));
  return w / h;
}

/** By a share of the picture's width and height. */
async function dragHandle(page: Page, name: string, by: Point): Promise<void> {
  const from = centreOf(await boxOf(page.getByRole('slider', { name })));
  const picture = await boxOf(page.getByTestId('editor-picture'));
  await drag(page, from, { x: from.x + by.x * picture.w, y: from.y + by.y * picture.h });
}

async function adjustSplit(page: Page): Promise<void> {
  await useTool(page, 'Display settings');
  await button(page, 'Adjust split').click();
  await expect(page.getByTestId('editor-picture')).toBeVisible();
}

test('acceptance 5: Split spreads doubles the page count, and each half shows separately', async ({ page }) => {
  await readBook(page, SAMPLES.scan);
  await expect(counter(page)).toHaveText('1 / 8');
  await setDisplay(page, 'Split spreads', 'Slide');
  await expect(counter(page)).toHaveText(/ \/ 16$/);

  for (const [number, side] of [
    [3, 'left'],
    [4, 'right'],
  ] as const) {
    expect(await shapeOf(page, number)).toBeLessThan(1);
    await expect(bookPage(page, number)).toHaveAttribute('data-sheet', '2');
    await expect(bookPage(page, number)).toHaveAttribute('data-side', side);
    await expect(bookPage(page, number)).toBeInViewport({ ratio: 0.95 });
    await expect(bookPage(page, 7 - number)).not.toBeInViewport();
  }

  await setDisplay(page, 'Split spreads');
  await expect(counter(page)).toHaveText('2 / 8');
  await setDisplay(page, 'Split spreads');
  await expect(counter(page)).toHaveText('4 / 16');
});

test('splitting is offered once, and is remembered', async ({ page }) => {
  await readBook(page, SAMPLES.scan);
  await button(page, 'Split spreads').click();
  await expect(counter(page)).toHaveText('1 / 16');
  await expect(offer(page)).toBeHidden();
  await leaveReader(page);
  await openBook(page);
  await expectReading(page, 1);
  await expect(counter(page)).toHaveText('1 / 16');

  await useTool(page, 'Display settings');
  await expect(radio(page, 'Auto')).toBeChecked();
  await page.getByRole('switch', { name: 'Split spreads' }).click();
  await closeSheet(page);
  await leaveReader(page);
  await openBook(page);
  await expectReading(page, 1);
  await expect(counter(page)).toHaveText('1 / 8');
  await expect(offer(page)).toBeHidden();
});

test('Adjust split moves the cut on one sheet or all, keeps a sheet whole, and goes back', async ({ page }) => {
  await readBook(page, SAMPLES.scan);
  await setDisplay(page, 'Split spreads', 'Straighten pages', 'Off');
  const [other, automatic] = [await shapeOf(page, 5), await shapeOf(page, 3)];

  await adjustSplit(page);
  for (const end of ['Top', 'Bottom']) await dragHandle(page, `${end} of the split line`, { x: -0.15, y: 0 });
  await button(page, 'Save').click();
  expect(await shapeOf(page, 5)).toBeCloseTo(other, 2);
  expect(await shapeOf(page, 3)).toBeLessThan(0.8 * automatic);

  await adjustSplit(page);
  await radio(page, 'All sheets').click();
  await button(page, 'Save').click();
  expect(await shapeOf(page, 5)).toBeLessThan(0.8 * other);

  await adjustSplit(page);
  await page.getByRole('switch', { name: 'Keep this sheet whole' }).click();
  await button(page, 'Save').click();
  await expect(counter(page)).toHaveText('5 / 15');

  await adjustSplit(page);
  await radio(page, 'All sheets').click();
  await button(page, 'Back to automatic').click();
  await expect(counter(page)).toHaveText(/ \/ 16$/);
  expect(await shapeOf(page, 3)).toBeCloseTo(automatic, 2);
});

test('manual crop takes four handles, for all, odd or even pages', async ({ page }) => {
  await readBook(page, SAMPLES.pdf);
  const whole = await shapeOf(page, 3);
  await useTool(page, 'Crop');
  await radio(page, 'Manual').click();
  await dragHandle(page, 'Left edge', { x: 0.1, y: 0 });
  await dragHandle(page, 'Right edge', { x: -0.1, y: 0 });
  await radio(page, 'Even pages').click();
  await dragHandle(page, 'Top edge', { x: 0, y: 0.6 });
  await expect(page.getByRole('slider', { name: 'Top edge' })).toHaveAttribute('aria-valuenow', '40');
  await dragHandle(page, 'Bottom edge', { x: 0, y: -0.1 });
  await button(page, 'Save').click();

  expect((await shapeOf(page, 5)) / whole).toBeCloseTo(0.8, 1);
  expect((await shapeOf(page, 6)) / whole).toBeCloseTo(0.8 / 0.5, 1);
  await setDisplay(page, 'Off');
  expect(await shapeOf(page, 4)).toBeCloseTo(whole, 2);
});

test('the page and the bars take the theme, which is night when the system is dark', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await readBook(page, SAMPLES.djvu);
  await goToPage(page, 3);
  const margin = await pointOnScreen(page, 3, { x: 0.04, y: 0.3 });
  const expectPaper = async (colour: [number, number, number]): Promise<void> => {
    await showBars(page);
    for (const at of [margin, { x: 2, y: 2 }]) await expectColourAt(page, at, colour);
  };
  await expectPaper([0x1a, 0x1a, 0x1a]);
  await setDisplay(page, 'Sepia');
  await expectPaper([0xf4, 0xec, 0xd8]);

  await useTool(page, 'Theme');
  await radio(page, 'Custom').click();
  await page.getByRole('textbox', { name: 'Paper colour code' }).fill('#102030');
  await expect(page.getByRole('textbox', { name: 'Ink colour code' })).toHaveValue('#FFFFFF');
  await closeSheet(page);
  await expectPaper([0x10, 0x20, 0x30]);

  await setDisplay(page, 'Curl');
  await expect(stage(page)).toHaveAttribute('data-mode', 'curl');
  await expectSharp(page, 3);
});
