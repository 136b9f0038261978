import { defineConfig } from '@playwright/test';
import { chromiumLaunch, PHONE } from './e2e/support/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env['CI']),
  reporter: 'list',
  use: { ...PHONE, baseURL: process.env['APP_URL'], launchOptions: chromiumLaunch(), actionTimeout: 30_000 },
});
