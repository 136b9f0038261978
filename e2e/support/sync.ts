import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { openBook } from './library.ts';
import { button, closeSheet, expectReading, goToPage, leaveReader } from './reader.ts';

/** `other` is a second device: a browser profile of its own. */
export const test = base.extend<{ other: Page }>({
  async other({ browser }, use) {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

export const syncSwitch = (page: Page): Locator => page.getByRole('switch', { name: 'Cloud sync' });

export async function openTab(page: Page, name: string): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByRole('tab', { name }).click();
}

/** Opens the first book from any tab, does something on a page, and leaves it again. */
export async function onPage(page: Page, number: number, act?: () => Promise<void>): Promise<void> {
  await openTab(page, 'Library');
  await openBook(page);
  await expectReading(page);
  await goToPage(page, number);
  await act?.();
  await leaveReader(page);
}

/** Presses `opener`, and answers the backend's sign-in page. With no secret, it creates a library. */
export async function answerSignIn(page: Page, opener: Locator, secret?: string): Promise<void> {
  // Under Playwright, a popup that opens while the viewer's frame is starting can leave that frame mute.
  await expect
    .poll(() => page.workers().some((worker) => worker.url().startsWith('blob:')), { timeout: 60_000 })
    .toBe(true);
  const [popup] = await Promise.all([page.waitForEvent('popup'), opener.click()]);
  const closed = popup.waitForEvent('close', { timeout: 90_000 });
  if (secret) await popup.getByLabel('Library secret').fill(secret);
  // Pressed from inside, since the popup may be gone before a click is seen to finish.
  await button(popup, secret ? 'Join' : 'Create a synced library').evaluate((submit: HTMLElement) => {
    setTimeout(() => submit.click());
  });
  await closed;
}

/** Turns sync on through the real sign-in, waits for the first sync, and gives the library's secret. */
export async function signIn(page: Page, secret?: string): Promise<string> {
  await openTab(page, 'Settings');
  await answerSignIn(page, syncSwitch(page), secret);
  const shown = await page.getByText(/^(\w{4}-){6}\w{4}$/).innerText();
  await closeSheet(page);
  await expect(syncSwitch(page)).toContainText('Last synced');
  return shown;
}

/** Ends on the Settings tab. */
export async function syncNow(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await Promise.all([page.waitForRequest('**/sync/pull*'), button(page, 'Sync now').click()]);
  await expect(syncSwitch(page)).toContainText('Last synced');
}
