import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createCompany, type Company } from './company';
import { collectNames } from './largeContent';
import { getStack } from './stack';
import type { User } from './users';

/** The key of dev/fakes/browser/tokenStore.ts. */
const TOKEN_KEY = 'shiftmark.dev.token';

interface OpenAppOptions {
  skipWelcome?: boolean;
  showPanel?: boolean;
}

interface Fixtures {
  /** A new company that has only its manager. */
  company: Company;
  /** Opens a fresh install in its own browser context: signed in as `user`, or signed out. */
  openApp(user?: User, options?: OpenAppOptions): Promise<Page>;
}

/** Stores the token on the first load only, so that a reload after sign-out stays signed out. */
async function storeToken(page: Page, token: string): Promise<void> {
  await page.addInitScript(
    ({ key, token }) => {
      if (sessionStorage.getItem('e2e.hasStoredToken')) return;
      sessionStorage.setItem('e2e.hasStoredToken', 'true');
      sessionStorage.setItem(key, token);
    },
    { key: TOKEN_KEY, token },
  );
}

function buildAppUrl(showPanel: boolean): string {
  const { apiUrl, appUrl, devServerUrl } = getStack();
  const query = new URLSearchParams({ api: apiUrl, devServer: devServerUrl });
  if (!showPanel) query.set('panel', 'off');
  return `${appUrl}/?${query}`;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  company: async ({}, provide) => {
    await provide(await createCompany());
  },

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, { skipWelcome = true, showPanel = false } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => {
        const error = webError.error();
        pageErrors.push(error.stack || error.message);
      });
      const page = await context.newPage();
      collectNames(page);
      if (user) await storeToken(page, user.token);
      await page.goto(buildAppUrl(showPanel));
      if (user && skipWelcome) await page.getByRole('button', { name: 'Skip' }).click();
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
