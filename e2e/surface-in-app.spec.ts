import { expect, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { PHONE } from './support/browser.ts';
import { counter, goToPage, readBook, selectAt, setDisplay } from './support/reader.ts';
import { bookPage, doubleTap, drag, expectSharp, flick, pinch, stage, tap } from './support/surface.ts';

test('in the app, every gesture reaches a split, cropped book at night', async ({ page }) => {
  await readBook(page, SAMPLES.scanWithText);
  await setDisplay(page, 'Split spreads', 'Night', 'Auto', 'Curl');
  await goToPage(page, 3);
  const picture = bookPage(page, 3).locator('canvas').first();
  const density = await picture.evaluate(
    (canvas: HTMLCanvasElement) => canvas.width / canvas.getBoundingClientRect().width,
  );
  expect(density).toBeCloseTo(PHONE.deviceScaleFactor, 1);

  await drag(page, { x: 360, y: 600 }, { x: 80, y: 560 });
  await expect(counter(page)).toHaveText('4 / 16');
  await tap(page, { x: 20, y: 420 });
  await expectSharp(page, 3);
  await pinch(page, { x: 195, y: 420 }, 3);
  await expect(stage(page)).toHaveAttribute('data-zoom', '3.00');
  await doubleTap(page, { x: 195, y: 420 });
  await expect(stage(page)).toHaveAttribute('data-zoom', '1.00');
  await expectSharp(page, 3);
  const bar = await selectAt(page, 3, { x: 0.5, y: 0.2 });
  await tap(page, { x: 195, y: 600 });
  await expect(bar).toBeHidden();

  await setDisplay(page, 'Scroll');
  await goToPage(page, 15);
  await flick(page, { x: 195, y: 700 }, { x: 195, y: 200 });
  await expect(counter(page)).toHaveText('16 / 16');
});
