// Uses the built app to make a small library, and copies what it stored into the folder given.
// Run it once for each new format version. A released version's copy is never made again.
import { existsSync } from 'node:fs';
import { chromium, expect, type Page } from '@playwright/test';
import { addNote, drawLine, hubCards, inkPaths } from '../../e2e/support/annotations.ts';
import { startBackend } from '../../e2e/support/backend.ts';
import { chromiumLaunch, PHONE } from '../../e2e/support/browser.ts';
import { bookMenu, importBooks, openBook } from '../../e2e/support/library.ts';
import {
  button,
  closeSheet,
  expectReading,
  goToPage,
  leaveReader,
  radio,
  selectAt,
  setDisplay,
  useTool,
} from '../../e2e/support/reader.ts';
import { copyLibraryOut } from '../../e2e/support/stored-library.ts';
import { openTab } from '../../e2e/support/sync.ts';
import { SAMPLES } from '../paths.ts';

const TYPESET = 'Sums, Slopes and Areas';
const SCAN = `${TYPESET} (scan)`;

async function catalogue(page: Page): Promise<void> {
  await bookMenu(page, `${TYPESET} (DjVu)`, 'Delete');
  await button(page.getByRole('dialog'), 'Delete').click();
  await bookMenu(page, TYPESET, 'Edit metadata');
  await page.getByRole('textbox', { name: 'Authors' }).fill('Ада Гёдель');
  await page.getByRole('textbox', { name: 'New tag' }).fill('exam');
  await button(page, 'Save').click();
  await bookMenu(page, SCAN, 'Move');
  await button(page, 'New folder').click();
  await page.getByLabel('Folder name').fill('Scans');
  await button(page, 'Create').click();
  await expect(page.getByText('Moved to Scans')).toBeVisible();
  await button(page, 'Layout and sort').click();
  for (const choice of ['Grid', 'Title']) await radio(page, choice).click();
  await closeSheet(page);
}

async function annotate(page: Page): Promise<void> {
  await openBook(page, TYPESET);
  await expectReading(page);
  await goToPage(page, 5);
  await addNote(page, 5, 'Ряд ∑ 1/n diverges');
  await button(await selectAt(page, 5, { x: 0.15, y: 0.265 }), 'Scrap').click();
  await button(await selectAt(page, 5, { x: 0.2, y: 0.47 }), 'Sticker').click();
  await closeSheet(page);
  await useTool(page, 'Draw');
  await drawLine(page, 5, { x: 0.2, y: 0.7 }, { x: 0.7, y: 0.75 });
  await expect(inkPaths(page)).toHaveCount(1);
  await button(page, 'Done').click();
  await useTool(page, 'Summary');
  await page.getByRole('textbox', { name: 'Summary' }).fill('# Series\n\n- ratios below one converge');
  await button(page, 'Back').click();
  await leaveReader(page);
}

async function splitAndRecognise(page: Page): Promise<void> {
  await openBook(page, SCAN);
  await expectReading(page);
  await setDisplay(page, 'Split spreads', 'Sepia', 'Slide');
  await goToPage(page, 3);
  await useTool(page, 'Display settings');
  await button(page, 'Recognise text').click();
  await button(page, 'Recognise this page').click();
  await page.getByText('Page 3: done').waitFor({ timeout: 120_000 });
  await closeSheet(page);
  await leaveReader(page);
}

const folder = process.argv[2];
if (!folder || existsSync(folder)) throw new Error('Name a new folder, such as e2e/fixtures/library-v2.');
const backend = await startBackend();
const browser = await chromium.launch(chromiumLaunch());
try {
  const page = await browser.newPage({ ...PHONE, baseURL: backend.url });
  await importBooks(page, [SAMPLES.pdf, SAMPLES.djvu, SAMPLES.scan]);
  for (const step of [catalogue, annotate, splitAndRecognise]) await step(page);
  // The hub reads after every write that is waiting.
  await openTab(page, 'Annotations');
  await expect(hubCards(page)).toHaveCount(4);
  await copyLibraryOut(page, folder);
} finally {
  await browser.close();
  await backend.stop();
}
