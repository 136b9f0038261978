import type { Page } from '@playwright/test';
import type { RealServer } from '@reader/storage/test';
import { button } from './reader.ts';
import { openTab } from './sync.ts';

/** Adds a WebDAV server as the share named Attic. */
export async function addShare(page: Page, { port, username, password }: RealServer): Promise<void> {
  await openTab(page, 'Settings');
  await button(page, 'Add a share').click();
  await page.getByLabel('Address', { exact: true }).fill(`http://127.0.0.1:${port}`);
  await page.getByLabel('Name (optional)').fill('Attic');
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password').fill(password);
  await button(page, 'Save').click();
}
