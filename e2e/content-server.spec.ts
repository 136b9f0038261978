import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { startContentServer } from '@reader/storage';
import { AWKWARD_NAME, makeWorkspace, MB, nodeNetwork, testShelf } from '@reader/storage/test';

test.use({ viewport: { width: 1100, height: 700 }, isMobile: false, hasTouch: false });

test('a desktop browser enters the PIN, uploads to the content server and downloads from it', async ({ page }) => {
  const workspace = makeWorkspace();
  const shelf = testShelf(workspace.newFile);
  const server = await startContentServer({ network: nodeNetwork, shelf, port: 0, onLocked() {} });
  const buffer = readFileSync(workspace.newBook(8 * MB).location);
  const enter = async (pin: string): Promise<void> => {
    await page.getByLabel('PIN').fill(pin);
    await page.getByRole('button', { name: 'Open library' }).click();
  };

  await page.goto(`http://${server.host}:${server.port}/`);
  await enter('12345');
  await expect(page.getByRole('alert')).toHaveText('Wrong PIN.');
  await enter(server.pin);
  await expect(page.getByText('No books yet')).toBeVisible();
  await page.waitForLoadState();
  const files = [AWKWARD_NAME, '<b>notes.txt'].map((name) => ({ name, mimeType: 'application/octet-stream', buffer }));
  await page.getByLabel('Add books').setInputFiles(files);
  await expect(page.getByRole('status')).toContainText(`${AWKWARD_NAME}: Added to the library.`);
  await expect(page.getByRole('status')).toContainText('<b>notes.txt: Unsupported file');

  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('link').click()]);
  expect(download.suggestedFilename()).toBe(AWKWARD_NAME);
  expect(readFileSync(await download.path()).equals(buffer)).toBe(true);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  server.stop();
  workspace.remove();
});
