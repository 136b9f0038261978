import { expect, type Page, test } from '@playwright/test';
import { centreOf } from '@reader/pages';
import { SAMPLES } from '../tools/paths.ts';
import { inkPaths, noteBadge, noteText, startDrawing } from './support/annotations.ts';
import { openBook } from './support/library.ts';
import {
  button,
  closeSheet,
  counter,
  expectReading,
  goToPage,
  leaveReader,
  readBook,
  readNewBook,
  searchFor,
  setDisplay,
  showBars,
  uncrop,
  useTool,
} from './support/reader.ts';
import {
  boxOf,
  drag,
  expectSharp,
  expectTextSize,
  longPress,
  pinch,
  tap,
  tapEdge,
  viewerFrame,
  viewOf,
} from './support/surface.ts';

const offer = (page: Page) => page.getByText('The type is small on this screen');

async function addNoteAt(page: Page, y: number, text: string): Promise<void> {
  await longPress(page, { x: 150, y });
  await button(page.getByRole('toolbar', { name: 'Selection' }), 'Note').click();
  await noteText(page).fill(text);
  await closeSheet(page);
}

async function restart(page: Page, textSize: number): Promise<void> {
  await leaveReader(page);
  await page.reload();
  await openBook(page);
  await expectReading(page);
  await expectTextSize(page, textSize);
}

test.use({ viewport: { width: 320, height: 568 } });

test('a typeset book: reflow is offered, resized, turned, annotated, searched and kept', async ({ page }) => {
  // Only uncropped is the sample's type small, even on this screen.
  await readBook(page, SAMPLES.pdf);
  await expect(offer(page)).toBeVisible();
  await button(page, 'Reflow').click();
  await expect(offer(page)).toBeHidden();
  await goToPage(page, 3);
  await expectTextSize(page, 17);
  await pinch(page, { x: 160, y: 200 }, 1.3);
  await expectTextSize(page, 22);
  await useTool(page, 'Display settings');
  await expect(page.getByText('22 px')).toBeVisible();
  await expect(() => button(page, 'Smaller text').click()).toPass();
  await expectTextSize(page, 21);
  await closeSheet(page);
  await setDisplay(page, 'Slide');

  await searchFor(page, 'Figure 2.');
  await page.getByTestId('search-result').last().click();
  await expect(viewerFrame(page).locator('.leaf:not([hidden]) .lit .box').first()).toBeInViewport({ ratio: 1 });
  await button(page, 'End search').click();
  await button(page, 'Dismiss').click();
  await goToPage(page, 3);
  await button(page, 'Dismiss').click();
  await tapEdge(page, 'right');
  await expect(counter(page)).toHaveText('3 / 16');
  await addNoteAt(page, 60, 'Reflowed');
  await expect(noteBadge(page, 'Reflowed')).toBeInViewport();

  await restart(page, 21);
  await expect(noteBadge(page, 'Reflowed')).toBeInViewport();
  await showBars(page);
  await page.getByRole('switch', { name: 'Reflow' }).click();
  await expectTextSize(page, 'printed');
  await expect(noteBadge(page, 'Reflowed')).toBeInViewport();
  await expect(offer(page)).toBeHidden();
});

test('a scan with no text: the split is offered first, and Draw uses the printed page', async ({ page }) => {
  await readNewBook(page, SAMPLES.scan);
  await expect(button(page, 'Split spreads')).toBeVisible();
  await expect(offer(page)).toBeHidden();
  await button(page, 'Split spreads').click();
  await uncrop(page);
  await button(page, 'Reflow').click();
  await setDisplay(page, 'Curl');
  await goToPage(page, 3);
  await button(page, 'Dismiss').click();
  await useTool(page, 'Display settings');
  await button(page, 'Larger text').click();
  await expectTextSize(page, 18);
  await closeSheet(page);
  await tapEdge(page, 'right');
  await addNoteAt(page, 140, 'No words');
  await expect(noteBadge(page, 'No words')).toBeInViewport();
  await expectSharp(page, 3);

  const reflowed = await viewOf(page);
  await startDrawing(page);
  await expectTextSize(page, 'printed');
  await expect(noteBadge(page, 'No words')).toBeInViewport();
  const { y } = centreOf(await boxOf(noteBadge(page, 'No words')));
  await drag(page, { x: 80, y }, { x: 240, y });
  await expect(inkPaths(page)).toHaveCount(1);
  await button(page, 'Done').click();
  await expectTextSize(page, 18);
  expect(await viewOf(page)).toBe(reflowed);

  await restart(page, 18);
  const mark = viewerFrame(page).getByRole('button', { name: /^Show the drawing/ });
  await tap(page, centreOf(await boxOf(mark)));
  await expect(inkPaths(page)).toBeInViewport();
  await button(page, 'Back to reflowed text').click();
  await expectTextSize(page, 18);
  await expect(mark).toBeInViewport();
});

test('a wide tablet is not offered reflow, and its facing pages have a switch', async ({ page }) => {
  const shown = viewerFrame(page).locator('.leaf:not([hidden]) > .page');
  await page.setViewportSize({ width: 1180, height: 820 });
  await readNewBook(page, SAMPLES.pdf);
  await setDisplay(page, 'Slide');
  await goToPage(page, 4);
  await expect(shown).toHaveCount(2);
  await setDisplay(page, 'Facing pages');
  await expect(shown).toHaveCount(1);
  await expect(offer(page)).toBeHidden();
});
