import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const VIEWPORT = { width: 390, height: 844 };

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 180_000,
      use: {
        viewport: { ...VIEWPORT, width: Number(process.env.SCREENSHOT_WIDTH ?? VIEWPORT.width) },
        deviceScaleFactor: 2,
      },
    },
  ],
});
