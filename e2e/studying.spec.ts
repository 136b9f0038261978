import { expect, type Locator, type Page, test } from '@playwright/test';
import { centreOf } from '@reader/pages';
import { SAMPLES } from '../tools/paths.ts';
import { startDrawing } from './support/annotations.ts';
import {
  button,
  closeSheet,
  counter,
  goToPage,
  radio,
  readNewBook,
  searchFor,
  setDisplay,
  showBars,
  useTool,
} from './support/reader.ts';
import { finishSentence, said, standInForVoice } from './support/speech.ts';
import { bookPage, boxOf, expectSharp, expectTextSize, longPress, stage, tap, viewerFrame } from './support/surface.ts';

/** Only the PDF has links of its own; in the others, references are found in the text. */
const VISITS = [
  { width: 320, height: 568, book: 'djvu', display: ['Slide'] },
  { width: 390, height: 844, book: 'scanWithText', display: ['Split spreads', 'Night'] },
  { width: 390, height: 844, book: 'pdf', display: ['Reflow', 'Slide'] },
  { width: 844, height: 390, book: 'pdf', display: [] },
  { width: 1180, height: 820, book: 'djvu', display: ['Slide', 'Sepia'] },
  { width: 320, height: 568, book: 'scanWithText', display: ['Split spreads', 'Reflow', 'Curl'] },
  { width: 844, height: 390, book: 'scanWithText', display: ['Split spreads', 'Reflow', 'Slide', 'Night'] },
  { width: 1180, height: 820, book: 'scanWithText', display: ['Split spreads', 'Reflow'] },
] as const;

const lit = (page: Page): Locator => viewerFrame(page).locator('.leaf:not([hidden]) .lit .box').first();
const jumpBar = (page: Page): Locator => page.getByRole('toolbar', { name: 'Back and forward' });
const results = (page: Page): Locator => page.getByTestId('search-result');

async function expectAbove(print: Locator, bar: Locator): Promise<void> {
  await expect(async () => {
    const [{ y, h }, below] = [await boxOf(print), await boxOf(bar)];
    expect(y).toBeGreaterThanOrEqual(0);
    expect(y + h).toBeLessThanOrEqual(below.y);
  }).toPass({ timeout: 20_000 });
}

async function showHit(page: Page, text: string): Promise<void> {
  await searchFor(page, text);
  await results(page).filter({ hasText: text }).first().click();
  await expect(lit(page)).toBeVisible();
  await expectSharp(page);
}

for (const { book, display, ...viewport } of VISITS) {
  test(`studying ${book} at ${viewport.width}×${viewport.height}, ${display.join(', ') || 'scrolled'}`, async ({
    page,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await standInForVoice(page);
    await readNewBook(page, SAMPLES[book]);
    if (display.length > 0) await setDisplay(page, ...display);

    await test.step('a hit is clear of the search bar, and the way back is offered', async () => {
      await showHit(page, 'section 3.1');
      await expectAbove(lit(page), button(page, 'Next match'));
      await expect(button(page, 'Back to page 1')).toBeVisible();
    });

    await test.step('a reference shows its target without leaving', async () => {
      await button(page, 'End search').click();
      await expectSharp(page);
      await tap(page, centreOf(await boxOf(bookPage(page, 8).getByRole('link', { name: /3\.1/ }).last())));
      const card = page.getByRole('dialog');
      await expect(card.getByRole('heading')).toHaveText('Page 9');
      await expect(card.getByTestId('reference-mark').first()).toBeInViewport();
      expect((await boxOf(card.getByTestId('reference-mark').first())).h).toBeGreaterThan(13);
    });

    await test.step('its target is marked on arrival, and the two places are one tap apart', async () => {
      await button(page, 'Go there').click();
      await expectSharp(page, 9);
      await expectAbove(lit(page), jumpBar(page));
      await button(page, 'Back to page 8').click();
      await expectSharp(page, 8);
      await button(page, 'Forward to page 9').click();
      await expectSharp(page, 9);
    });

    await test.step('one tap sets a bookmark', async () => {
      await showBars(page);
      await page.getByRole('switch', { name: 'Bookmark this page' }).check();
      await expect(counter(page)).toHaveText('9 / 16');
    });

    await test.step('search results name their section and open at this page', async () => {
      await searchFor(page, 'the');
      await expect(
        results(page)
          .filter({ hasText: /^Page 9.*(Slopes|Tangent lines).*The slope/ })
          .first(),
      ).toBeInViewport({ ratio: 0.9 });
      await expect(
        results(page)
          .filter({ hasText: /^Page 3/ })
          .first(),
      ).not.toBeInViewport();
    });

    await test.step('a selection in the last lines is clear of its bar', async () => {
      await showHit(page, 'greatest volume');
      await longPress(page, centreOf(await boxOf(lit(page))));
      const bar = page.getByRole('toolbar', { name: 'Selection' });
      await expectAbove(viewerFrame(page).locator('.handle').last(), bar);
      expect((await boxOf(bar)).h).toBeLessThan(0.3 * viewport.height);
    });

    await test.step('listening starts there, and lets the reader go elsewhere', async () => {
      await button(page, 'Listen from here').click();
      await expect.poll(() => said(page)).toMatchObject([{ text: 'Which cut gives the greatest volume?' }]);
      await button(page, 'End search').click();
      await goToPage(page, 3);
      await finishSentence(page);
      await expect(button(page, 'Show what is being read')).toBeVisible();
      await expectSharp(page, 3);
    });

    await test.step('it is paused from a panel, whose bookmark leads back', async () => {
      await useTool(page, 'Contents');
      await button(page.getByRole('dialog'), 'Pause reading aloud').click();
      await radio(page, 'Bookmarks').click();
      await expect(page.getByRole('button', { name: /^Page 9/ })).toContainText(/Slopes|Tangent lines/);
    });

    await test.step('drawing starts with the head of the page clear of its tools', async () => {
      await page.getByRole('button', { name: /^Page 9/ }).click();
      await button(page, 'Stop').click();
      await goToPage(page, 5);
      await startDrawing(page);
      await expectTextSize(page, 'printed');
      // From reflowed text a wide screen goes to the line that was being read, which may be far down the page.
      if (viewport.width > viewport.height && display.some((choice) => choice === 'Reflow'))
        return expectSharp(page, 5);
      const tools = await boxOf(page.getByRole('radiogroup', { name: 'Tool' }));
      expect((await boxOf(bookPage(page, 5))).y).toBeGreaterThanOrEqual(tools.y + tools.h);
    });
  });
}

test('selected words are searched for, and Contents lists the book’s annotations', async ({ page }) => {
  await readNewBook(page, SAMPLES.pdf);
  await showHit(page, 'pebbles');
  for (const action of ['Scrap', 'Search in book']) {
    await longPress(page, centreOf(await boxOf(lit(page))));
    await button(page, action).click();
  }
  await expect(page.getByRole('textbox', { name: 'Search in book' })).toHaveValue('pebbles');
  await expect(results(page).first()).toContainText('1.1 Triangular numbers');
  await closeSheet(page);
  await goToPage(page, 10);
  await useTool(page, 'Contents');
  await radio(page, 'Annotations').click();
  await page.getByRole('button', { name: /pebbles.*Scrap · Page 3/ }).click();
  await expect(stage(page)).toHaveAttribute('data-current-page', '3');
});
