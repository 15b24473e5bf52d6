import type { Page, Route } from '@playwright/test';

import { openAnnouncements } from '../announcementSteps';
import { openPatrols, openRoute } from '../patrolSteps';
import { openStaffTab, pressButton } from '../setupSteps';
import { openFlaggedShifts } from '../shiftReviewSteps';
import { captureAtText, captureScreen, controlDevice, expect, signIn, test } from '../support';
import { getStack } from '../support/stack';
import { openWorkSegment } from '../workSteps';

function pressRow(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Captures the screen that `openScreen` shows while loading, failed and offline, then lets it load. */
async function captureLoadStates(
  page: Page,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  const apiPattern = `${getStack().apiUrl}/**`;
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });
  const retryButton = page.getByRole('button', { name: 'Retry' });
  const failRequest = (route: Route): Promise<void> => route.fulfill({ status: 500 });

  const heldRoutes: Route[] = [];
  await page.route(apiPattern, (route) => void heldRoutes.push(route));
  await openScreen();
  await expect(skeleton.first()).toBeVisible();
  await captureScreen(page, `load-${name}-loading`);

  await page.route(apiPattern, failRequest);
  await Promise.all(heldRoutes.map(failRequest));
  await captureAtText(page, "This didn't load", `load-${name}-failed`);

  await controlDevice(page, 'setAirplaneMode', true);
  await retryButton.click();
  await captureAtText(page, /^This will load as soon as/, `load-${name}-offline`);

  await page.unroute(apiPattern);
  await controlDevice(page, 'setAirplaneMode', false);
  await expect(retryButton.or(skeleton)).toHaveCount(0);
}

test('tasks and inspections', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openWorkSegment(page, 'Tasks');
  await page.getByText('Replace barrier lamp').waitFor();
  await captureLoadStates(page, 'task', () => pressRow(page, 'Replace barrier lamp'));
  await pressButton(page, 'Back');
  await openWorkSegment(page, 'Inspections');
  await captureLoadStates(page, 'results', () =>
    page.getByRole('radio', { name: 'Results' }).click(),
  );
  await captureLoadStates(page, 'result', () => pressRow(page, '2 failed'));
});

test('patrols', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openPatrols(page);
  await openRoute(page);
  await captureLoadStates(page, 'route-form', () => pressButton(page, 'Edit route'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'patrols', () => openPatrols(page, 'History'));
  await captureLoadStates(page, 'patrol', () => pressRow(page, /Incomplete$/));
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'missed-patrols', () => openPatrols(page, 'Missed'));
  await captureLoadStates(page, 'missed-patrol', () => pressRow(page, /^\W*Night perimeter/));
});

test('accidents and announcements', async ({ openApp }) => {
  const page = await openApp(await signIn('priya@example.com'));
  await page.getByRole('button', { name: /Open accident/ }).waitFor();
  await captureLoadStates(page, 'accidents', () => pressButton(page, /Open accident/));
  await captureLoadStates(page, 'accident', () => pressRow(page, /Mateo García.*Lost time/));
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'announcements', () => openAnnouncements(page));
  await pressButton(page, /Planning your annual leave/);
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await captureLoadStates(page, 'readers', () => pressButton(page, /Who has read it/));
});

test('schedule and settings', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await page.getByRole('button', { name: 'Schedule', exact: true }).waitFor();
  await captureLoadStates(page, 'schedule', () => pressButton(page, 'Schedule'));
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'organization', () => pressRow(page, 'Departments and titles'));
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'workflows', () => pressRow(page, 'Approval workflows'));
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'points', () => pressRow(page, 'Verification points'));
  await captureLoadStates(page, 'point', () => pressRow(page, /^\W*North Gate/));
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open profile');
  await captureLoadStates(page, 'company', () => pressRow(page, 'Company settings'));
});

test('requests and leave', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await page.getByText('Step 2 of 2').first().waitFor();
  await captureLoadStates(page, 'request', () => pressRow(page, /Lena Fischer.*Annual leave/));
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'shift-reviews', () => openFlaggedShifts(page));
  await captureLoadStates(page, 'own-requests', () => pressButton(page, 'My requests'));
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureLoadStates(page, 'holidays', () => pressButton(page, /^Holidays/));
});

test('staff and assets', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openStaffTab(page);
  await page.getByRole('button', { name: 'Ana Popescu' }).waitFor();
  await captureLoadStates(page, 'assets', () => pressRow(page, 'Assets handed out'));
  await pressButton(page, 'Back');
  await captureLoadStates(page, 'employee', () => pressRow(page, 'Ana Popescu'));
  await pressRow(page, 'Adjustments and other years');
  await captureLoadStates(page, 'leave-balance', () => pressButton(page, 'Previous year'));
});

test('timesheets', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: /^Leave days, / }).waitFor();
  await captureLoadStates(page, 'report', () => pressButton(page, 'Previous month'));
  await captureLoadStates(page, 'timesheets', () => pressButton(page, /^Timesheets Each/));
  await captureLoadStates(page, 'timesheet', () => pressRow(page, 'Ana Popescu'));
});
