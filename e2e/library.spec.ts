import { expect, type Locator, type Page, test } from '@playwright/test';
import { centreOf, type Point } from '@reader/pages';
import { SAMPLES } from '../tools/paths.ts';
import {
  bookMenu,
  expectShelf,
  groupRow,
  importBooks,
  openBook,
  shelfBook,
  shelfTitles,
  showGroup,
} from './support/library.ts';
import { button, closeSheet, expectReading, goToPage, leaveReader, radio } from './support/reader.ts';
import {
  bookRecords,
  type CatalogueRecord,
  daysAgo,
  largeLibrary,
  storeCatalogue,
  storedRecords,
  storedRows,
} from './support/stored-library.ts';
import { boxOf, Fingers } from './support/surface.ts';

const BOOKS = [
  ...bookRecords(
    'a',
    { addedAt: daysAgo(1), shelfOrder: 1 },
    { title: 'Vol. 10', authors: ['Arnold'], isbn: '978-0-306-40615-7' },
  ),
  ...bookRecords(
    'b',
    { addedAt: daysAgo(20), shelfOrder: 2 },
    { title: 'Équations', authors: ['Zorich'], publisher: 'Mir' },
  ),
  ...bookRecords('c', { addedAt: daysAgo(40), shelfOrder: 3 }, { title: 'Vol. 2', authors: ['Arnold'] }),
];

async function openLibrary(page: Page, records: CatalogueRecord[] = BOOKS): Promise<void> {
  await storeCatalogue(page, records);
  await page.goto('/');
  await expect(shelfBook(page)).toBeVisible();
}

async function setView(page: Page, ...choices: string[]): Promise<void> {
  await button(page, 'Layout and sort').click();
  for (const choice of choices) await radio(page, choice).click();
  await closeSheet(page);
}

const middleOf = async (locator: Locator): Promise<Point> => centreOf(await boxOf(locator));
const handleOf = (page: Page, title: string): Locator => page.getByRole('img', { name: `Drag ${title}`, exact: true });

async function expectSaved(page: Page, type: 'book' | 'folder', record: object): Promise<void> {
  await expect.poll(() => storedRecords(page, type)).toContainEqual(expect.objectContaining(record));
}

test('acceptance 10: a book dragged from position 3 to position 1 stays there after a restart', async ({ page }) => {
  await openLibrary(page);
  await setView(page, 'Manual');
  await expectShelf(page, ['Vol. 10', 'Équations', 'Vol. 2']);

  const fingers = new Fingers(page);
  await fingers.down(await middleOf(handleOf(page, 'Vol. 2')));
  await fingers.moveTo([await middleOf(handleOf(page, 'Vol. 10'))]);
  await fingers.up();
  await expectShelf(page, ['Vol. 2', 'Vol. 10', 'Équations']);

  await page.reload();
  await expectShelf(page, ['Vol. 2', 'Vol. 10', 'Équations']);
});

test('a held book can be dragged in the grid, and past the end of the screen', async ({ page }) => {
  await openLibrary(
    page,
    Array.from({ length: 30 }, (_, shelfOrder) => bookRecords(`b${shelfOrder}`, { shelfOrder })).flat(),
  );
  await setView(page, 'Grid', 'Manual');
  const fingers = new Fingers(page);
  async function pickUp(title: string): Promise<void> {
    await fingers.down(await middleOf(shelfBook(page, title)));
    await expect(page.getByTestId('lifted-book')).toBeVisible();
  }

  await pickUp('b4');
  await fingers.moveTo([await middleOf(shelfBook(page, 'b0'))]);
  await fingers.up();
  await expect.poll(async () => (await shelfTitles(page)).slice(0, 3)).toEqual(['b4', 'b0', 'b1']);

  await pickUp('b0');
  await fingers.up();
  await expect(page.getByRole('dialog', { name: 'b0' })).toBeVisible();
  await button(page, 'Move up the shelf').click();
  await expect.poll(async () => (await shelfTitles(page)).slice(0, 3)).toEqual(['b0', 'b4', 'b1']);

  await pickUp('b1');
  await fingers.moveTo([{ x: 320, y: 770 }]);
  await expect.poll(async () => (await shelfTitles(page)).slice(-3)).toEqual(['b29', 'b1', 'b1']);
  await fingers.up();
  await expectSaved(page, 'book', { id: 'b1', shelfOrder: 30 });
});

test('acceptance 11: Tags › physics shows only the books with that tag', async ({ page }) => {
  await openLibrary(page);
  const fingers = new Fingers(page);
  await fingers.down(await middleOf(shelfBook(page, 'Équations')));
  await expect(page.getByRole('dialog')).toBeVisible();
  await fingers.up();
  await button(page, 'Tags').click();
  await page.getByLabel('New tag').fill('physics');
  await button(page, 'Add tag').click();
  await closeSheet(page);

  await showGroup(page, 'Tags', 'physics');
  await expectShelf(page, ['Équations']);

  await button(page, 'Show all books').click();
  await bookMenu(page, 'Vol. 2', 'Tags');
  await page.getByLabel('New tag').fill('PHYSICS');
  await closeSheet(page);
  await showGroup(page, 'Tags', 'physics');
  await expectShelf(page, ['Équations', 'Vol. 2']);
});

test('sorts, groups and searches', async ({ page }) => {
  await openLibrary(page);
  await setView(page, 'Title');
  await expectShelf(page, ['Équations', 'Vol. 2', 'Vol. 10']);
  await showGroup(page, 'Authors', 'Arnold');
  await expectShelf(page, ['Vol. 2', 'Vol. 10']);
  await showGroup(page, 'New');
  await expectShelf(page, ['Vol. 10']);
  await bookMenu(page, 'Vol. 10');
  await radio(page, 'Read').click();
  await closeSheet(page);
  await page.getByRole('tab', { name: 'Read', exact: true }).click();
  await expectShelf(page, ['Vol. 10']);

  const search = page.getByLabel('Search library');
  await search.fill('EQUA');
  await expectShelf(page, ['Équations']);
  await page.getByLabel('Mode').selectOption('Exact');
  await expect(page.getByText('No books found')).toBeVisible();
  await page.getByLabel('Field').selectOption('ISBN');
  await search.fill('9780306406157');
  await expectShelf(page, ['Vol. 10']);
});

test('folders are made, nested, renamed and deleted from the fixed sidebar of a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 900 });
  await openLibrary(page);
  const sidebar = page.getByRole('navigation', { name: 'Groups' });
  async function name(folder: string, action: string): Promise<void> {
    await page.getByLabel('Folder name').fill(folder);
    await button(page, action).click();
  }
  async function folderMenu(folder: string, action: string): Promise<void> {
    await button(sidebar, `Actions for folder ${folder}`).click();
    await button(page.getByRole('dialog'), action).click();
  }

  await button(sidebar, 'New folder').click();
  await name(' ', 'Create');
  await expect(page.getByText('Use 1 to 80 characters')).toBeVisible();
  await name('Maths', 'Create');
  await button(sidebar, 'New folder').click();
  await name('Algebra', 'Create');
  await folderMenu('Algebra', 'Move');
  await radio(page, 'Maths').click();
  await folderMenu('Maths', 'Move');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await closeSheet(page);
  await folderMenu('Algebra', 'Rename');
  await name('Rings', 'Save');

  await bookMenu(page, 'Vol. 2', 'Move');
  await radio(page, 'Rings').click();
  await groupRow(sidebar, 'Root folder').click();
  await expectShelf(page, ['Vol. 10', 'Équations']);
  await groupRow(sidebar, 'Rings').click();
  await expectShelf(page, ['Vol. 2']);

  await folderMenu('Maths', 'Delete');
  await button(page.getByRole('dialog', { name: /^Delete the folder/ }), 'Delete').click();
  await expect(groupRow(sidebar, 'Rings')).toBeHidden();
  await expectShelf(page, ['Vol. 10', 'Équations', 'Vol. 2']);
  await expectSaved(page, 'book', { id: 'c', folderId: null });
});

test('reading a book puts it on the resume card and in its groups', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await openBook(page);
  await expectReading(page);
  await goToPage(page, 7);
  await leaveReader(page);
  await expect(shelfBook(page)).toContainText('Page 7 of 16');
  for (const group of ['Reading now', 'Recent', 'Popular']) {
    await showGroup(page, group);
    await expectShelf(page, ['Sums, Slopes and Areas']);
  }
  await page.getByRole('button', { name: /Continue$/ }).click();
  await expectReading(page, 7);
});

test('under another screen the shelf keeps its place, and mounts no more books', async ({ page }) => {
  await openLibrary(page, largeLibrary(300));
  const cells = page.getByTestId('shelf-book');
  const far = shelfBook(page, /Vol\. 40$/);
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 5000);
  await expect(far).toBeInViewport();
  await bookMenu(page, /Vol\. 40$/, 'Edit metadata');
  await page.getByLabel('Publisher').fill('Mir');
  await button(page, 'Save').click();
  await expect(far).toBeInViewport();
  expect(await cells.count()).toBeLessThan(40);

  // After a reload the shelf is first laid out while it is hidden.
  await bookMenu(page, /Vol\. 40$/, 'Edit metadata');
  await page.reload();
  await button(page, 'Back').click();
  await expect(shelfBook(page, /Vol\. 4$/)).toBeInViewport();
  expect(await cells.count()).toBeLessThan(40);
});

test.describe('saved state', () => {
  test('5,000 books survive an edit and a restart', async ({ page }) => {
    await openLibrary(page, largeLibrary(5000));
    const before = await storedRows(page, 'catalogue:');
    await page.getByLabel('Search library').fill('vol. 4999');
    await bookMenu(page, /Vol\. 4999$/);
    await radio(page, 'Read').click();
    await closeSheet(page);

    await page.reload();
    await expect(page.getByText('5,000 books')).toBeVisible();
    await page.getByRole('tab', { name: 'Read', exact: true }).click();
    await expectShelf(page, ['An Introduction to Fluid Dynamics, Vol. 4999']);
    const after = new Map(await storedRows(page, 'catalogue:'));
    expect(before.filter(([key, text]) => after.get(key) !== text)).toHaveLength(1);
  });

  test('a write that fails is shown, and made on Retry', async ({ page }) => {
    await openLibrary(page);
    await page.evaluate(() => {
      let filler = '';
      for (let size = 2 ** 23; size >= 1; size /= 2) {
        try {
          localStorage.setItem('filler', filler + 'x'.repeat(size));
          filler += 'x'.repeat(size);
        } catch {
          // It doesn't fit, so half as much is tried.
        }
      }
    });
    await bookMenu(page, 'Vol. 2');
    await radio(page, 'Reading').click();
    await closeSheet(page);
    const notice = page.getByRole('alert').filter({ hasText: 'Changes aren’t saved yet' });
    await expect(notice).toContainText('Storage is full');

    await page.evaluate(() => localStorage.removeItem('filler'));
    await button(notice, 'Retry').click();
    await expect(notice).toBeHidden();
    await expectSaved(page, 'book', { id: 'c', status: 'reading' });
  });

  test('what can’t be read is kept, and said to be', async ({ page }) => {
    await storeCatalogue(page, BOOKS);
    const [[key, text]] = (await storedRows(page, 'catalogue:')) as [[string, string]];
    const put = (value: string) => page.evaluate((pair) => localStorage.setItem(...pair), [key, value] as const);

    await put(text.replace('"version":1', '"version":2'));
    await page.goto('/');
    await expect(page.getByText('saved by a newer version')).toBeVisible();

    await put(text.slice(0, 100));
    await button(page, 'Retry').click();
    await expect(page.getByText('Some saved data couldn’t be read')).toBeVisible();
    await expect(page.getByText('2 books')).toBeVisible();
    expect((await storedRows(page, 'unreadable:')).map(([, kept]) => kept)).toEqual([text.slice(0, 100)]);
  });

  test('a second tab waits its turn, and takes over without losing a change', async ({ page, context }) => {
    await openLibrary(page);
    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText('Open in another tab')).toBeVisible();
    await bookMenu(page, 'Vol. 2');
    await radio(page, 'Read').click();

    await button(second, 'Use it here').click();
    await expect(page.getByText('Open in another tab')).toBeVisible();
    await second.getByRole('tab', { name: 'Read', exact: true }).click();
    await expectShelf(second, ['Vol. 2']);

    await second.close();
    await expect(page.getByText('3 books')).toBeVisible();
  });
});
