import { expect, type Locator, type Page, test } from '@playwright/test';
import { SAMPLES } from '../tools/paths.ts';
import { exportAs } from './support/annotations.ts';
import { bookMenu, importBooks } from './support/library.ts';
import { button, expectReading, goToPage, radio, readBook, selectAt, useTool } from './support/reader.ts';
import { boxOf } from './support/surface.ts';

const editor = (page: Page): Locator => page.getByRole('textbox', { name: 'Summary' });

test('acceptance 8: a summary with a title and a list exports to HTML with an h1 and a ul', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await bookMenu(page, undefined, 'Summary');
  await editor(page).pressSequentially('# Title\n\n- one\n- two');
  const html = await exportAs(page, 'HTML');
  expect(html).toContain('<h1>Title</h1>');
  expect(html).toMatch(/<ul>\s*<li>one<\/li>\s*<li>two<\/li>\s*<\/ul>/);
  expect(await exportAs(page, 'RTF')).toContain('\\bullet\\tab two');

  await page.reload();
  await radio(page, 'Preview').click();
  await expect(page.getByTestId('summary-preview').getByRole('heading', { name: 'Title' })).toBeVisible();
});

test('a quote comes from the selection or from a scrap, and PDF prints the same HTML', async ({ page }) => {
  await page.addInitScript(() => {
    window.print = () => void (window.top!.document.body.dataset['printed'] = document.body.innerHTML);
  });
  await readBook(page, SAMPLES.pdf);
  await goToPage(page, 3);
  const bar = await selectAt(page, 3, { x: 0.4, y: 0.4 });
  const quote = `> ${await page.getByTestId('selected-text').innerText()} (p. 3)\n\n`;
  await button(bar, 'Insert quote').click();
  await expect(bar).toBeHidden();
  await button(await selectAt(page, 3, { x: 0.4, y: 0.4 }), 'Scrap').click();
  await useTool(page, 'Summary');
  await expect(editor(page)).toHaveValue(quote);
  await button(page, 'Insert quote').click();
  await page.getByRole('dialog').getByText('Page 3').click();
  await expect(editor(page)).toHaveValue(quote + quote);

  await button(page, 'Export').click();
  await page.getByRole('dialog').getByRole('button', { name: 'PDF' }).click();
  await expect(page.locator('body')).toHaveAttribute('data-printed', /<blockquote>/);
  await button(page, 'Back').click();
  await expectReading(page, 3);
});

test('the preview sets right-to-left blocks and their markers from the right', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await bookMenu(page, undefined, 'Summary');
  await editor(page).fill('# משפט\n\n7. הוכחה\n\nProof');
  await radio(page, 'Preview').click();
  const leftOf = async (text: string) =>
    (await boxOf(page.getByTestId('summary-preview').getByText(text, { exact: true }))).x;
  expect(await leftOf('7.')).toBeGreaterThan(await leftOf('הוכחה'));
  expect(await leftOf('הוכחה')).toBeGreaterThan(250);
  expect(await leftOf('משפט')).toBeGreaterThan(250);
  expect(await leftOf('Proof')).toBeLessThan(30);
});

test('the preview of a long summary draws what is near the screen, and scrolls to its end', async ({ page }) => {
  await importBooks(page, [SAMPLES.pdf]);
  await bookMenu(page, undefined, 'Summary');
  const parts = Array.from({ length: 100 }, (_, at) => `## Part ${at + 1}\n\nSee [the proof][1].`);
  await editor(page).fill([...parts, '[1]: https://proofs.example/'].join('\n\n'));
  await radio(page, 'Preview').click();
  const preview = page.getByTestId('summary-preview');
  const last = preview.getByRole('heading', { name: 'Part 100' });
  await expect(preview.getByText('See the proof.').first()).toBeVisible();
  await expect(last).toHaveCount(0);
  await expect(async () => {
    await preview.evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
});
