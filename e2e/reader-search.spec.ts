import { expect, type Locator, type Page, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { button, closeSheet, counter, goToPage, readBook, searchFor, setDisplay, useTool } from './support/reader.ts';
import { bookPage, expectSharp } from './support/surface.ts';

const status = (page: Page): Locator => page.getByRole('dialog').getByRole('status');
const results = (page: Page): Locator => page.getByTestId('search-result');

test('acceptance 6: the regex [a- shows "Invalid pattern"', async ({ page }) => {
  await readBook(page, SAMPLES.pdf);
  await searchFor(page, '[a-', 'Regex');
  await expect(status(page)).toHaveText('Invalid pattern');
  await expect(results(page)).toHaveCount(0);

  await searchFor(page, 'pebb[a-z]+');
  await expect(results(page).first()).toContainText('Lay out pebbles in rows');
});

test('modes, case, the hit limit and a runaway pattern each get their own answer', async ({ page }) => {
  await readBook(page, SAMPLES.djvu);
  await searchFor(page, 'pebles');
  await expect(status(page)).toHaveText('No matches');
  await searchFor(page, 'pebles', 'Fuzzy');
  await expect(results(page).first()).toContainText('pebbles');

  await searchFor(page, 'PEBBLES', 'Plain');
  await expect(status(page)).toHaveText(/^\d+ match/);
  await page.getByRole('switch', { name: 'Match case' }).click();
  await expect(status(page)).toHaveText('No matches');

  await searchFor(page, '\\w', 'Regex');
  await expect(status(page)).toHaveText('Stopped at 1,000 matches');
  await searchFor(page, '(.*.*)*\\d{9}');
  await expect(status(page)).toContainText('takes too long');
  await closeSheet(page);
  await goToPage(page, 4);
});

test('a scan with no text says so', async ({ page }) => {
  await readBook(page, SAMPLES.scan);
  await searchFor(page, 'pebbles');
  await expect(status(page)).toContainText('This book has no text');
});

test('on a split, cropped book at night, contents and hits follow the halves in reading order', async ({ page }) => {
  await readBook(page, SAMPLES.scanWithText);
  await setDisplay(page, 'Split spreads', 'Night', 'Auto');
  await useTool(page, 'Contents');
  await button(page, '1.2 The geometric series Page 4').click();
  await expectSharp(page, 4);

  await searchFor(page, 'Figure \\d+\\.', 'Regex');
  await expect(status(page)).toHaveText(/^\d+ matches$/);
  await results(page).filter({ hasText: 'Figure 1.' }).click();
  await expectSharp(page, 3);
  await expect(bookPage(page, 3).locator('.lit .box')).toBeInViewport();
  await button(page, 'Next match').click();
  await expect(bookPage(page, 4).locator('.lit .box')).toBeInViewport();
  await button(page, 'Previous match').click();
  await expect(bookPage(page, 3).locator('.lit .box')).toBeInViewport();
  await expect(counter(page)).toHaveText('3 / 16');

  await setDisplay(page, 'Right to left');
  await useTool(page, 'Search');
  await expect(results(page).filter({ hasText: 'Figure 2.' })).toContainText('Page 4');
  await results(page).filter({ hasText: 'Figure 2.' }).click();
  await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
  await button(page, 'End search').click();
  await expect(bookPage(page, 3).locator('.lit .box')).toHaveCount(0);
});
