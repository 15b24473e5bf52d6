import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from './setupSteps';
import {
  createEmployee,
  createPoint,
  createPunch,
  createShift,
  expect,
  getData,
  getLocalTime,
  test,
} from './support';
import type { Company } from './support/company';

/** A new employee of a new department, who clocked in today. */
async function createLateArrival(company: Company, fullName: string, departmentName: string) {
  const department = { id: randomUUID(), name: departmentName };
  await getData(company.manager.api.POST('/departments', { body: department }));
  const employee = await createEmployee(company, { fullName, departmentId: department.id });
  const point = await createPoint(company, { methods: ['qr'], nfcTagId: null });
  const shift = await createShift(company, { employee, point, startsInMinutes: -25 });
  await createPunch(employee, { shift, point, kind: 'in' });
}

async function exportFile(page: Page, option: RegExp) {
  await pressButton(page, option);
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Export and share');
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('a manager filters a report by department', async ({ company, openApp }) => {
  await createLateArrival(company, 'Maya Demir', 'Operations');
  await createLateArrival(company, 'Sofia Rossi', 'Facilities');
  const page = await openApp(company.manager);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('radio', { name: 'Year' }).click();
  await pressButton(page, 'Late arrivals, 2');
  await expect(page.getByRole('img', { name: /by month\. \w+, 2 late arrivals/ })).toBeVisible();

  await pressButton(page, /^Filter by department/);
  await pressButton(page, /^Facilities/);

  await expect(page.getByRole('img', { name: /by month\. \w+, 1 late arrival\./ })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /late arrival/ })).toHaveAccessibleName(
    'Facilities, 1 late arrival',
  );
});

test('a manager exports a month', async ({ company, openApp }) => {
  await createLateArrival(company, 'Emre Öztürk', 'Operations');
  const { date } = getLocalTime(company.timeZone);
  const page = await openApp(company.manager);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressButton(page, 'Export for payroll');

  const workbook = await exportFile(page, /^Excel workbook/);
  const csv = await exportFile(page, /^CSV of shifts/);

  expect(workbook.name).toBe(`payroll-${date.slice(0, 7)}.xlsx`);
  expect(workbook.content.includes('xl/worksheets/sheet2.xml')).toBe(true);
  expect(csv.content.toString()).toMatch(
    new RegExp(
      `^\uFEFFEmployee;.*\r\nEmre Öztürk;.*;Operations;${date};North Gate;Active;To review;`,
    ),
  );
});

test('a timesheet leads to the shifts that are still to review', async ({ company, openApp }) => {
  await createLateArrival(company, 'Maya Demir', 'Operations');
  const page = await openApp(company.manager);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressButton(page, /^Timesheets Each/);
  await pressButton(page, /Maya Demir.*1 to review/);

  await pressButton(page, /^\w+day \d+ \w+ North Gate$/);

  await expect(page.getByText('Clocked in', { exact: true })).toBeVisible();
});

test('a manager follows a timesheet down to a punch', async ({ company, openApp }) => {
  await createLateArrival(company, 'Maya Demir', 'Operations');
  const page = await openApp(company.manager);
  await page.getByRole('tab', { name: 'Reports' }).click();

  await pressButton(page, /^Timesheets Each/);
  await pressButton(page, /Maya Demir.*1 to review/);
  await pressButton(page, /^In \d\d:\d\d North Gate/);

  await expect(page.getByText('Clocked in', { exact: true })).toBeVisible();
});
