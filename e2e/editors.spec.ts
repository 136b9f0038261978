import { expect, type Page, test } from '@playwright/test';
import { fromRoot, LOCKED, SAMPLES } from '../tools/paths.ts';
import { bookMenu, chooseFiles, expectShelf, importBooks, openBook, shelfBook, showGroup } from './support/library.ts';
import { button, expectReading, leaveReader, setDisplay } from './support/reader.ts';
import { storedFiles, storedRecords } from './support/stored-library.ts';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const entry = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

async function answer(page: Page, label: string, text: string, action: string): Promise<void> {
  await page.getByRole('dialog').getByRole('textbox', { name: label }).fill(text);
  await button(page.getByRole('dialog'), action).click();
}

test('every field of the metadata can be edited, and a wrong one is refused', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await bookMenu(page, undefined, 'Edit metadata');
  const typed = {
    Title: '<b>Анализ</b> & co',
    Authors: 'Zorich, V.; Cooke, R.',
    Subjects: 'Calculus',
    Sequence: 'Universitext',
    Number: '2',
    Publisher: 'Springer',
    Year: '87',
    ISBN: '3-540-40386-8',
    Language: 'ru',
    'New tag': 'exam',
  };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a year, like 1987.')).toBeVisible();
  await expect(field(page, 'Year')).toBeFocused();

  const question = page.getByRole('dialog', { name: 'Discard your changes?' });
  await button(page, 'Back').click();
  await button(question, 'Cancel').click();
  await page.evaluate(() => history.back());
  await button(question, 'Cancel').click();
  await field(page, 'Year').fill('2004');
  await button(page, 'Save').click();
  await expectShelf(page, [typed.Title]);

  await page.reload();
  await showGroup(page, 'Tags', 'exam');
  await expectShelf(page, [typed.Title]);
  expect(await storedRecords(page, 'metadata')).toMatchObject([
    {
      authors: ['Zorich, V.', 'Cooke, R.'],
      subjects: ['Calculus'],
      sequence: 'Universitext',
      sequenceNo: 2,
      publisher: 'Springer',
      year: 2004,
      isbn: typed.ISBN,
      language: 'ru',
      source: 'manual',
    },
  ]);
});

test('the cover can be a picture, a page or none', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  const covers = async () => (await storedFiles(page)).filter((path) => path.startsWith('covers/'));
  async function choosePicture(path: string): Promise<void> {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a picture').click();
    await (await chooser).setFiles(path);
  }
  async function saveOncePreviewed(shownBefore: string | null): Promise<void> {
    await expect(page.locator('img').filter({ visible: true }).last()).not.toHaveAttribute('src', shownBefore ?? '');
    await button(page, 'Save').click();
  }
  const shelfCover = shelfBook(page).locator('img').last();

  let shown = await shelfCover.getAttribute('src');
  await bookMenu(page, undefined, 'Edit metadata');
  await choosePicture(SAMPLES.pdf);
  await expect(page.getByText('Choose a JPEG, PNG or WebP')).toBeVisible();
  await choosePicture(fromRoot('apps/mobile/assets/icon.png'));
  await saveOncePreviewed(shown);
  await expect(shelfCover).toHaveJSProperty('naturalWidth', 1024);
  await expect.poll(covers).toEqual([expect.stringMatching(/\.png$/)]);

  shown = await shelfCover.getAttribute('src');
  await bookMenu(page, undefined, 'Edit metadata');
  await button(page, 'Use a page').click();
  await answer(page, 'Page', '9', 'Use');
  await saveOncePreviewed(shown);
  await expect(shelfCover).toHaveJSProperty('naturalWidth', 480);
  await expect.poll(covers).toEqual([expect.stringMatching(/sheet-8\.jpg$/)]);

  await bookMenu(page, undefined, 'Edit metadata');
  await button(page, 'Remove cover').click();
  await button(page, 'Save').click();
  await expect(shelfBook(page)).toBeVisible();
  await expect(shelfCover).toBeHidden();
  await expect.poll(covers).toEqual([]);
});

test('contents are edited in the pages that the reader shows', async ({ page }) => {
  await importBooks(page, [SAMPLES.scan]);
  await openBook(page);
  await expectReading(page);
  await setDisplay(page, 'Split spreads');
  await leaveReader(page);
  await bookMenu(page, undefined, 'Edit contents');
  await expect(page.getByText('No contents yet')).toBeVisible();
  for (const [title, number] of [
    ['Areas', '12'],
    ['Sums', '3'],
    ['Pebbles', '4'],
    ['Spare', '5'],
  ] as const) {
    await button(page, 'Add entry').click();
    await answer(page, 'Title', title, 'Next');
    await answer(page, 'Page', number, 'Add');
  }
  await button(page, 'Delete').click();
  await entry(page, /^Pebbles/).click();
  await button(page, 'Indent').click();
  await entry(page, /^Areas/).click();
  await button(page, 'Indent').click();
  await button(page, 'Outdent').click();
  await button(page, 'Rename').click();
  await answer(page, 'Title', 'Integrals', 'Done');
  await button(page, 'Set page').click();
  await answer(page, 'Page', '17', 'Done');
  await expect(page.getByText('Enter a page from 1 to 16')).toBeVisible();
  await answer(page, 'Page', '14', 'Done');
  await button(page, 'Save').click();

  await bookMenu(page, undefined, 'Edit contents');
  await expect(page.getByRole('radio')).toHaveCount(3);
  await page.reload();
  for (const name of ['Sums Page 3, level 1', 'Pebbles Page 4, level 2', 'Integrals Page 14, level 1']) {
    await expect(entry(page, name)).toBeVisible();
  }
  await expect(page.getByRole('radio')).toHaveCount(3);
});

test('Auto-build shows what it found before it replaces anything', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await bookMenu(page, undefined, 'Edit contents');
  await entry(page, /^1 Sums Page 3/).click();
  await button(page, 'Rename').click();
  await answer(page, 'Title', 'Mine', 'Done');

  await button(page, 'Auto-build').click();
  await expect(page.getByRole('dialog')).toContainText('1 Sums');
  await button(page, 'Cancel').click();
  await expect(entry(page, /^Mine/)).toBeVisible();

  await button(page, 'Auto-build').click();
  await button(page, 'Replace contents').click();
  await expect(entry(page, /^Mine/)).toBeHidden();
  await expect(entry(page, /^1 Sums Page 3/)).toBeVisible();

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(shelfBook(page)).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the editors ask for a PDF’s password when they need it, once', async ({ page }) => {
  async function unlock(password: string): Promise<void> {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Unlock').click();
  }
  await page.goto('/');
  await chooseFiles(page, LOCKED.path);
  await unlock(LOCKED.password);
  await button(page, 'Show in library').click();
  await page.reload();
  await bookMenu(page, undefined, 'Edit contents');
  await button(page, 'Auto-build').click();
  await unlock('wrong');
  await expect(page.getByText('2 tries left')).toBeVisible();
  await unlock(LOCKED.password);
  await expect(page.getByText(/headings? found/)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();

  await bookMenu(page, undefined, 'Edit metadata');
  await button(page, 'Use a page').click();
  await button(page, 'Use').click();
  await expect.poll(() => storedFiles(page)).toContainEqual(expect.stringMatching(/^tmp\//));
});
