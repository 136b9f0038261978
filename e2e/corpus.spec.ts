import { execFileSync } from 'node:child_process';
import { existsSync, globSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import type { Picture } from '@reader/pages';
import { CORPUS, SAMPLES } from '../tools/paths.ts';
import { findProgram } from './support/browser.ts';
import { decodeImage, openEngineRig } from './support/engine-rig.ts';
import { bookMenu, chooseFiles, importRow, openBook } from './support/library.ts';
import { inkAgreement } from './support/ink-agreement.ts';
import { button, counter, expectReading, leaveReader, readBook, typePage } from './support/reader.ts';
import { bookPage } from './support/surface.ts';

const PASSWORD = 'openpassword';
const booksIn = (folder: string): string[] => globSync(join(CORPUS, folder, '*')).sort();
const damaged = (name: string): string => join(CORPUS, 'damaged', name);

test.skip(!existsSync(CORPUS), 'The corpus is absent');

async function importAlone(page: Page, path: string): Promise<void> {
  await chooseFiles(page, [path]);
  if (basename(path) === 'password.pdf') {
    const field = page.getByLabel('Password', { exact: true });
    await field.fill(PASSWORD);
    await field.press('Enter');
  }
  await expect(importRow(page, basename(path))).toContainText('Done', { timeout: 60_000 });
}

for (const format of ['djvu', 'pdf']) {
  test(`every ${format} book of the corpus imports and shows a page`, async ({ page }) => {
    test.setTimeout(600_000);
    await page.goto('/');
    for (const path of booksIn(format)) {
      await test.step(basename(path), async () => {
        await importAlone(page, path);
        await page.getByRole('button', { name: 'Show in library' }).click();
        await openBook(page);
        await expectReading(page, 1);
        await expect(bookPage(page, 1)).toHaveAttribute('data-sharp', 'true');
        await expect(bookPage(page, 1).locator('canvas').first()).toBeVisible();
        await leaveReader(page);
        await bookMenu(page, undefined, 'Delete');
        await button(page.getByRole('dialog').or(page.getByRole('alertdialog')), 'Delete').click();
        await expect(page.getByText('No books yet')).toBeVisible();
      });
    }
  });
}

test('PDF pages have the ink that pdftoppm gives them', async ({ page }) => {
  test.skip(!findProgram('pdftoppm') && !process.env['CI'], 'pdftoppm is not installed');
  test.setTimeout(300_000);
  const rig = await openEngineRig(page);
  for (const path of [SAMPLES.pdf, ...booksIn('pdf')]) {
    const file = await rig.add(path, basename(path) === 'password.pdf' ? PASSWORD : undefined);
    const count = await page.evaluate(
      async (book) => (await window.rig.jobs.probe({ file: book, coverWidth: 8 }, window.rig.signal)).sheets.length,
      file,
    );
    for (const sheet of new Set([0, count >> 2, count >> 1, count - 1])) {
      const ours = await rig.paint({ file, sheet, width: 800 });
      const agreement = inkAgreement(ours, await poppler(path, sheet, ours));
      expect.soft(agreement, `${basename(path)}, page ${sheet + 1}`).toBeGreaterThan(0.75);
    }
  }
});

function poppler(path: string, sheet: number, { width, height }: Picture): Promise<Picture> {
  const page = String(sheet + 1);
  const scale = ['-scale-to', String(Math.max(width, height))];
  const options = ['-png', '-cropbox', '-upw', PASSWORD, '-f', page, '-l', page, ...scale];
  return decodeImage(execFileSync('pdftoppm', [...options, path], { maxBuffer: 2 ** 26, stdio: 'pipe' }));
}

test('a DjVu book that was cut short shows what survives, and says which pages are lost', async ({ page }) => {
  await readBook(page, damaged('download-cut-short.djvu'));
  // Its printed numbers start after ten pages.
  await expect(counter(page)).toContainText('/ 105');
  await typePage(page, '40');
  await expect(bookPage(page, 50)).toHaveAttribute('data-sharp', 'true');
  await typePage(page, '50');
  await expect(bookPage(page, 60)).toContainText('This page is missing');
});

test('a file that can’t be read is refused with its cause', async ({ page }) => {
  const causes = {
    'download-cut-short.pdf': /incomplete/,
    'index-of-a-multi-file-book.djvu': /pages are in other files/,
    'web-page-saved-as.pdf': /Unsupported file.*web page/,
    'empty.djvu': /Unsupported file.*empty/,
  };
  await page.goto('/');
  await chooseFiles(page, Object.keys(causes).map(damaged));
  for (const [name, cause] of Object.entries(causes)) await expect(importRow(page, name)).toContainText(cause);
});
