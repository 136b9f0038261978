import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, type Page, test } from '@playwright/test';
import type { Book } from '@reader/core';
import { LOCKED, SAMPLES } from '../tools/paths.ts';
import {
  bookMenu,
  chooseFiles,
  expectShelf,
  importBooks,
  importRow,
  openBook,
  shelfBook,
  showGroup,
} from './support/library.ts';
import { button, expectReading } from './support/reader.ts';
import { bookRecords, storeCatalogue, storedFiles, storedRecords } from './support/stored-library.ts';

const TITLE = 'Sums, Slopes and Areas';
const PDF = readFileSync(SAMPLES.pdf);

const file = (name: string, contents: Buffer | string) => ({ name, mimeType: '', buffer: Buffer.from(contents) });

async function expectNothingStored(page: Page): Promise<void> {
  await expect(page.getByText('No books yet')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
}

test('acceptance 1: a fresh install shows the empty state, with Import', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No books yet' })).toBeVisible();
  await button(page, 'Import').click();
  await expect(page.getByRole('button', { name: 'Device files' })).toBeVisible();
});

test('acceptance 2: an imported PDF appears under New, with the title from its metadata', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await showGroup(page, 'New');
  await expectShelf(page, [TITLE]);
  await expect(shelfBook(page)).toContainText('PDF · 16 pages');
  await expect(shelfBook(page).locator('img')).toHaveJSProperty('naturalWidth', 480);

  await page.reload();
  await expectShelf(page, [TITLE]);
  await expect(page.getByText('Not downloaded')).toBeHidden();
});

test('acceptance 3: importing the same file again asks whether to skip it or keep both', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  const sameSize = Buffer.concat([PDF.subarray(0, 7), Buffer.from('5'), PDF.subarray(8)]);
  expect(sameSize.equals(PDF)).toBe(false);
  await chooseFiles(page, [file('again.pdf', PDF), file('lookalike.pdf', sameSize), file('twin.pdf', PDF)]);

  const prompt = page.getByRole('dialog');
  await expect(prompt).toContainText(`again.pdf is the same file as “${TITLE}”`);
  await button(prompt, 'Skip').click();
  await expect(prompt).toContainText('twin.pdf');
  await button(prompt, 'Keep both').click();
  await expect(importRow(page, 'again.pdf')).toContainText('Skipped');
  await expect(importRow(page, 'twin.pdf')).toContainText('Done');
  await button(page, 'Show in library').click();
  await expectShelf(page, [TITLE, TITLE, TITLE]);
});

test('the sample books import', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Try the sample books').click();
  await expect(page.getByText('Done', { exact: true })).toHaveCount(3, { timeout: 60_000 });
  await button(page, 'Show in library').click();
  await expectShelf(page, [`${TITLE} (scan)`, `${TITLE} (DjVu)`, TITLE]);
});

test('each file that is refused says why, and leaves nothing behind', async ({ page }) => {
  const refused: [name: string, contents: Buffer | string, cause: RegExp][] = [
    ['notes.txt', 'text', /Unsupported file.*Only \.pdf and \.djvu/],
    ['old.djv', readFileSync(SAMPLES.djvu), /Unsupported file.*rename it to end in \.djvu/],
    ['empty.djvu', '', /Unsupported file.*empty/],
    ['login.pdf', '<!doctype html><p>Sign in', /Unsupported file.*web page/],
    ['mixed-up.djvu', PDF, /Unsupported file.*holds a PDF/],
    ['broken.pdf', '%PDF-1.7\nnothing more', /Failed.*(incomplete|damaged)/],
  ];
  await page.goto('/');
  await chooseFiles(
    page,
    refused.map(([name, contents]) => file(name, contents)),
  );
  for (const [name, , cause] of refused) await expect(importRow(page, name)).toContainText(cause);
  await button(page, 'Back').click();
  await expectNothingStored(page);
});

test('three wrong passwords cancel an import, and the right one lets it through', async ({ page }) => {
  const locked = LOCKED.path;
  await page.goto('/');
  await chooseFiles(page, [file('first.pdf', readFileSync(locked)), file('second.pdf', readFileSync(locked))]);
  for (const [shown, typed] of [
    ['first.pdf', 'one'],
    ['2 tries left', ''],
    ['1 try left', 'three'],
    ['second.pdf', LOCKED.password],
  ] as const) {
    await expect(page.getByRole('dialog')).toContainText(shown);
    await page.getByLabel('Password', { exact: true }).fill(typed);
    await button(page, 'Unlock').click();
  }
  await expect(importRow(page, 'first.pdf')).toContainText('three wrong passwords');
  await expect(importRow(page, 'second.pdf')).toContainText('Done');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(LOCKED.password);
});

test('a dropped file is imported', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No books yet')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const drag = { x: 200, y: 300, data: { items: [], files: [SAMPLES.pdf], dragOperationsMask: 1 } };
  for (const type of ['dragEnter', 'dragOver'] as const)
    await session.send('Input.dispatchDragEvent', { type, ...drag });
  await expect(page.getByText('Drop PDF or DjVu files')).toBeVisible();
  for (const type of ['dragOver', 'dragOver', 'drop'] as const)
    await session.send('Input.dispatchDragEvent', { type, ...drag });
  await expect(importRow(page, 'sample-typeset.pdf')).toContainText('Done');
});

test('the file of a book that is not downloaded joins that book', async ({ page }) => {
  const sha256 = createHash('sha256').update(PDF).digest('hex');
  await storeCatalogue(
    page,
    bookRecords('synced', { sizeBytes: PDF.length, sha256, pageCount: 16 }, { title: 'My title' }),
  );
  await page.goto('/');
  await expect(shelfBook(page)).toContainText('Not downloaded');
  await importBooks(page, [SAMPLES.pdf]);
  await expectShelf(page, ['My title']);
  await expect(shelfBook(page)).not.toContainText('Not downloaded');
  await expect(shelfBook(page).locator('img')).toBeVisible();
  await openBook(page);
  await expectReading(page, 1);
});

test('a book is hashed after its import, exports as it came, and leaves nothing when deleted', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await expect
    .poll(async () => ((await storedRecords(page, 'book')) as Book[])[0]?.sha256)
    .toBe(createHash('sha256').update(PDF).digest('hex'));

  const downloading = page.waitForEvent('download');
  await bookMenu(page, TITLE, 'Export');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('sample-typeset.pdf');
  expect(readFileSync(await download.path()).equals(PDF)).toBe(true);

  await bookMenu(page, TITLE, 'Delete');
  await button(page, 'Cancel').click();
  await bookMenu(page, TITLE, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(`Delete “${TITLE}”?`);
  await button(page, 'Delete').click();
  await expectNothingStored(page);
  await expect.poll(() => storedRecords(page, 'metadata')).toMatchObject([{ deleted: true, authors: [] }]);
});

for (const [moment, method, path] of [
  ['while it copies', 'createWritable', /^tmp\//],
  ['once the file is in place', 'move', /^books\//],
] as const) {
  test(`an app that is killed ${moment} leaves nothing half-made`, async ({ page, context }) => {
    await page.addInitScript((name) => {
      const handles = FileSystemFileHandle.prototype as unknown as Record<
        string,
        (...given: unknown[]) => Promise<unknown>
      >;
      const real = handles[name]!;
      handles[name] = function (...given) {
        return real.apply(this, given).then(() => new Promise(() => {}));
      };
    }, method);
    await page.goto('/');
    await chooseFiles(page, SAMPLES.pdf);
    await expect.poll(() => storedFiles(page)).toContainEqual(expect.stringMatching(path));
    await page.close();

    const restarted = await context.newPage();
    await restarted.goto('/');
    await expectNothingStored(restarted);
    await importBooks(restarted, [SAMPLES.pdf]);
    await expectShelf(restarted, [TITLE]);
  });
}

test('a full disk fails the import with its cause, and leaves nothing half-made', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No books yet')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: new URL(page.url()).origin, quotaSize: 4_000_000 });
  await chooseFiles(page, [file('large.pdf', Buffer.concat([PDF, randomBytes(6_000_000)]))]);
  await expect(importRow(page, 'large.pdf')).toContainText('isn’t enough free space');
  await button(page, 'Back').click();
  await expectNothingStored(page);
});
