import { cpSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { addNote, noteBadge } from './support/annotations.ts';
import { startBackend } from './support/backend.ts';
import {
  bookMenu,
  chooseFiles,
  expectShelf,
  importBooks,
  openBook,
  openStorageSheet,
  shelfBook,
} from './support/library.ts';
import { button, closeSheet, expectReading, goToPage, leaveReader, radio, useTool } from './support/reader.ts';
import { storedRecords } from './support/stored-library.ts';
import { onPage, openTab, signIn, syncNow, syncSwitch, test } from './support/sync.ts';

const TITLE = 'Sums, Slopes and Areas';
const LONG_SUMMARY = Array.from({ length: 30 }, (_, index) => `Line ${index + 1}`).join('\n');

test.beforeEach(() => test.slow());

/** Each imports the same file on its own, and then both join one library. */
async function shareBook(first: Page, second: Page): Promise<void> {
  for (const device of [first, second]) await importBooks(device, [SAMPLES.pdf]);
  await signIn(second, await signIn(first));
  await syncNow(first);
}

/** Waits for the sync that follows the move. */
async function moveToDrive(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await openStorageSheet(page);
  await Promise.all([page.waitForResponse('**/sync/push'), radio(page, 'Platform drive').click()]);
  await expect(radio(page, 'Platform drive')).toBeChecked();
  await closeSheet(page);
}

async function editDetail(page: Page, field: string, text: string): Promise<void> {
  await openTab(page, 'Library');
  await bookMenu(page, TITLE, 'Edit metadata');
  await page.getByRole('textbox', { name: field }).fill(text);
  await button(page, 'Save').click();
}

test('a stale device undoes nothing by opening a book or editing another field', async ({ page, other }) => {
  await shareBook(page, other);
  await onPage(page, 7);
  await editDetail(page, 'Authors', 'Ada Gödel');
  await moveToDrive(page);
  await editDetail(other, 'Year', '1931');
  await openBook(other);
  await expectReading(other, 1);
  await leaveReader(other);
  for (const device of [other, page]) await syncNow(device);
  expect(await storedRecords(page, 'metadata')).toContainEqual(
    expect.objectContaining({ authors: ['Ada Gödel'], year: 1931 }),
  );
  await openTab(page, 'Library');
  await openBook(page);
  await expectReading(page, 7);

  await test.step('taking the book off the drive says that others lose it', async () => {
    await leaveReader(page);
    await openStorageSheet(page);
    await radio(page, 'This device').click();
    await expect(page.getByText('your other devices can no longer download it')).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(radio(page, 'Platform drive')).toBeChecked();
  });
});

test('one file imported on both is one book with all notes, and a kept copy stays apart', async ({ page, other }) => {
  for (const [device, number] of [
    [page, 10],
    [other, 5],
  ] as const) {
    await importBooks(device, [SAMPLES.pdf]);
    await onPage(device, number, () => addNote(device, number, `On page ${number}`));
  }
  await signIn(other, await signIn(page));
  await syncNow(page);
  for (const device of [page, other]) {
    await openTab(device, 'Library');
    await expectShelf(device, [TITLE]);
    await openBook(device);
    await expectReading(device, 5);
    await expect(noteBadge(device, 'On page 5')).toBeAttached();
    await goToPage(device, 10);
    await expect(noteBadge(device, 'On page 10')).toBeAttached();
    await leaveReader(device);
  }

  await chooseFiles(page, [SAMPLES.pdf]);
  await button(page, 'Keep both').click();
  await button(page, 'Show in library').click();
  for (const device of [page, other, page]) await syncNow(device);
  await openTab(page, 'Library');
  await expectShelf(page, [TITLE, TITLE]);
});

test('an open reader goes on when its book merges, offers a newer place, and keeps the offer', async ({
  page,
  other,
}) => {
  async function reconnect(): Promise<void> {
    for (const isOffline of [true, false]) await other.context().setOffline(isOffline);
  }
  await signIn(other, await signIn(page));
  for (const device of [page, other]) {
    await openTab(device, 'Library');
    await importBooks(device, [SAMPLES.pdf]);
  }
  await onPage(page, 4);
  await syncNow(page);
  await openBook(other);
  await expectReading(other, 1);
  await reconnect();
  await expectReading(other, 4);

  await onPage(page, 12);
  await syncNow(page);
  await reconnect();
  const offer = button(other, 'Page 12 on your other device');
  await expect(offer).toBeVisible();
  await goToPage(other, 2);
  await offer.click();
  await expectReading(other, 12);
  await expect(offer).toBeHidden();
});

test('what was written in a book that another device deleted can be read whole and restored', async ({
  page,
  other,
}) => {
  await shareBook(page, other);
  await openTab(page, 'Library');
  await bookMenu(page, TITLE, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('It goes from all your synced devices.');
  await button(page.getByRole('dialog'), 'Delete').click();
  await syncNow(page);
  await onPage(other, 10, async () => {
    await addNote(other, 10, 'Written meanwhile');
    await useTool(other, 'Summary');
    await other.getByRole('textbox', { name: 'Summary' }).fill(LONG_SUMMARY);
    await button(other, 'Back').click();
  });
  for (const device of [other, page]) await syncNow(device);
  await openTab(page, 'Library');
  await expect(page.getByText('No books yet')).toBeVisible();

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Recovered texts/ }).click();
  await expect(page.getByRole('dialog')).toContainText(`Summary · ${TITLE} (deleted)`);
  expect(await page.getByText('Line 30').evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(2);
  for (const left of [1, 0]) {
    await button(page, 'Restore').first().click();
    await expect(button(page, 'Restore')).toHaveCount(left);
  }
  await openTab(page, 'Library');
  await importBooks(page, [SAMPLES.pdf]);
  await expectShelf(page, [TITLE]);
  await onPage(page, 10, async () => {
    await expect(noteBadge(page, 'Written meanwhile')).toBeAttached();
    await useTool(page, 'Summary');
    await expect(page.getByRole('textbox', { name: 'Summary' })).toHaveValue(LONG_SUMMARY);
    await button(page, 'Back').click();
  });
});

test('leaving a library names the books on its drive, and downloads them first', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await signIn(page);
  await moveToDrive(page);
  await openTab(page, 'Settings');
  await button(page, 'Library secret').click();
  await button(page, 'Leave library').click();
  const question = page.getByRole('dialog', { name: 'Leave the synced library?' });
  await expect(question).toContainText(TITLE);

  await page.route('**/drive/files/*', (route) => route.abort());
  await button(question, 'Download and leave').click();
  await expect(page.getByText('Platform drive can’t be reached.')).toBeVisible();
  await page.unrouteAll();
  await button(question, 'Download and leave').click();
  await expect(syncSwitch(page)).toContainText('Off');
  await page.goto('/');
  await openBook(page);
  await expectReading(page);
});

test('a server restored from a backup gets its records and drive books back when the network returns', async ({
  browser,
}) => {
  const [DATA_DIR, backup] = [test.info().outputPath('data'), test.info().outputPath('backup')];
  let backend = await startBackend({ DATA_DIR });
  const { url: baseURL } = backend;
  async function restart(folder: string, whileStopped?: () => void): Promise<void> {
    await backend.stop();
    whileStopped?.();
    backend = await startBackend({ DATA_DIR: folder, PORT: new URL(baseURL).port });
  }
  try {
    const [early, late] = [await browser.newPage({ baseURL }), await browser.newPage({ baseURL })];
    const secret = await signIn(early);
    await restart(DATA_DIR, () => cpSync(DATA_DIR, backup, { recursive: true }));
    // Its tokens, too, are newer than the backup.
    await importBooks(late, [SAMPLES.pdf]);
    await signIn(late, secret);
    await moveToDrive(late);
    await onPage(late, 10, () => addNote(late, 10, 'Since the backup'));
    await syncNow(late);

    await late.context().setOffline(true);
    await restart(backup);
    await Promise.all([
      late.waitForResponse('**/drive/files?*', { timeout: 90_000 }),
      late.context().setOffline(false),
    ]);
    await late.waitForResponse('**/sync/push');
    await syncNow(early);
    await openTab(early, 'Library');
    await expect(shelfBook(early)).toContainText('Not downloaded');
    await openBook(early);
    await expectReading(early, 10);
    await expect(noteBadge(early, 'Since the backup')).toBeAttached();
  } finally {
    await backend.stop();
  }
});
