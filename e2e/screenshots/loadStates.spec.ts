import type { Page } from '@playwright/test';

import { openAnnouncements } from '../announcementSteps';
import { openPatrols, openRoute } from '../patrolSteps';
import { openStaffTab, pressButton } from '../setupSteps';
import { openFlaggedShifts } from '../shiftReviewSteps';
import {
  captureAtText,
  captureLoadStates,
  controlDevice,
  createEmployee,
  expect,
  failRequest,
  getLocalTime,
  signIn,
  test,
} from '../support';
import { createPlan, openWorkSegment } from '../workSteps';

const ROLES = [
  {
    role: 'manager',
    email: 'daniel@example.com',
    tabs: ['Home', 'Approvals', 'Staff', 'Work', 'Reports'],
  },
  { role: 'employee', email: 'maya@example.com', tabs: ['Home', 'Requests', 'Work', 'Profile'] },
];

function pressRow(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Restarts the app without its persisted queries. */
async function reloadWithoutCache(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('queries:'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
}

for (const { role, email, tabs } of ROLES) {
  test(`${role} tabs`, async ({ openApp }) => {
    const page = await openApp(await signIn(email));
    for (const tab of tabs) {
      await captureLoadStates(page, `${role}-${tab.toLowerCase()}`, async () => {
        await reloadWithoutCache(page);
        await page.getByRole('tab', { name: tab }).click();
      });
    }
  });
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

test('route and plan lists', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await captureLoadStates(page, 'routes', async () => {
    await reloadWithoutCache(page);
    await openPatrols(page);
  });
  await captureLoadStates(page, 'plans', async () => {
    await reloadWithoutCache(page);
    await openWorkSegment(page, 'Inspections');
  });
});

test('a route that was not prefetched', async ({ openApp }) => {
  const page = await openApp(await signIn('lena@example.com'));
  await page.route('**/patrol-routes*', failRequest);
  await reloadWithoutCache(page);
  await page.getByRole('button', { name: /Warehouse round/ }).waitFor();
  await captureLoadStates(page, 'route', async () => {
    await page.unroute('**/patrol-routes*');
    await pressRow(page, /Warehouse round/);
  });
});

test('a plan that was not prefetched', async ({ company, openApp }) => {
  const employee = await createEmployee(company);
  await createPlan(company.manager, {
    assigneeId: employee.employeeId,
    dueDate: getLocalTime('Europe/Berlin', 24 * 60).date,
  });
  const page = await openApp(employee);
  await page.route('**/inspection-plans*', failRequest);
  await reloadWithoutCache(page);
  await pressButton(page, /^Notifications/);
  await page.getByRole('button', { name: /New inspection/ }).waitFor();
  await captureLoadStates(page, 'plan', async () => {
    await page.unroute('**/inspection-plans*');
    await pressRow(page, /New inspection/);
  });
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
  await captureLoadStates(page, 'announcement', () =>
    pressButton(page, /Planning your annual leave/),
  );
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

// These forms open with their record already loaded, so only the exit form's lists can fail.
test('employee forms', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openStaffTab(page);
  await pressRow(page, 'Ana Popescu');
  await page.getByRole('button', { name: 'Record exit' }).waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureLoadStates(page, 'exit-form', () => pressButton(page, 'Record exit'));
  await pressButton(page, 'Back');
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, 'Transfer');
  await captureAtText(page, 'Effective from', 'load-transfer-form-offline');
  await pressButton(page, 'Back');
  await pressButton(page, /^Edit/);
  await captureAtText(page, 'Full name', 'load-employee-form-offline');
});
