import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page, test } from '@playwright/test';
import {
  AWKWARD_NAME,
  lacksWebDav,
  MB,
  type RealServer,
  startCuttingProxy,
  startWebDav,
  writeBook,
} from '@reader/storage/test';
import { SAMPLES } from '../tools/paths.ts';
import { expectShelf, openStorageSheet, importBooks, importRow, openBook, shelfBook } from './support/library.ts';
import { button, closeSheet, expectReading, leaveReader, radio } from './support/reader.ts';
import { addShare } from './support/shares.ts';
import { answerSignIn, openTab } from './support/sync.ts';

const TITLE = 'Sums, Slopes and Areas';
const FOLDER = 'Анализ #1 50%';

async function importFrom(page: Page, ...namesThenBook: string[]): Promise<void> {
  const book = namesThenBook.pop();
  for (const name of namesThenBook) await page.getByRole('button', { name }).last().click();
  await page.getByRole('checkbox', { name: book }).click();
  await button(page, 'Import 1 book').click();
}

test.describe('a WebDAV share', () => {
  test.skip(lacksWebDav(), 'lighttpd is not installed');
  let server: RealServer;
  test.beforeEach(async () => {
    server = await startWebDav();
    mkdirSync(join(server.root, FOLDER));
    copyFileSync(SAMPLES.pdf, join(server.root, FOLDER, AWKWARD_NAME));
    writeFileSync(join(server.root, FOLDER, 'notes.txt'), 'Not a book');
  });
  test.afterEach(() => server.stop());

  test('is added, browsed, imported from and copied to', async ({ page }) => {
    await addShare(page, { ...server, password: 'guess' });
    await expect(page.getByText('Wrong user name or password.')).toBeVisible();
    await page.getByLabel('Password').fill(server.password);
    await button(page, 'Save').click();
    await expect(button(page, 'Edit Attic')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('s3cret');

    await page.reload();
    await button(page, 'Add books').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Attic/ })
      .click();
    await page.getByLabel('Password', { exact: true }).fill(server.password);
    await button(page.getByRole('alertdialog').or(page.getByRole('dialog')).last(), 'Connect').click();
    await button(page, FOLDER).click();
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await importFrom(page, AWKWARD_NAME);
    await expect(importRow(page, AWKWARD_NAME)).toContainText('Done', { timeout: 90_000 });
    await button(page, 'Show in library').click();
    await expectShelf(page, [TITLE]);

    await openStorageSheet(page);
    await button(page, 'Copy to Attic').click();
    await expect.poll(() => readdirSync(server.root)).toContain(AWKWARD_NAME);
    expect(readFileSync(join(server.root, AWKWARD_NAME)).equals(readFileSync(SAMPLES.pdf))).toBe(true);
  });

  async function expectFailedImport(page: Page, cause: string): Promise<void> {
    await importFrom(page, 'WebDAV ·', 'large.pdf');
    await expect(importRow(page, 'large.pdf')).toContainText(cause);
    const leftOver = await page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const folders = await Promise.all(
        ['tmp', 'books'].map((name) => root.getDirectoryHandle(name, { create: true })),
      );
      return Promise.all(folders.map((folder) => Array.fromAsync(folder.keys())));
    });
    expect(leftOver.flat()).toEqual([]);
  }

  test('leaves no partial book when the connection drops', async ({ page }) => {
    writeBook(join(server.root, 'large.pdf'), 8 * MB);
    const proxy = await startCuttingProxy(server.port, 4 * MB);
    await addShare(page, { ...server, port: proxy.port });
    await expectFailedImport(page, 'The connection to Attic was lost.');
    proxy.stop();
  });

  test('leaves no partial book when the device is full', async ({ page, context, baseURL }) => {
    writeBook(join(server.root, 'large.pdf'), 30 * MB);
    await addShare(page, server);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 10 * MB });
    await expectFailedImport(page, 'There isn’t enough free space on this device.');
  });
});

test('a book moves to the platform drive, downloads before opening, and moves back', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await openTab(page, 'Settings');
  await answerSignIn(page, button(page, 'Connect Platform drive'));
  await expect(button(page, 'Disconnect Platform drive')).toBeVisible();
  await openTab(page, 'Library');

  const altered = { id: 'x', name: 'x.pdf', size: 1, sha256: '0', uploadedAt: '' };
  await page.route('**/drive/files?*', (route) => route.fulfill({ status: 201, json: altered }), { times: 1 });
  await openStorageSheet(page);
  await radio(page, 'Platform drive').click();
  await expect(page.getByText('The copy differs from the original').first()).toBeVisible();
  await expect(radio(page, 'This device')).toBeChecked();
  await radio(page, 'Platform drive').click();
  await expect(radio(page, 'Platform drive')).toBeChecked();
  await closeSheet(page);
  await page.reload();
  await expect(shelfBook(page)).toContainText('Not downloaded');

  await page.route('**/drive/files/*', (route) => route.abort());
  await openBook(page);
  await expect(page.getByText('Platform drive can’t be reached.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shelfBook(page)).toContainText('Not downloaded');
  await page.unrouteAll();
  await openBook(page);
  await expectReading(page);
  await leaveReader(page);
  await expect(shelfBook(page)).not.toContainText('Not downloaded');

  await button(page, 'Add books').click();
  await importFrom(page, 'Platform drive', 'sample-typeset.pdf');
  await button(page, 'Skip').click();
  await page.goto('/');

  await openStorageSheet(page);
  await radio(page, 'This device').click();
  await expect(radio(page, 'This device')).toBeChecked();
  await closeSheet(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Platform drive/ }).click();
  await expect(page.getByText('No books here')).toBeVisible();
});

test('the web build says what it lacks', async ({ page }) => {
  await openTab(page, 'Settings');
  await expect(page.getByText('Can’t be connected in this app.')).toHaveCount(2);
  await expect(page.getByRole('switch', { name: 'Content server' })).toBeDisabled();
  await button(page, 'Add a share').click();
  await radio(page, 'SMB').click();
  await expect(page.getByText('SMB works only in the phone app')).toBeVisible();
});
