import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
} satisfies BrowserContextOptions;

export const findProgram = (...names: string[]): string | undefined =>
  names
    .flatMap((name) => (process.env['PATH'] ?? '').split(delimiter).map((folder) => join(folder, name)))
    .find((path) => existsSync(path));

/** The machine's Chromium, or Playwright's own where there is none. */
export const chromiumLaunch = (): LaunchOptions => ({
  executablePath: process.env['CHROMIUM'] ?? findProgram('chromium', 'chromium-browser', 'google-chrome'),
  args: ['--disable-quic'],
});
