import { expect, type Page } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { openBook } from './support/library.ts';
import { closeSheet, expectReading, leaveReader, readNewBook, searchFor } from './support/reader.ts';
import { editDatabase } from './support/stored-database.ts';
import { openTab } from './support/sync.ts';
import { test } from './support/viewer-host/fixture.ts';
import { callViewer, heard } from './support/viewer-host/index.ts';

async function hitsFor(page: Page, text: string): Promise<string[]> {
  await searchFor(page, text);
  await expect(page.getByTestId('search-result').first()).toContainText(text);
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText(/^\d+ match(es)?$/);
  return page.getByTestId('search-result').allTextContents();
}

test('a search after a restart finds the same hits in the index that the app stored', async ({ page }) => {
  await readNewBook(page, SAMPLES.djvu);
  const first = await hitsFor(page, 'pebbles');
  await closeSheet(page);
  await leaveReader(page);
  // The database works in turn, so once it has answered this, the index is written.
  await openTab(page, 'Annotations');
  await expect(page.getByText('No annotations yet')).toBeVisible();

  // The file has no such word, so only a search of the index can find it.
  await editDatabase(page, (database) =>
    database.exec(`UPDATE book_cache SET json = replace(json, 'volume', 'walrus') WHERE kind = 'search-index'`),
  );
  await page.goto('/');
  await openBook(page);
  await expectReading(page);
  expect(await hitsFor(page, 'pebbles')).toEqual(first);
  expect((await hitsFor(page, 'walrus')).join()).toContain('greatest walrus');
});

test('reading a PDF’s references stores the very index that a search would', async ({ page, host }) => {
  const file = host.offer(SAMPLES.pdf);
  async function indexAfter(work: () => Promise<unknown>): Promise<unknown> {
    await page.goto(host.url);
    await work();
    await expect.poll(() => page.evaluate(() => window.keptText.index.size)).toBe(1);
    return page.evaluate(() => [...window.keptText.index]);
  }
  const query = { text: 'pebbles', mode: 'plain', matchCase: false } as const;
  expect(await indexAfter(() => callViewer(page, 'readLabels', { file, known: {} }))).toEqual(
    await indexAfter(() => callViewer(page, 'search', { file, query, searchId: 0 })),
  );
});

test('the labels of the sheets that the host lacks are handed over to be kept', async ({ page, host }) => {
  await page.goto(host.url);
  await callViewer(page, 'readLabels', { file: host.offer(SAMPLES.djvu), known: { 0: 'null', 5: 'null' } });
  const sheets = (await heard(page, 'labelsRead')).flatMap(({ labels }) => Object.keys(labels).map(Number));
  expect(sheets).toEqual([1, 2, 3, 4, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]);
});
