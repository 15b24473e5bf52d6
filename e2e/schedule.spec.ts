import type { Page } from '@playwright/test';

import { createApprovedLeave, createSeries, getMarchDate } from './scheduleSteps';
import { openPicker, pickDateOrTime, pickOption, pressButton } from './setupSteps';
import { createEmployee, createPoint, expect, getData, test } from './support';
import type { Company } from './support/company';
import type { User } from './support/users';

async function openSchedule(page: Page, dayOfMonth: number): Promise<void> {
  await pressButton(page, 'Schedule');
  await pickDateOrTime(page, 'Choose a day', getMarchDate(dayOfMonth));
}

/** Each of the employee's shifts as "day of the month, start time". */
async function listShiftStarts(employee: User): Promise<string[]> {
  const { items } = await getData(employee.api.GET('/shifts'));
  return items.map(({ plannedStart }) => plannedStart.slice(8, 16).replace('T', ' '));
}

/** Maya works daily from Monday 1 to Thursday 4 March. */
async function createEmployeeWithSeries(company: Company): Promise<User> {
  const employee = await createEmployee(company);
  await createSeries(company, {
    employees: [employee],
    point: await createPoint(company),
    firstDate: getMarchDate(1),
    lastDate: getMarchDate(4),
  });
  return employee;
}

async function openSeriesForm(page: Page): Promise<void> {
  await openSchedule(page, 3);
  await pressButton(page, /Maya Demir/);
  await pressButton(page, 'Edit shift');
  await page.getByRole('radio', { name: 'This and later' }).click();
}

test('a rotation for two people is previewed, and saved without the day of leave', async ({
  company,
  openApp,
}) => {
  const maya = await createEmployee(company);
  await createEmployee(company, { fullName: 'Jonas Silva' });
  await createPoint(company);
  await createApprovedLeave(company, maya, {
    startDate: getMarchDate(2),
    endDate: getMarchDate(2),
  });
  const page = await openApp(company.manager);
  await openSchedule(page, 1);

  await test.step('the manager describes the rotation', async () => {
    await pressButton(page, 'Plan a shift');
    await pickOption(page, 'Employee', 'Maya Demir');
    await pickOption(page, 'Verification point', 'North Gate');
    await page.getByRole('radio', { name: 'Many shifts' }).click();
    await openPicker(page, 'People');
    await pressButton(page, /Jonas Silva/);
    await pressButton(page, 'Done');
    await page.getByRole('radio', { name: 'Rotation' }).click();
    await page.getByLabel('Days on').selectOption('2');
    await page.getByLabel('Days off').selectOption('3');
    await pickDateOrTime(page, 'Until', getMarchDate(10));
    await pressButton(page, 'Preview');
  });

  await test.step('the preview names the conflict, and nothing is saved yet', async () => {
    await expect(page.getByText('2 Mar 2094 · On leave')).toBeVisible();
    expect(await listShiftStarts(maya)).toEqual([]);
  });

  await pressButton(page, 'Save 7 shifts');

  await expect(
    page.getByRole('button', { name: 'Tuesday 2 March, 1 shift, 1 away' }),
  ).toBeVisible();
  expect(await listShiftStarts(maya)).toEqual(['01 09:00', '06 09:00', '07 09:00']);
  const { items } = await getData(maya.api.GET('/notifications'));
  expect(items.filter(({ kind }) => kind === 'shifts_assigned')).toHaveLength(1);
});

test('a week is copied to the next one', async ({ company, openApp }) => {
  const maya = await createEmployeeWithSeries(company);
  const page = await openApp(company.manager);
  await openSchedule(page, 3);

  await pressButton(page, 'Copy a week');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Save 4 shifts');

  await expect(page.getByText('4 shifts saved')).toBeVisible();
  expect((await listShiftStarts(maya)).slice(4)).toEqual([
    '08 09:00',
    '09 09:00',
    '10 09:00',
    '11 09:00',
  ]);
});

test('a new start time applies to the rest of a series', async ({ company, openApp }) => {
  const maya = await createEmployeeWithSeries(company);
  const page = await openApp(company.manager);
  await openSeriesForm(page);

  await pickDateOrTime(page, 'Start', '10:00');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Save 2 shifts');

  await expect(page.getByRole('button', { name: 'Edit shift' })).toBeVisible();
  expect(await listShiftStarts(maya)).toEqual(['01 09:00', '02 09:00', '03 10:00', '04 10:00']);
});

test('the rest of a series is deleted', async ({ company, openApp }) => {
  const maya = await createEmployeeWithSeries(company);
  const page = await openApp(company.manager);
  await openSeriesForm(page);

  await pressButton(page, 'Delete 2 shifts');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No shifts on this day')).toBeVisible();
  expect(await listShiftStarts(maya)).toEqual(['01 09:00', '02 09:00']);
});
