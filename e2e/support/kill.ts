import type { Page } from '@playwright/test';

/** A crash, unlike a close, gives the app no chance to save. Gives a blank page of the same device. */
export async function killAndRestart(page: Page): Promise<Page> {
  const context = page.context();
  const crashed = page.waitForEvent('crash');
  (await context.newCDPSession(page)).send('Page.crash').catch(() => {});
  await crashed;
  await page.close();
  return context.newPage();
}
