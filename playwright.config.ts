import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { DEFAULT_VIEWPORT } from './e2e/support/screenshots';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: DEFAULT_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
});
