import { expect, type Page } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { addNote, exportAs, hubCards } from './support/annotations.ts';
import { expectShelf, importBooks, openBook, shelfBook, showGroup } from './support/library.ts';
import {
  button,
  closeSheet,
  counter,
  expectReading,
  goToPage,
  leaveReader,
  radio,
  readNewBook,
  setDisplay,
  showBars,
  typePage,
  useTool,
} from './support/reader.ts';
import { bookPage, boxOf, expectSharp, screenPixels } from './support/surface.ts';
import { openTab, signIn, syncNow, test } from './support/sync.ts';

const TITLE = 'Sums, Slopes and Areas';

/** Of the screen's top left corner, from 0 to 255. */
const lightness = async (page: Page): Promise<number> =>
  (await screenPixels(page, { x: 0, y: 0, w: 2, h: 2 })).data[1]!;

async function expectChosen(page: Page, ...choices: string[]): Promise<void> {
  await useTool(page, 'Display settings');
  for (const choice of choices) await expect(radio(page, choice)).toBeChecked();
  await closeSheet(page);
}

async function setNumber(page: Page, number: string): Promise<void> {
  await showBars(page);
  await page.getByRole('button', { name: /^Go to page/ }).click();
  await button(page, 'Set this page’s printed number').click();
  await page.getByRole('textbox', { name: 'Printed number' }).fill(number);
  await button(page, 'Save').click();
}

test('a new book is auto-cropped and takes the last choices, and one that was opened keeps its own', async ({
  page,
}) => {
  await importBooks(page, [SAMPLES.pdf, SAMPLES.djvu]);
  await openBook(page, TITLE);
  await expectReading(page);
  await setDisplay(page, 'Sepia', 'Slide');
  await leaveReader(page);
  await openBook(page, `${TITLE} (DjVu)`);
  await expectReading(page);
  await expectChosen(page, 'Sepia', 'Slide', 'Auto');

  await test.step('a night page darkens the screens opened from it', async () => {
    await setDisplay(page, 'Night');
    await useTool(page, 'Summary');
    await expect(page.getByRole('textbox', { name: 'Summary' })).toBeVisible();
    expect(await lightness(page)).toBeLessThan(50);
    await button(page, 'Back').click();
    await leaveReader(page);
    await expect.poll(() => lightness(page)).toBeGreaterThan(240);
  });

  await openBook(page, TITLE);
  await expectReading(page);
  await expectChosen(page, 'Sepia');

  await test.step('the dimmer darkens the page, and rotation is locked while reading', async () => {
    await page.evaluate(() => {
      screen.orientation.lock = async (to) => void (document.body.dataset['locked'] = to);
      screen.orientation.unlock = () => void delete document.body.dataset['locked'];
    });
    await useTool(page, 'Display settings');
    for (let step = 0; step < 10; step++) await page.getByRole('slider', { name: 'Dimmer' }).press('ArrowRight');
    await page.getByRole('switch', { name: 'Rotation lock' }).click();
    await closeSheet(page);
    await expect.poll(() => lightness(page)).toBeLessThan(130);
    await expect(page.locator('body')).toHaveAttribute('data-locked', 'portrait');
    await leaveReader(page);
    await expect(page.locator('body')).not.toHaveAttribute('data-locked');
  });

  await test.step('Appearance outlasts a restart', async () => {
    await openTab(page, 'Settings');
    await radio(page, 'Dark').click();
    await page.reload();
    await expect(radio(page, 'Dark')).toBeChecked();
    expect(await lightness(page)).toBeLessThan(50);
  });
});

test('going back from a look at the last page leaves the book unfinished', async ({ page }) => {
  await readNewBook(page, SAMPLES.djvu);
  await goToPage(page, 4);
  await goToPage(page, 16);
  await button(page, 'Back to page 4').click();
  await expectSharp(page, 4);
  await leaveReader(page);
  await showGroup(page, 'Reading now');
  await expectShelf(page, [`${TITLE} (DjVu)`]);
});

test('a page has one number on the counter, the shelf, the hub and another device', async ({ page, other }) => {
  test.slow();
  await readNewBook(page, SAMPLES.scanWithText);
  await expect(counter(page)).toHaveText('1–2 / 16');
  await setDisplay(page, 'Split spreads', 'Slide');
  await goToPage(page, 3);
  await setNumber(page, '111');
  await typePage(page, '115');
  await expectSharp(page, 7);
  await setNumber(page, '117');
  await expect(bookPage(page, 7)).toHaveAccessibleName('Page 117 of 126');
  await typePage(page, '112');
  await expectSharp(page, 4);
  await addNote(page, 4, 'On the right half');
  await showBars(page);
  await page.getByRole('switch', { name: 'Bookmark this page' }).check();

  await setDisplay(page, 'Split spreads');
  await expect(counter(page)).toHaveText('111–112 / 126');
  await leaveReader(page);
  await expect(shelfBook(page)).toContainText('Page 111–112 of 126');
  await signIn(other, await signIn(page));
  await syncNow(other);
  await openTab(other, 'Annotations');
  await expect(hubCards(other)).toContainText('Note · Page 112');
  expect(await exportAs(other, 'HTML')).toContain('Page 112');

  await openTab(other, 'Library');
  await importBooks(other, [SAMPLES.scanWithText]);
  await openBook(other);
  await expectReading(other);
  await useTool(other, 'Contents');
  await radio(other, 'Bookmarks').click();
  await expect(other.getByRole('button', { name: /^Page 111–112/ })).toBeVisible();
});

test('a later opening crops alike without examining the sample pages again', async ({ page }) => {
  let samplings = 0;
  await page.exposeFunction('countSampling', () => samplings++);
  await page.addInitScript(
    `addEventListener('message', ({ data }) => String(data).includes('"cropSamplesFound"') && countSampling())`,
  );
  await readNewBook(page, SAMPLES.pdf);
  await goToPage(page, 4);
  await expect.poll(() => samplings).toBe(2);
  const { w, h } = await boxOf(bookPage(page, 4));
  await leaveReader(page);
  await openBook(page);
  await expectReading(page, 4);
  expect(await boxOf(bookPage(page, 4))).toMatchObject({ w: expect.closeTo(w), h: expect.closeTo(h) });
  await goToPage(page, 9);
  expect(samplings).toBe(2);
});
