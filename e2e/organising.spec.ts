import { readFileSync } from 'node:fs';
import { expect, type Page, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { bookMenu, chooseFiles, expectShelf, importRow, showGroup } from './support/library.ts';
import { button } from './support/reader.ts';
import {
  bookRecords,
  type CatalogueRecord,
  folderRecord,
  storeCatalogue,
  storedRows,
} from './support/stored-library.ts';

async function openWith(page: Page, ...records: CatalogueRecord[]): Promise<void> {
  await storeCatalogue(page, records);
  await page.goto('/');
}

const dialog = (page: Page, name: string | RegExp) => page.getByRole('dialog', { name });

test('a folder shows its folders, and one that is moved beside its namesake is renamed', async ({ page }) => {
  const namesake = folderRecord('other');
  const twin = { ...namesake, record: { ...namesake.record, name: 'Algebra' } } as CatalogueRecord;
  await openWith(
    page,
    ...bookRecords('Groups', { folderId: 'algebra' }),
    folderRecord('maths'),
    folderRecord('algebra', 'maths'),
    twin,
  );
  await showGroup(page, 'maths');
  await expect(page.getByRole('group', { name: 'Folders' })).toBeVisible();
  await expect(page.getByText('No books here')).toBeHidden();
  await button(page.getByRole('group', { name: 'Folders' }), 'algebra').click();
  await expectShelf(page, ['Groups']);

  await button(page, 'Groups and folders').click();
  await button(page, 'Actions for folder Algebra').click();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: 'maths' }).click();
  await button(dialog(page, 'Rename'), 'Move').click();
  await expect(dialog(page, 'Rename')).toContainText('There is already a folder with this name.');
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Rings');
  await button(dialog(page, 'Rename'), 'Move').click();
  await page.getByRole('button', { name: /^maths/ }).click();
  await expect(button(page.getByRole('group', { name: 'Folders' }), 'Rings')).toBeVisible();
});

test('a typed list makes several tags, and a tag is renamed from its group', async ({ page }) => {
  await openWith(page, ...bookRecords('Groups'), ...bookRecords('Optics'));
  await bookMenu(page, 'Groups', 'Tags');
  await page.getByRole('textbox', { name: 'New tag' }).fill('maths, exam');
  await button(page, 'Done').click();
  await showGroup(page, 'Tags', 'exam');
  await button(page, 'Rename tag').click();
  await page.getByRole('textbox', { name: 'Tag name' }).fill('finals');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tags › finals' })).toBeVisible();
  await expectShelf(page, ['Groups']);
});

test('the Delete dialog keeps its buttons on a small screen under a long title', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWith(page, ...bookRecords('long', {}, { title: 'A treatise on the theory of things '.repeat(14) }));
  await bookMenu(page, undefined, 'Delete');
  for (const name of ['Cancel', 'Delete'])
    await expect(button(dialog(page, /^Delete/), name)).toBeInViewport({ ratio: 1 });
});

test('a book with no title anywhere takes its first page’s, and “Show in library” ends a search', async ({ page }) => {
  // The same length, so that the file's offsets hold.
  const buffer = Buffer.from(
    readFileSync(SAMPLES.pdf, 'latin1').replaceAll('/Title', '/Xitle').replaceAll('dc:title', 'dc:xitle'),
    'latin1',
  );
  await openWith(page, ...bookRecords('Optics'));
  await page.getByRole('textbox', { name: 'Search library' }).fill('optics');
  await chooseFiles(page, { name: '2001.01v1.pdf', mimeType: 'application/pdf', buffer });
  await button(page, 'Show in library').click();
  await expectShelf(page, ['Sums, Slopes and Areas', 'Optics']);
});

test('an import that is cancelled says so, and one that is cut off is reported at the next start', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => (FileSystemFileHandle.prototype.createWritable = () => new Promise(() => {})));
  await page.goto('/');
  await chooseFiles(page, [SAMPLES.pdf, SAMPLES.djvu]);
  await button(page, 'Cancel sample-pages.djvu').click();
  await expect(importRow(page, 'sample-pages.djvu')).toContainText('Cancelled');
  await expect(page.getByRole('heading', { name: '2 files', exact: true })).toBeVisible();
  await expect
    .poll(async () => (await storedRows(page, 'settings:imports'))[0]?.[1])
    .toContain('["sample-typeset.pdf"]');
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto('/');
  await button(restarted.getByRole('alert').filter({ hasText: 'sample-typeset.pdf didn’t finish' }), 'Show').click();
  await expect(importRow(restarted, 'sample-typeset.pdf')).toContainText('The app was closed before it finished');
  await expect.poll(async () => (await storedRows(restarted, 'settings:imports'))[0]?.[1]).not.toContain('sample');
});
