import { expect, type Page, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { expectReading, goToPage, radio, readBook, setDisplay, useTool } from './support/reader.ts';
import { screenPixels } from './support/surface.ts';

async function inkOnScreen(page: Page): Promise<number> {
  const { data } = await screenPixels(page, { x: 0, y: 250, w: 390, h: 300 });
  return data.reduce((sum, value) => sum + 255 - value, 0);
}

test('print weight makes strokes bolder, and is kept with the book', async ({ page }) => {
  await readBook(page, SAMPLES.djvu);
  await goToPage(page, 3);
  await setDisplay(page, 'Normal');
  await expectReading(page, 3);
  const normal = await inkOnScreen(page);
  await setDisplay(page, 'Heavy');
  await expect.poll(() => inkOnScreen(page)).toBeGreaterThan(1.15 * normal);

  await page.reload();
  await expectReading(page, 3);
  await useTool(page, 'Display settings');
  await expect(radio(page, 'Heavy')).toBeChecked();
});
