import type { Page } from '@playwright/test';

/**
 * Ask before the app starts. A fake clock gives animation frames in jumps, so a rising panel would seem still, and then
 * move from under a press. Its motion is therefore turned off.
 */
export async function fakeClockOf(page: Page): Promise<Page['clock']> {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  return page.clock;
}
