import { basename } from 'node:path';
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

export type Chosen = Parameters<FileChooser['setFiles']>[0];

export async function openChooser(page: Page): Promise<FileChooser> {
  await page.getByRole('button', { name: 'Add books' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: 'Device files' }).click();
  return chooser;
}

/** From any tab: starts importing files, given as paths or as `{name, mimeType, buffer}`. */
export const chooseFiles = async (page: Page, chosen: Chosen): Promise<void> =>
  (await openChooser(page)).setFiles(chosen);

/** A file's latest row in the progress list. */
export const importRow = (page: Page, fileName: string): Locator =>
  page.getByRole('group', { name: fileName, exact: true }).first();

/** Imports a few files, opening the app first if need be, and ends on the shelf. */
export async function importBooks(page: Page, paths: string[]): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await chooseFiles(page, paths);
  for (const path of paths) {
    const row = importRow(page, basename(path));
    await expect(row.getByText(/^(Done|Failed|Skipped)$/)).toBeVisible({ timeout: 90_000 });
    await expect(row).toContainText('Done', { timeout: 1000 });
  }
  await page.getByRole('button', { name: 'Show in library' }).click();
  await expect(page.getByTestId('shelf-book').first()).toBeVisible();
}

/** A book on the shelf whose title is or matches `title`, which a shelf of one book can do without. */
export const shelfBook = (page: Page, title?: string | RegExp): Locator =>
  page
    .getByTestId('shelf-book')
    .filter(title ? { has: page.getByTestId('shelf-title').and(page.getByText(title, { exact: true })) } : {})
    .filter({ visible: true })
    .first();

export async function openBook(page: Page, title?: string | RegExp): Promise<void> {
  await shelfBook(page, title).getByRole('button').first().click();
  await page.waitForURL(/\/read\//);
}

/** Opens a book's menu, and taps one of its rows if `action` is given. */
export async function bookMenu(page: Page, title: string | RegExp | undefined, action?: string): Promise<void> {
  await shelfBook(page, title)
    .getByRole('button', { name: /^Actions for/ })
    .click();
  if (action) await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

/** Of the first book. */
export async function openStorageSheet(page: Page): Promise<void> {
  await bookMenu(page, undefined);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Storage/ })
    .click();
}

/** The titles as they stand on screen: the list recycles its cells, so the document's order says nothing. */
export const shelfTitles = (page: Page): Promise<string[]> =>
  page.getByTestId('shelf-book').evaluateAll((cells) =>
    cells
      .map((cell) => ({
        box: cell.getBoundingClientRect(),
        title: cell.querySelector('[data-testid="shelf-title"]')?.textContent ?? '',
      }))
      .filter(({ box }) => box.height > 0)
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ title }) => title),
  );

export const expectShelf = (page: Page, titles: string[]): Promise<void> =>
  expect.poll(() => shelfTitles(page)).toEqual(titles);

/** A row of the sidebar, whose name may end in its count of books. */
export const groupRow = (sidebar: Locator, name: string): Locator =>
  sidebar.getByRole('button', { name: new RegExp(`^${name}( \\d+)?$`) });

/** Follows a path through the sidebar, such as Tags and then physics. */
export async function showGroup(page: Page, ...path: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Groups and folders' }).click();
  for (const name of path) await groupRow(page.getByRole('dialog'), name).click();
}
