import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './e2e/support/chromium';
import { ZONE } from './e2e/support/zone';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: availableParallelism() > 3 ? 3 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    timezoneId: ZONE.name,
    actionTimeout: 30_000,
    // Playwright cannot stand in for a request that a worker answers.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
