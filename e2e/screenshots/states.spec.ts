import type { Page } from '@playwright/test';

import { captureScreen, controlDevice, expect, holdRequests, signIn, test } from '../support';
import { getStack } from '../support/stack';

const ROLES = [
  {
    role: 'manager',
    email: 'daniel@example.com',
    tabs: ['Home', 'Approvals', 'Staff', 'Work', 'Reports'],
  },
  { role: 'employee', email: 'maya@example.com', tabs: ['Home', 'Requests', 'Work', 'Profile'] },
];

function getApiPattern(): string {
  return `${getStack().apiUrl}/**`;
}

async function openTab(page: Page, name: string): Promise<void> {
  const tab = page.getByRole('tab', { name });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

/** Role queries skip the inactive tabs, which stay mounted. */
async function waitForErrorState(page: Page): Promise<void> {
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton.or(page.getByText('Needs a connection.')).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Restarts the app without its persisted queries, so that every tab has to load. */
async function reloadWithoutCache(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('queries:'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

for (const { role, email, tabs } of ROLES) {
  test(`${role} tabs while loading`, async ({ openApp }) => {
    const page = await openApp(await signIn(email));
    await holdRequests(page, getApiPattern());
    await reloadWithoutCache(page);
    for (const tab of tabs) {
      await openTab(page, tab);
      await captureScreen(page, `states-${role}-${tab.toLowerCase()}-loading`);
    }
  });

  test(`${role} tabs after a failed load`, async ({ openApp }) => {
    const page = await openApp(await signIn(email));
    await page.route(getApiPattern(), (route) => route.fulfill({ status: 500 }));
    await reloadWithoutCache(page);
    for (const tab of tabs) {
      await openTab(page, tab);
      await waitForErrorState(page);
      await captureScreen(page, `states-${role}-${tab.toLowerCase()}-failed`);
    }
  });

  test(`${role} tabs while offline`, async ({ openApp }) => {
    const page = await openApp(await signIn(email));
    await page.route(getApiPattern(), (route) => route.abort());
    await reloadWithoutCache(page);
    await controlDevice(page, 'setAirplaneMode', true);
    for (const tab of tabs) {
      await openTab(page, tab);
      await waitForErrorState(page);
      await captureScreen(page, `states-${role}-${tab.toLowerCase()}-offline`);
    }
  });
}
