import { expect, type Locator, type Page } from '@playwright/test';
import { SAMPLES } from '../../tools/paths.ts';
import { drawLine, hubCards, noteText, startDrawing } from './annotations.ts';
import { bookMenu, chooseFiles, importBooks, importRow, openBook, shelfBook } from './library.ts';
import {
  button,
  closeSheet,
  expectReading,
  goToPage,
  leaveReader,
  radio,
  readBook,
  searchFor,
  selectAt,
  showBars,
  useTool,
} from './reader.ts';
import { answerSignIn, openTab, syncSwitch } from './sync.ts';

/** Called with the screen's name, once it is showing. */
export type Stop = (name: string) => Promise<void>;
type Tour = (page: Page, stop: Stop) => Promise<void>;

const TITLE = 'Sums, Slopes and Areas';
const ON_A_WORD = { x: 0.4, y: 0.4 };

const dialog = (page: Page, name?: string | RegExp): Locator => page.getByRole('dialog', { name }).last();

/** Stops at the sheet or dialog of this name, then closes it as Back would. */
async function visit(page: Page, stop: Stop, name: string): Promise<void> {
  await expect(dialog(page, name)).toBeVisible();
  await stop(name);
  await page.keyboard.press('Escape');
  await expect(dialog(page, name)).toBeHidden();
}

const importing: Tour = async (page, stop) => {
  await page.goto('/');
  await expect(page.getByText('No books yet')).toBeVisible();
  await stop('Empty library');
  await button(page, 'Add books').click();
  await visit(page, stop, 'Import');
  await importBooks(page, [SAMPLES.pdf]);
  await chooseFiles(page, [SAMPLES.pdf, import.meta.filename]);
  await visit(page, stop, 'Already in your library');
  await expect(importRow(page, 'tours.ts')).toContainText('Failed');
  await stop('Import progress');
  await page.goto('/nowhere');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await stop('Unknown address');
};

const library: Tour = async (page, stop) => {
  await importBooks(page, [SAMPLES.pdf, SAMPLES.scan]);
  await openBook(page, TITLE);
  await expectReading(page);
  await goToPage(page, 5);
  await leaveReader(page);
  await page.getByRole('tab', { name: 'All' }).click();
  await stop('Shelf');
  await button(page, 'Layout and sort').click();
  for (const choice of ['Grid', 'Manual']) await radio(page, choice).click();
  await visit(page, stop, 'Layout and sort');
  await stop('Grid');
  await page.getByLabel('Search library').fill('topology');
  await stop('Library search');
  await button(page, 'Clear search').click();

  await button(page, 'Groups and folders').click();
  await button(page, 'New folder').click();
  await page.getByLabel('Folder name').fill('Analysis');
  await stop('New folder');
  await button(page, 'Create').click();
  await button(page, 'Authors').click();
  await stop('Groups');
  await button(page, 'Actions for folder Analysis').click();
  await visit(page, stop, 'Analysis');
  await page.goto('/');

  await bookMenu(page, TITLE);
  await visit(page, stop, TITLE);
  for (const action of ['Tags', 'Move', 'Delete']) {
    await bookMenu(page, TITLE, action);
    await visit(page, stop, action);
  }
  await bookMenu(page, TITLE, 'Storage This device');
  await visit(page, stop, 'Storage');
};

const editors: Tour = async (page, stop) => {
  await importBooks(page, [SAMPLES.pdf]);
  await bookMenu(page, TITLE, 'Edit metadata');
  await page.getByRole('textbox', { name: 'Year' }).fill('soon');
  await button(page, 'Save').click();
  await stop('Metadata');
  await button(page, 'Look up online').click();
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await visit(page, stop, 'Look up online');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await expect(shelfBook(page)).toBeVisible();
  await bookMenu(page, TITLE, 'Edit contents');
  await page
    .getByRole('radio', { name: /level 2$/ })
    .first()
    .click();
  await stop('Contents editor');
  await button(page, 'Auto-build').click();
  await expect(button(page, 'Replace contents')).toBeVisible();
  await stop('Auto-build');
};

const settings: Tour = async (page, stop) => {
  await openTab(page, 'Discover');
  await stop('Discover');
  await page.getByRole('textbox', { name: 'Title, author or topic' }).fill('optics');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Search on arXiv')).toBeVisible();
  await stop('Internet search');
  await openTab(page, 'Settings');
  await stop('Settings');
  await answerSignIn(page, syncSwitch(page));
  await visit(page, stop, 'Library secret');
  await expect(syncSwitch(page)).toContainText('Last synced');
  await stop('Settings, synced');
  await page.getByRole('button', { name: /^Add a share/ }).click();
  await button(page, 'Save').click();
  await stop('Network share');
};

const reader: Tour = async (page, stop) => {
  await readBook(page, SAMPLES.pdf);
  await goToPage(page, 5);
  await showBars(page);
  await stop('Reader');
  for (const tool of ['Contents', 'Crop', 'Display settings']) {
    await useTool(page, tool);
    await visit(page, stop, tool);
  }
  await useTool(page, 'More');
  await stop('Reader menu');
  await closeSheet(page);
  await useTool(page, 'Go to page, 5 / 16');
  await visit(page, stop, 'Go to page');
  await selectAt(page, 5, ON_A_WORD);
  await stop('Selection');
  await button(page, 'Translate').click();
  await visit(page, stop, 'Translate');
  await page.reload();
  await expectReading(page);
  await searchFor(page, 'slope');
  await expect(dialog(page)).toContainText(/\d matches/);
  await stop('Search');
  await dialog(page).getByRole('button', { name: /^Page/ }).first().click();
  await stop('Search hit');
  await useTool(page, 'Theme');
  await radio(page, 'Custom').click();
  await visit(page, stop, 'Theme');
};

const scan: Tour = async (page, stop) => {
  await readBook(page, SAMPLES.scan);
  await expect(button(page, 'Not now')).toBeVisible();
  await stop('Split offer');
  await button(page, 'Split spreads').click();
  await goToPage(page, 5);
  await useTool(page, 'Display settings');
  await button(page, 'Adjust split').scrollIntoViewIfNeeded();
  await stop('Scanned pages');
  await button(page, 'Adjust split').click();
  await expect(page.getByTestId('editor-picture')).toBeVisible();
  await visit(page, stop, 'Adjust split');
  await useTool(page, 'Crop');
  await radio(page, 'Manual').click();
  await expect(page.getByTestId('editor-picture')).toBeVisible();
  await visit(page, stop, 'Adjust crop');
  await useTool(page, 'Display settings');
  await button(page, 'Recognise text').click();
  await visit(page, stop, 'Recognise text');
};

const notes: Tour = async (page, stop) => {
  // A browser with no voice would fail at once.
  await page.addInitScript(() => void (speechSynthesis.speak = () => {}));
  await openTab(page, 'Annotations');
  await expect(page.getByText('No annotations yet')).toBeVisible();
  await stop('No annotations');
  await openTab(page, 'Library');
  await readBook(page, SAMPLES.pdf);
  await goToPage(page, 5);
  await button(await selectAt(page, 5, ON_A_WORD), 'Define').click();
  await expect(dialog(page)).toContainText('WordNet');
  await visit(page, stop, 'geometric');
  await button(page, 'Note').click();
  await noteText(page).fill('Compare the proof in chapter 2');
  await visit(page, stop, 'Note');
  await startDrawing(page);
  await drawLine(page, 5, ON_A_WORD, { x: 0.8, y: 0.5 });
  await stop('Drawing');
  await button(page, 'Done').click();
  await useTool(page, 'Listen');
  await expect(button(page, 'Pause')).toBeVisible();
  await stop('Reading aloud');

  await useTool(page, 'Summary');
  await page.getByRole('textbox', { name: 'Summary' }).fill('# Series\n\n- a **ratio** below one\n\n> It converges.');
  await stop('Summary');
  await button(page, 'Insert quote').click();
  await visit(page, stop, 'Insert quote');
  await radio(page, 'Preview').click();
  await stop('Summary preview');

  await page.goto('/annotations');
  await expect(hubCards(page)).toHaveCount(2);
  await stop('Annotations');
  for (const sheet of ['Filters', 'Export']) {
    await button(page, sheet).click();
    await visit(page, stop, sheet);
  }
  await button(page, 'Select').click();
  await hubCards(page).first().click();
  await stop('Selected annotations');
};

/** Between them, these stop at every screen and sheet. */
export const TOURS = { importing, library, editors, settings, reader, scan, notes };
