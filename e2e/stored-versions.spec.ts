import { expect, test } from '@playwright/test';
import { fromRoot } from '../tools/paths.ts';
import { hubCards, inkPaths, noteBadge } from './support/annotations.ts';
import { expectShelf, openBook, shelfBook, showGroup } from './support/library.ts';
import {
  button,
  closeSheet,
  counter,
  expectReading,
  leaveReader,
  radio,
  searchFor,
  useTool,
} from './support/reader.ts';
import { copyLibraryIn } from './support/stored-library.ts';
import { openTab } from './support/sync.ts';

const TYPESET = 'Sums, Slopes and Areas';
const SCAN = `${TYPESET} (scan)`;
const NOTE = 'Ряд ∑ 1/n diverges';

test('a library stored in format version 1 opens whole', async ({ page }) => {
  await copyLibraryIn(page, fromRoot('e2e/fixtures/library-v1'));
  await page.goto('/');

  await test.step('catalogue and settings', async () => {
    await expectShelf(page, [TYPESET, SCAN]);
    await expect(page.getByText('couldn’t be read')).toBeHidden();
    await expect(shelfBook(page, TYPESET)).toContainText('Ада Гёдель');
    await expect(shelfBook(page, TYPESET).locator('img')).toBeVisible();
    await button(page, 'Layout and sort').click();
    for (const choice of ['Grid', 'Title']) await expect(radio(page, choice)).toBeChecked();
    await closeSheet(page);
    await showGroup(page, 'Tags', 'exam');
    await expectShelf(page, [TYPESET]);
  });

  await test.step('place, marks, contents and summary', async () => {
    await openBook(page, TYPESET);
    await expectReading(page, 5);
    await expect(noteBadge(page, NOTE)).toBeVisible();
    await expect(inkPaths(page)).toHaveCount(1);
    await useTool(page, 'Contents');
    await expect(button(page, '1.2 The geometric series Page 4')).toHaveAttribute('aria-current', 'location');
    await closeSheet(page);
    await useTool(page, 'Summary');
    await expect(page.getByRole('textbox', { name: 'Summary' })).toHaveValue('# Series\n\n- ratios below one converge');
    await button(page, 'Back').click();
    await leaveReader(page);
  });

  await test.step('folder, reading settings and recognised words', async () => {
    await showGroup(page, 'Scans');
    await expectShelf(page, [SCAN]);
    await openBook(page, SCAN);
    await expectReading(page, 3);
    await expect(counter(page)).toHaveText('3 / 16');
    await useTool(page, 'Display settings');
    for (const choice of ['Sepia', 'Slide', 'Auto']) await expect(radio(page, choice)).toBeChecked();
    await closeSheet(page);
    await searchFor(page, 'Triangular numbers');
    await expect(
      page
        .getByRole('dialog')
        .getByRole('button', { name: /^Page 3/ })
        .first(),
    ).toBeVisible();
    await closeSheet(page);
    await leaveReader(page);
  });

  await openTab(page, 'Annotations');
  for (const type of ['Note', 'Sticker', 'Scrap', 'Drawing'])
    await expect(hubCards(page, `${type} · Page 5`)).toBeVisible();
});
