import { mkdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { fromRoot } from '../tools/paths.ts';
import { hubCards, inkPaths, noteBadge } from './support/annotations.ts';
import { startBackend } from './support/backend.ts';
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
import { copyLibraryIn, storedRecords } from './support/stored-library.ts';
import { SYNCED_V1, SYNCED_V1_SECRET, unpackServerV1 } from './support/stored-server.ts';
import { openTab, signIn, syncSwitch } from './support/sync.ts';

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

test('a device and its server in format version 1 keep their unsynced edits, and merge their twins', async ({
  browser,
}) => {
  test.slow();
  const DATA_DIR = test.info().outputPath('server');
  mkdirSync(DATA_DIR, { recursive: true });
  unpackServerV1(DATA_DIR);
  const backend = await startBackend({ DATA_DIR });
  try {
    const [upgraded, joined] = [
      await browser.newPage({ baseURL: backend.url }),
      await browser.newPage({ baseURL: backend.url }),
    ];
    await copyLibraryIn(upgraded, `${SYNCED_V1}/device`);
    // The server had another port then.
    await upgraded.evaluate((key) => {
      localStorage.setItem(
        key,
        JSON.stringify({ ...JSON.parse(localStorage.getItem(key)!), address: location.origin }),
      );
    }, 'secret:sync-session.v1');
    await Promise.all([upgraded.waitForRequest('**/sync/push', { timeout: 90_000 }), upgraded.goto('/settings')]);
    await expect(syncSwitch(upgraded)).toContainText('Last synced');

    await signIn(joined, SYNCED_V1_SECRET);
    for (const device of [upgraded, joined]) {
      await expect(device.getByRole('button', { name: /^Recovered texts/ })).toBeHidden();
      await openTab(device, 'Annotations');
      await expect(hubCards(device)).toHaveCount(3);
      for (const text of ['Edited and not synced', 'On the first twin', 'On the second twin']) {
        await expect(hubCards(device, text)).toBeVisible();
      }
      await openTab(device, 'Library');
      await expectShelf(device, [`${TYPESET} (DjVu)`, TYPESET]);
    }
    expect(await storedRecords(joined, 'metadata')).toContainEqual(
      expect.objectContaining({ authors: ['Ада Гёдель'], publisher: 'Mir' }),
    );
    await openBook(joined, TYPESET);
    await expectReading(joined, 7);
    await useTool(joined, 'Summary');
    await expect(joined.getByRole('textbox', { name: 'Summary' })).toHaveValue('# Not synced yet');
    await openBook(upgraded, `${TYPESET} (DjVu)`);
    await expectReading(upgraded, 10);
  } finally {
    await backend.stop();
  }
});
