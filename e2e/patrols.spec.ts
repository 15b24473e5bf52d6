import { readFile } from 'node:fs/promises';

import {
  addCheckpoint,
  CHECKPOINTS,
  createRoute,
  expectOneCompleteRun,
  finishPatrol,
  openPatrols,
  openRoute,
  scanCheckpoints,
  startPatrol,
} from './patrolSteps';
import { pressButton } from './setupSteps';
import { controlDevice, createEmployee, expect, getData, getLocalTime, test } from './support';
import { getStack } from './support/stack';

test('acceptance 7: a run in airplane mode is local, then synced after reconnecting', async ({
  company,
  openApp,
}) => {
  await createRoute(company);
  const guard = await createEmployee(company);
  const page = await openApp(guard);
  await openPatrols(page);
  await expect(page.getByText('3 checkpoints')).toBeVisible();
  await controlDevice(page, 'setAirplaneMode', true);

  await startPatrol(page);
  await scanCheckpoints(page);
  await finishPatrol(page);

  await pressButton(page, /^Pending records/);
  await expect(page.getByText('3 of 3 scanned')).toBeVisible();
  await expect(page.getByText('Local', { exact: true })).toBeVisible();
  await controlDevice(page, 'setAirplaneMode', false);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await expectOneCompleteRun(company, guard.employeeId);
});

test('a manager builds a route and follows a run of it live', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openPatrols(page);
  await pressButton(page, 'Add route');
  await page.getByLabel('Name', { exact: true }).fill('Night perimeter');
  for (const checkpoint of CHECKPOINTS.slice(0, 2)) await addCheckpoint(page, checkpoint);
  await pressButton(page, 'Move Loading dock up');
  await pressButton(page, 'Save');
  await page.getByRole('radio', { name: 'History' }).click();
  const guardPage = await openApp(await createEmployee(company));
  await openPatrols(guardPage);
  await startPatrol(guardPage);
  await pressButton(page, /In progress/);

  await scanCheckpoints(guardPage, CHECKPOINTS.slice(0, 1));

  await expect(page.getByText(/^Scanned \d\d:\d\d$/)).toBeVisible();
  await expect(guardPage.getByRole('button', { name: "Can't scan Loading dock" })).toBeVisible();
});

test('a missed patrol reaches the manager, and a late sync clears it', async ({
  company,
  openApp,
}) => {
  const startTimes = [getLocalTime(company.timeZone, -5).time];
  const schedule = { weekdays: [1, 2, 3, 4, 5, 6, 7], startTimes, windowMinutes: 60 };
  await createRoute(company, { schedule });
  const guardPage = await openApp(await createEmployee(company));
  await expect(guardPage.getByText(/^Start by/)).toBeVisible();
  await openPatrols(guardPage);
  await expect(guardPage.getByText(/^3 checkpoints/)).toBeVisible();
  await controlDevice(guardPage, 'setAirplaneMode', true);
  await startPatrol(guardPage);
  const page = await openApp(company.manager);
  const listNotifications = async () =>
    (await getData(company.manager.api.GET('/notifications'))).items;

  await fetch(`${getStack().devServerUrl}/close-patrol-windows`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${company.manager.token}` },
  });
  await pressButton(page, /1 missed patrol/);
  await pressButton(page, /Night perimeter/);
  await expect(page.getByText(/Nobody started this patrol in time/)).toBeVisible();
  expect(await listNotifications()).toMatchObject([{ kind: 'patrol_missed' }]);
  await controlDevice(guardPage, 'setAirplaneMode', false);

  await expect(page.getByText('A guard started this patrol in time.')).toBeVisible();
  expect(await listNotifications()).toEqual([]);
});

test('a manager shares the client report as a PDF', async ({ company, openApp }) => {
  await createRoute(company);
  const page = await openApp(company.manager);
  await openPatrols(page);
  await openRoute(page);
  await pressButton(page, /Client report/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share PDF'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Patrol report Night perimeter .+\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
