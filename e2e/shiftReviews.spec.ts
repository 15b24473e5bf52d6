import { fetchShift, planShift, scanAfterPress, waitForPunch } from './clockSteps';
import { pickDateOrTime, pressButton } from './setupSteps';
import { openFlaggedShifts, openShiftCard } from './shiftReviewSteps';
import { controlDevice, createPunch, expect, test } from './support';

test('acceptance 9: a clock-in 25 minutes late offers the late-arrival report', async ({
  company,
  openApp,
}) => {
  const planned = await planShift(company, { startsInMinutes: -25 });
  const page = await openApp(planned.employee);
  await scanAfterPress(page, 'Start shift', planned.point.qrCode);
  await waitForPunch(page, /Clocked in at/);
  expect((await fetchShift(planned)).late).toBe(true);

  const managerPage = await openApp(company.manager);
  await openFlaggedShifts(managerPage);
  await pressButton(managerPage, /Maya Demir.*m late/);
  await pressButton(managerPage, 'Send late-arrival report');
  await pressButton(managerPage, 'Send report');

  await openShiftCard(page);
  await pressButton(page, /Late-arrival report/);
  await expect(page.getByText('If this is wrong, open the shift')).toBeVisible();
});

test('a correction requested offline is sent later and applied on approval', async ({
  company,
  openApp,
}) => {
  const planned = await planShift(company, { startsInMinutes: -25 });
  const { employee, point, shift } = planned;
  await createPunch(employee, { shift, point, kind: 'in' });
  const page = await openApp(employee);
  await expect(page.getByText('On shift')).toBeVisible();
  await controlDevice(page, 'setAirplaneMode', true);
  await openShiftCard(page);
  await pressButton(page, 'Request a correction');
  await pickDateOrTime(page, 'Clock-in', shift.plannedStart.slice(11, 16));
  await page.getByLabel('Reason').fill('The QR poster had been taken down');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Correction request', { exact: true })).toBeVisible();

  await controlDevice(page, 'setAirplaneMode', false);
  const managerPage = await openApp(company.manager);
  await openFlaggedShifts(managerPage);
  await pressButton(managerPage, /Maya Demir.*Correction/);
  await expect(managerPage.getByText('Requested times')).toBeVisible();
  await pressButton(managerPage, 'Approve');

  await expect(page.getByText('Corrected by Daniel Okafor')).toBeVisible();
  expect(await fetchShift(planned)).toMatchObject({ late: false, clockInAt: shift.plannedStart });
});
