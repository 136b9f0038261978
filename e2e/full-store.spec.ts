import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, type Page, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { bookMenu, chooseFiles, importBooks, importRow, openBook } from './support/library.ts';
import { button, expectReading, goToPage } from './support/reader.ts';
import { storedFiles } from './support/stored-library.ts';

const QUOTA_BYTES = 12_000_000;

/** Fills the origin's storage with real files, to the last byte but `spare`. */
async function fillStorage(page: Page, spare = 0): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: new URL(page.url()).origin, quotaSize: QUOTA_BYTES });
  await page.evaluate(async (spared) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('filler', { create: true });
    async function write(name: string, size: number): Promise<void> {
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.truncate(size);
      await stream.close();
    }
    await write('spare', spared);
    for (let [size, count] = [2 ** 23, 0]; size >= 1; count++)
      await write(String(count), size).catch(() => (size /= 2));
    if (spared > 0) await folder.removeEntry('spare');
  }, spare);
}

const freeStorage = (page: Page): Promise<void> =>
  page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry('filler', { recursive: true }));

test('with storage full, reading goes on under a notice, and a summary outlives a reload', async ({ page }) => {
  const summary = 'A long thought about convergence. '.repeat(120);
  const editor = page.getByRole('textbox', { name: 'Summary' });
  const notice = page.getByRole('alert').filter({ hasText: 'Changes aren’t saved yet' });
  await importBooks(page, [SAMPLES.pdf]);
  await fillStorage(page);
  await bookMenu(page, undefined, 'Summary');
  await editor.fill(summary);
  await expect(notice).toContainText('Storage is full');
  await button(page, 'Back').click();
  await openBook(page);
  await expectReading(page);
  await goToPage(page, 5);
  await expect(notice).toContainText('Storage is full');

  await page.goto('/');
  await bookMenu(page, undefined, 'Summary');
  await expect(editor).toHaveValue(summary);
  await freeStorage(page);
  await button(notice, 'Retry').click();
  await expect(notice).toBeHidden();
  await page.reload();
  await expect(editor).toHaveValue(summary);
});

test('an import that fails for space says so, at whichever step the space runs out', async ({ page }) => {
  const buffer = Buffer.concat([readFileSync(SAMPLES.pdf), randomBytes(1_000_000)]);
  await page.goto('/');
  await expect(page.getByText('No books yet')).toBeVisible();
  // No file at all, half of it, no marker, no cover, and no room for the database.
  for (const spare of [0, 500_000, buffer.length + 400, buffer.length + 9000, buffer.length + 40_000]) {
    const name = `${spare}.pdf`;
    await fillStorage(page, spare);
    await chooseFiles(page, { name, mimeType: 'application/pdf', buffer });
    await expect(importRow(page, name)).toContainText('isn’t enough free space');
    await freeStorage(page);
    await button(page, 'Back').click();
  }
  await expect.poll(() => storedFiles(page)).toEqual([]);
});
