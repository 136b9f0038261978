import { readFileSync } from 'node:fs';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { startUpstreams } from '../apps/server/src/test/upstreams.ts';
import { SAMPLES } from '../tools/paths.ts';
import { startBackend } from './support/backend.ts';
import { findProgram } from './support/browser.ts';
import { bookMenu, expectShelf, importBooks, importRow } from './support/library.ts';
import { button, goToPage, radio, readBook, selectAt } from './support/reader.ts';
import { expectSharp } from './support/surface.ts';
import { openTab } from './support/sync.ts';

/** `connected` is the address of a backend whose catalogues are local stand-ins. */
const test = base.extend<object, { connected: string }>({
  connected: [
    async ({ browserName: _ }, use) => {
      const upstreams = await startUpstreams(readFileSync(SAMPLES.pdf));
      const backend = await startBackend(upstreams.env);
      await use(backend.url);
      await backend.stop();
      upstreams.close();
    },
    { scope: 'worker' },
  ],
});

async function selectHeading(page: Page): Promise<Locator> {
  await readBook(page, SAMPLES.pdf);
  await goToPage(page, 3);
  const bar = await selectAt(page, 3, { x: 0.24, y: 0.165 });
  await expect(page.getByTestId('selected-text')).toHaveText('Sums');
  return bar;
}

async function searchInternet(page: Page, query: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Title, author or topic' }).fill(query);
  await button(page, 'Search').click();
}

test('acceptance 9: offline, Translate says "Offline" and changes nothing', async ({ page, context }) => {
  const bar = await selectHeading(page);
  const calls: string[] = [];
  page.on('request', (request) => request.url().includes('/online/') && calls.push(request.url()));
  await context.setOffline(true);
  await button(bar, 'Translate').click();
  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('selected-text')).toHaveText('Sums');
  await expectSharp(page, 3);
  expect(calls).toEqual([]);
});

test('Translate runs Apertium, and can be retried after a refusal', async ({ page }) => {
  test.skip(!findProgram('apertium') && !process.env['CI'], 'Apertium is not installed');
  const bar = await selectHeading(page);
  const refusal = { status: 429, json: { error: 'too-many-requests', message: 'Too many tries.' } };
  await page.route('**/online/translate', (route) => route.fulfill(refusal), { times: 1 });
  await button(bar, 'Translate').click();
  await expect(page.getByRole('alert')).toHaveText('Too many tries.');
  await button(page, 'Retry').click();
  await expect(page.getByTestId('translation')).toHaveText('Sumas');
  await page.getByRole('combobox', { name: 'From' }).selectOption({ label: 'Spanish' });
  await expect(page.getByRole('combobox', { name: 'To', exact: true })).toHaveValue('eng');
});

test('Look up online fills the metadata form', async ({ page, connected }) => {
  await page.goto(connected);
  await importBooks(page, [SAMPLES.pdf]);
  await bookMenu(page, undefined, 'Edit metadata');
  await button(page, 'Look up online').click();
  await page.getByRole('button', { name: /A First Course/ }).click();
  await expect(page.getByRole('textbox', { name: 'Publisher' })).toHaveValue('Rise & Run');
  await expect(page.getByRole('textbox', { name: 'Authors' })).toHaveValue(/Ada Gödel/);
  await button(page, 'Save').click();
  await expectShelf(page, ['Sums, Slopes and Areas: A First Course']);
});

test('Internet search lists results, opens them, and imports a download', async ({ page, context, connected }) => {
  await page.goto(connected);
  await openTab(page, 'Discover');
  await searchInternet(page, 'throttled');
  await expect(page.getByRole('alert')).toHaveText('arXiv is busy. Try again in a minute.');
  await searchInternet(page, 'optics');
  const [tab] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('button', { name: /^Optics of slopes/ }).click(),
  ]);
  await expect(tab).toHaveTitle('Optics of slopes');
  await tab.close();

  await radio(page, 'Book index').click();
  await expect(page.getByRole('button', { name: /^Optics for Owls/ })).toContainText('Tawny Strix · 1954');
  await radio(page, 'Preprints').click();
  await page.getByRole('button', { name: /^Download Optics/ }).click();
  await expect(importRow(page, '2701.00001v1')).toContainText('Done', { timeout: 60_000 });
});

test("with no address set, a search opens the site's own page", async ({ page }) => {
  // The new tab is only recorded, so that nothing leaves the machine.
  const opened: string[] = [];
  await page.exposeFunction('open', (url: string) => void opened.push(url));
  await openTab(page, 'Discover');
  await radio(page, 'Book index').click();
  await searchInternet(page, 'C++ & optics');
  await expect(page.getByText('This search is not set up on your server')).toContainText('turn on the catalogues');
  await expect.poll(() => opened).toEqual(['https://openlibrary.org/search?q=C%2B%2B%20%26%20optics']);
});
