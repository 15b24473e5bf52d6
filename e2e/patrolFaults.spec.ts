/** After each fault, the real server must hold exactly one complete run. */
import type { Page, Route } from '@playwright/test';

import {
  CHECKPOINTS,
  createRoute,
  expectOneCompleteRun,
  finishPatrol,
  openPatrols,
  scanCheckpoints,
  startPatrol,
  turnOnContinuousScan,
} from './patrolSteps';
import { pressButton } from './setupSteps';
import { enterMailedCode, requestCode } from './signInSteps';
import { controlDevice, createEmployee, expect, getData, test as base } from './support';
import type { User } from './support/users';

const SYNC_URL = '**/sync/patrols';

const test = base.extend<{ walk: { page: Page; guard: User; routeId: string } }>({
  /** A guard at the list of routes, with nothing started. */
  walk: async ({ company, openApp }, provide) => {
    const route = await createRoute(company);
    const guard = await createEmployee(company);
    const page = await openApp(guard);
    await openPatrols(page);
    await provide({ page, guard, routeId: route.id });
  },
});

/** Finishes a run of which no copy has reached the server. `unrouteAll` restores the network. */
async function queueCompleteRun(page: Page): Promise<void> {
  await page.route(SYNC_URL, (route) => route.abort());
  await startPatrol(page);
  await scanCheckpoints(page);
  await finishPatrol(page);
}

/** Toggles the connection, which ends the outbox's backoff. */
async function retryNow(page: Page): Promise<void> {
  await controlDevice(page, 'setAirplaneMode', true);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await controlDevice(page, 'setAirplaneMode', false);
}

/** Resolves once `handle` has dealt with `count` uploads. Later ones reach the server. */
async function interceptUploads(
  page: Page,
  count: number,
  handle: (route: Route) => Promise<unknown>,
): Promise<void> {
  let handledCount = 0;
  // The newest route takes precedence over the one that aborts uploads.
  await page.route(SYNC_URL, async (route) => {
    if (handledCount === count) return route.continue();
    await handle(route);
    handledCount += 1;
  });
  await retryNow(page);
  await expect.poll(() => handledCount).toBe(count);
}

function waitForAcceptedUpload(page: Page): Promise<unknown> {
  return page.waitForResponse(
    (response) => response.url().endsWith('/sync/patrols') && response.status() === 204,
  );
}

async function signInAs(page: Page, { email }: User): Promise<void> {
  await requestCode(page, email, 'Employee');
  await enterMailedCode(page, email);
  await expect(page.getByRole('tab', { name: 'Work' })).toBeVisible();
}

async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();
}

test('the response is lost', async ({ company, walk: { page, guard } }) => {
  await queueCompleteRun(page);
  const repeatedUpload = waitForAcceptedUpload(page);

  await interceptUploads(page, 1, (route) => route.fetch().then(() => route.abort()));

  await repeatedUpload;
  await expectOneCompleteRun(company, guard.employeeId);
});

test('the app restarts mid-run', async ({ company, walk: { page, guard } }) => {
  await page.route(SYNC_URL, (route) => route.abort());
  await startPatrol(page);
  await scanCheckpoints(page, CHECKPOINTS.slice(0, 2));

  await page.reload();

  await page.unrouteAll();
  await pressButton(page, 'Resume');
  await turnOnContinuousScan(page);
  await scanCheckpoints(page, CHECKPOINTS.slice(2));
  await finishPatrol(page);
  await expectOneCompleteRun(company, guard.employeeId);
});

test('the app restarts mid-upload', async ({ company, walk: { page, guard } }) => {
  await queueCompleteRun(page);
  await interceptUploads(page, 1, (route) => route.fetch());

  await Promise.all([waitForAcceptedUpload(page), page.reload()]);

  await expectOneCompleteRun(company, guard.employeeId);
});

test('the server answers 500 for a while', async ({ company, walk: { page, guard } }) => {
  await queueCompleteRun(page);

  await interceptUploads(page, 2, (route) => route.fulfill({ status: 500 }));

  await expectOneCompleteRun(company, guard.employeeId);
});

test('the token expires', async ({ company, walk: { page, guard } }) => {
  await queueCompleteRun(page);
  await controlDevice(page, 'setAirplaneMode', true);
  await page.unrouteAll();

  // The server answers a revoked token exactly as it answers an expired one.
  await getData(guard.api.POST('/auth/sign-out'));
  await controlDevice(page, 'setAirplaneMode', false);

  await signInAs(page, guard);
  await expectOneCompleteRun(company, guard.employeeId);
});

test('the guard signs out, and back in after another account', async ({
  company,
  walk: { page, guard },
}) => {
  const colleague = await createEmployee(company, { fullName: 'Jonas Silva' });
  await queueCompleteRun(page);
  await signOut(page);
  await page.unrouteAll();

  await signInAs(page, colleague);
  await openPatrols(page, 'History');
  await expect(page.getByText('No patrols yet')).toBeVisible();
  await expect(page.getByText('3 of 3 scanned')).toBeHidden();
  await signOut(page);
  expect((await getData(company.manager.api.GET('/patrol-runs'))).items).toEqual([]);
  await signInAs(page, guard);

  await expectOneCompleteRun(company, guard.employeeId);
});

test('the route is edited meanwhile', async ({ company, walk: { page, guard, routeId } }) => {
  await queueCompleteRun(page);
  const body = { checkpoints: [{ name: 'New gate', nfcTagId: '04FFFFFF', lat: 52, lng: 13 }] };

  await getData(
    company.manager.api.PATCH('/patrol-routes/{id}', { params: { path: { id: routeId } }, body }),
  );
  await page.unrouteAll();
  await retryNow(page);

  await expectOneCompleteRun(company, guard.employeeId);
});
