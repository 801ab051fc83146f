import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 15_000,
    // Playwright cannot stand in for a request that a worker answers.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
