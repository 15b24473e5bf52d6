import type { Page } from '@playwright/test';

import { createApprovedLeave, createSeries } from '../scheduleSteps';
import { openPicker, pickDateOrTime, pickOption, pressButton } from '../setupSteps';
import { captureAtText, createEmployee, createPoint, getLocalTime, test } from '../support';
import type { Company } from '../support/company';

const NAMES = [
  'Maya Demir',
  'Lena Fischer',
  'Omar Haddad',
  'Maria Alexandra Konstantinopoulou-Featherstonehaugh da Silva',
];

function getDate(company: Company, dayOffset: number): string {
  return getLocalTime(company.timeZone, dayOffset * 24 * 60).date;
}

function selectSegment(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

/** Opens the day a week from now, on which four people are planned and Maya is on leave. */
async function openPlannedWeek(company: Company, page: Page): Promise<void> {
  const staff = await Promise.all(NAMES.map((fullName) => createEmployee(company, { fullName })));
  const dates = { firstDate: getDate(company, 1), lastDate: getDate(company, 13) };
  for (const [name, employees] of Object.entries({
    Lobby: staff.slice(0, 2),
    'North Gate': staff.slice(2),
  })) {
    await createSeries(company, {
      ...dates,
      employees,
      point: await createPoint(company, { name }),
    });
  }
  for (const employee of staff.slice(0, 1)) {
    const leave = { startDate: getDate(company, 6), endDate: getDate(company, 8) };
    await createApprovedLeave(company, employee, leave);
  }
  await pressButton(page, 'Schedule');
  await pressButton(page, 'Next week');
}

test('week view', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openPlannedWeek(company, page);
  await captureAtText(page, 'Omar Haddad', 'schedule');
  await selectSegment(page, 'Away');
  await captureAtText(page, /Unpaid leave/, 'schedule-away');
  await selectSegment(page, 'To cover');
  await captureAtText(page, 'Maya Demir', 'schedule-cover');
  await openPicker(page, 'Department');
  await captureAtText(page, 'No departments yet', 'schedule-filter-sheet');
  await pressButton(page, 'Close');
  await pickOption(page, 'Verification point', 'North Gate');
  await captureAtText(page, 'Nothing to cover', 'schedule-filtered');
  await pressButton(page, 'Copy a week');
  await captureAtText(page, 'To the week of', 'copy-week');
  await pressButton(page, 'Preview');
  await captureAtText(page, 'Check before saving', 'copy-week-preview');
});

test('shift batches', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openPlannedWeek(company, page);
  await pressButton(page, 'Plan a shift');
  await captureAtText(page, 'Ends the same day', 'shift-form');
  await selectSegment(page, 'Many shifts');
  await pressButton(page, 'Preview');
  await captureAtText(page, 'Choose at least one person.', 'shift-batch-errors');
  await openPicker(page, 'People');
  await pressButton(page, /Maya Demir/);
  await pressButton(page, /Daniel Okafor/);
  await pressButton(page, 'Done');
  await pickOption(page, 'Verification point', 'Lobby');
  await pickDateOrTime(page, 'End', '06:00');
  await pickDateOrTime(page, 'From', getDate(company, 90));
  await pressButton(page, 'Preview');
  await captureAtText(page, 'on or after the first', 'shift-batch-until-error');
  await pickDateOrTime(page, 'From', getDate(company, 7));
  await pickDateOrTime(page, 'Until', getDate(company, 35));
  await selectSegment(page, 'Rotation');
  await captureAtText(page, 'Days on', 'shift-batch-rotation');
  await pressButton(page, 'Preview');
  await captureAtText(page, /will be left out/, 'shift-batch-preview');
  await pressButton(page, /^Save \d+ shifts/);

  await pressButton(page, /Lena Fischer/);
  await pressButton(page, 'Edit shift');
  await selectSegment(page, 'This and later');
  await captureAtText(page, 'Edit shifts', 'shift-series');
});
