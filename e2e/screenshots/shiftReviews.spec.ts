import { planShift } from '../clockSteps';
import { pickOption, pressButton } from '../setupSteps';
import { fillAccidentForm, openFlaggedShifts } from '../shiftReviewSteps';
import {
  captureAtText,
  captureLoadStates,
  captureScreen,
  controlDevice,
  createPunch,
  expect,
  signIn,
  test,
} from '../support';

test('flagged shifts in the demo company', async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await openFlaggedShifts(page);
  await captureAtText(page, 'No clock-out', 'shift-reviews');

  await pressButton(page, /Jonas Silva.*Correction/);
  await captureAtText(page, 'Requested times', 'shift-review-request');
  await pressButton(page, 'Decline');
  await captureAtText(page, 'The recorded times stay as they are.', 'shift-review-decline');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /Mateo García.*No clock-out/);
  await captureAtText(page, 'Approve', 'shift-review-auto-closed');
  await pressButton(page, 'Correct times');
  await captureAtText(page, 'Breaks in minutes', 'shift-correction');
  await page.getByLabel('Reason').fill('The gate log shows when he left.');
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, 'Save correction');
  await captureAtText(page, 'Needs a connection.', 'shift-correction-offline');
  await controlDevice(page, 'setAirplaneMode', false);
  await pressButton(page, 'Save correction');
  await captureAtText(page, 'Corrected by Daniel Okafor', 'shift-review-corrected');
});

test('a late shift', async ({ company, openApp }) => {
  const { employee, point, shift } = await planShift(company, { startsInMinutes: -25 });
  const managerPage = await openApp(company.manager);
  await openFlaggedShifts(managerPage);
  await captureAtText(managerPage, 'No shifts to review', 'shift-reviews-empty');
  await createPunch(employee, { shift, point, kind: 'in' });
  await pressButton(managerPage, /Maya Demir.*m late/);
  await captureAtText(managerPage, 'Send late-arrival report', 'shift-review-late');
  await pressButton(managerPage, 'Send late-arrival report');
  await pressButton(managerPage, 'Send report');

  const page = await openApp(employee);
  await pressButton(page, /^Notifications/);
  const notification = page.getByRole('button', { name: /Late-arrival report/ });
  await notification.waitFor();
  await captureLoadStates(page, 'late-report', () => notification.click());
  await captureAtText(page, 'Planned start', 'late-report');
  await pressButton(page, 'Open shift');
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, 'Request a correction');
  await page.getByLabel('Reason').fill('The QR poster had been taken down.');
  await captureScreen(page, 'correction-request');
  await pressButton(page, 'Send request');
  await page.getByText('Correction request', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'correction-request-offline');
});

test('accidents', async ({ company, openApp }) => {
  const emptyPage = await openApp(company.manager);
  await pressButton(emptyPage, /Open accident/);
  await captureAtText(emptyPage, 'No open accidents', 'accidents-empty');

  const page = await openApp(await signIn('priya@example.com'));
  await pressButton(page, /Open accident/);
  await captureAtText(page, 'Investigating', 'accidents');
  await pressButton(page, /Mateo García.*Lost time/);
  await captureAtText(page, 'What happened', 'accident-detail');
  await pressButton(page, 'Update status');
  await captureAtText(page, 'Only managers can read it.', 'accident-status');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  await pressButton(page, 'Report an accident');
  await pressButton(page, 'Send report');
  await captureAtText(page, 'Severity', 'accident-form-errors');
  await pickOption(page, 'Injured employee', 'Ana Popescu');
  await fillAccidentForm(page);
  await captureScreen(page, 'accident-form');
});
