import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import type { Picture } from '@reader/pages';
import { photographedPdf } from '../tools/inspect/photographed-pdf.ts';
import { show } from '../tools/inspect/show.ts';
import { SAMPLES } from '../tools/paths.ts';
import { inkAgreement } from './support/ink-agreement.ts';
import { openBook } from './support/library.ts';
import {
  button,
  counter,
  expectReading,
  goToPage,
  leaveReader,
  radio,
  readNewBook,
  setDisplay,
  useTool,
} from './support/reader.ts';
import { bookPage, boxOf, expectSharp, screenPixels } from './support/surface.ts';

test.slow();

async function shownByInspect(path: string, sheet: number, name: string, width: number): Promise<Picture> {
  const out = test.info().outputPath('shown');
  await Array.fromAsync(show({ path, rest: [], options: { pages: `${sheet}`, width: `${width}`, out, split: true } }));
  const file = readFileSync(join(out, `${name}.ppm`));
  const height = Number(file.toString('latin1', 0, 20).split(/\s/)[2]);
  const pixels = file.subarray(-3 * width * height);
  const data = Uint8ClampedArray.from({ length: 4 * width * height }, (_, at) => pixels[3 * (at >> 2) + (at & 3)] ?? 0);
  return { data, width, height };
}

async function pagePixels(page: Page, number: number): Promise<Picture> {
  await expectSharp(page, number);
  return screenPixels(page, await boxOf(bookPage(page, number)));
}

async function openEditor(page: Page, name: string): Promise<void> {
  await useTool(page, 'Display settings');
  await button(page, name).click();
  await expect(page.getByTestId('editor-picture')).toBeVisible();
}

async function shapeOf(page: Page, number: number): Promise<number> {
  await expectSharp(page, number);
  const { w, h } = await boxOf(bookPage(page, number));
  return w / h;
}

test('a photographed PDF is offered its split until answered, and shows as inspect shows it', async ({ page }) => {
  const path = test.info().outputPath('photographed.pdf');
  writeFileSync(path, await photographedPdf([1.4, 1.15, 1.4]));
  await readNewBook(page, path);
  await expect(button(page, 'Split spreads')).toBeVisible();
  await leaveReader(page);
  await openBook(page);
  await expectReading(page);
  await button(page, 'Split spreads').click();
  await expect(counter(page)).toHaveText('1 / 5');

  await setDisplay(page, 'Slide');
  await goToPage(page, 2);
  const { width } = await pagePixels(page, 2);
  const inspected = await shownByInspect(path, 1, '1b', width);
  await expect(async () => {
    const seen = await pagePixels(page, 2);
    expect(Math.abs(seen.height - inspected.height)).toBeLessThan(4);
    expect(inkAgreement(inspected, seen)).toBeGreaterThan(0.85);
  }).toPass();

  await goToPage(page, 3);
  await button(page, 'Split this sheet').click();
  await expect(counter(page)).toHaveText(/ \/ 6$/);
  await openEditor(page, 'Adjust split');
  await button(page, 'Back to automatic').click();
  await expect(page.getByTestId('editor-picture')).toBeHidden();
  await expect(counter(page)).toHaveText(/ \/ 6$/);
  await expect(button(page, 'Split this sheet')).toBeHidden();
});

test('a tilt set by hand turns one page, is kept, and can be taken back', async ({ page }) => {
  await readNewBook(page, SAMPLES.djvu);
  await setDisplay(page, 'Off');
  await goToPage(page, 3);
  const upright = await shapeOf(page, 3);
  await openEditor(page, 'Adjust tilt');
  await button(page, 'Turn clockwise').click({ clickCount: 20 });
  await button(page, 'Save').click();
  await expect.poll(() => shapeOf(page, 3)).toBeGreaterThan(1.01 * upright);
  await goToPage(page, 4);
  expect(await shapeOf(page, 4)).toBeCloseTo(upright, 2);

  await goToPage(page, 3);
  await openEditor(page, 'Adjust tilt');
  await expect(page.getByText('2.0°')).toBeVisible();
  await button(page, 'Back to automatic').click();
  await expect.poll(() => shapeOf(page, 3)).toBeCloseTo(upright, 2);
});

test('a cut for all sheets spares a mended one and can be undone, and a crop for halves spares sheets', async ({
  page,
}) => {
  const nudge = async (name: string, key: string, times: number): Promise<void> => {
    for (let press = 0; press < times; press++) await page.getByRole('slider', { name }).press(key);
  };
  const moveCut = async (key: string): Promise<void> => {
    await openEditor(page, 'Adjust split');
    for (const end of ['Top', 'Bottom']) await nudge(`${end} of the split line`, key, 8);
  };
  await readNewBook(page, SAMPLES.scan);
  await goToPage(page, 2);
  const wholeSheet = await shapeOf(page, 2);
  await setDisplay(page, 'Split spreads', 'Off');
  await goToPage(page, 3);
  const automatic = await shapeOf(page, 3);
  await moveCut('ArrowLeft');
  await button(page, 'Save').click();
  await expect.poll(() => shapeOf(page, 3)).toBeLessThan(0.9 * automatic);

  await goToPage(page, 5);
  const other = await shapeOf(page, 5);
  const setForAll = async (): Promise<void> => {
    await moveCut('ArrowRight');
    await radio(page, 'All sheets').click();
    await button(page, 'Save').click();
  };
  await setForAll();
  await button(page, 'Undo').click();
  await expect.poll(() => shapeOf(page, 5)).toBeCloseTo(other, 2);
  await setForAll();
  await expect.poll(() => shapeOf(page, 5)).toBeGreaterThan(1.1 * other);
  await goToPage(page, 3);
  expect(await shapeOf(page, 3)).toBeLessThan(0.9 * automatic);

  await useTool(page, 'Crop');
  await radio(page, 'Manual').click();
  await nudge('Left edge', 'ArrowRight', 25);
  await button(page, 'Save').click();
  await setDisplay(page, 'Split spreads');
  await expect.poll(() => shapeOf(page, 2)).toBeCloseTo(wholeSheet, 2);
});
