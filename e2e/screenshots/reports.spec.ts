import { pressButton } from '../setupSteps';
import { captureAtText, controlDevice, signIn, test } from '../support';

test('reports of the demo company', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressButton(page, 'Previous month');
  await pressButton(page, /^Late arrivals, /);
  await captureAtText(page, 'Late arrivals by day', 'reports-month');

  await page.getByRole('radio', { name: 'Year' }).click();
  await pressButton(page, /^Leave days, /);
  await captureAtText(page, 'Leave days by month', 'reports-year');
  await pressButton(page, /^Overtime, /);
  await captureAtText(page, /^Each person's hours/, 'reports-departments');

  await pressButton(page, /^Filter by department/);
  await captureAtText(page, /^\d+ people$/, 'reports-filter');
  await pressButton(page, /^People/);
  await captureAtText(page, /^No overtime in/, 'reports-filtered-empty');
});

test('timesheets of the demo company', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressButton(page, 'Previous month');
  await pressButton(page, /^Timesheets Each/);
  await captureAtText(page, 'Amara Diallo', 'timesheets');

  await pressButton(page, /Emre Öztürk/);
  await captureAtText(page, 'Leave days', 'timesheet');
  await captureAtText(page, /shifts? worked/, 'timesheet-totals');
  await pressButton(page, 'Next month');
  await captureAtText(page, 'Leave days', 'timesheet-current');
  await pressButton(page, 'Back');

  await pressButton(page, 'Next month');
  await page
    .getByRole('button', { name: /\d+ to review/ })
    .first()
    .click();
  await captureAtText(page, 'Still to review', 'timesheet-to-review');
  await pressButton(page, 'Back');

  await page.getByPlaceholder('Search by name').filter({ visible: true }).fill('zzz');
  await captureAtText(page, 'Nobody found', 'timesheets-no-match');
});

test('reports without records, and the export', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await captureAtText(page, /^No leave in/, 'reports-empty');

  await pressButton(page, /^Timesheets Each/);
  await pressButton(page, /Daniel Okafor/);
  await captureAtText(page, 'Shifts this month', 'timesheet-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Export for payroll');
  await captureAtText(page, 'Export and share', 'payroll-export');
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, 'Export and share');
  await captureAtText(page, 'Needs a connection.', 'payroll-export-offline');
});
