import { fetchShift, planShift, scanAfterPress, waitForPunch } from './clockSteps';
import { pressButton } from './setupSteps';
import { controlDevice, createPunch, expect, test } from './support';

test('acceptance 2: the wrong QR code shows the error and creates no punch', async ({
  company,
  openApp,
}) => {
  const planned = await planShift(company);
  const page = await openApp(planned.employee);

  await scanAfterPress(page, 'Start shift', 'another-code');

  await expect(page.getByRole('dialog')).toContainText("That isn't the QR code of North Gate.");
  expect((await fetchShift(planned)).punches).toEqual([]);
});

test('acceptance 3: ending a shift is blocked until Break out', async ({ company, openApp }) => {
  const planned = await planShift(company);
  const { employee, point, shift } = planned;
  await createPunch(employee, { shift, point, kind: 'in' });
  const page = await openApp(employee);
  await scanAfterPress(page, 'Break in', point.qrCode);
  await waitForPunch(page, /Break started at/);

  await pressButton(page, 'End shift');

  await expect(page.getByText('End your break first with Break out.')).toBeVisible();
  expect((await fetchShift(planned)).status).toBe('active');

  await scanAfterPress(page, 'Break out', point.qrCode);
  await waitForPunch(page, /Back from break at/);
  await scanAfterPress(page, 'End shift', point.qrCode);
  await pressButton(page, 'End now');
  await waitForPunch(page, /Clocked out at/);
  expect((await fetchShift(planned)).status).toBe('completed');
});

test('GPS, an NFC tag and a beacon each verify a punch that the manager sees live', async ({
  company,
  openApp,
}) => {
  const planned = await planShift(company, { methods: ['gps', 'nfc', 'bluetooth'] });
  const managerPage = await openApp(company.manager);
  const page = await openApp(planned.employee);

  await pressButton(page, 'Start shift');
  await pressButton(page, /Use my location/);
  await waitForPunch(page, 'Verified by GPS');
  await controlDevice(page, 'presentTag', planned.point.nfcTagId ?? '');
  await pressButton(page, 'Break in');
  await pressButton(page, /Tap NFC tag/);
  await waitForPunch(page, 'Verified by NFC tag');
  await controlDevice(page, 'presentBeacon', planned.point.beaconUuid ?? '');
  await pressButton(page, 'Break out');
  await pressButton(page, /Bluetooth beacon/);
  await waitForPunch(page, 'Verified by Bluetooth');

  const { punches } = await fetchShift(planned);
  expect(punches.map(({ method }) => method)).toEqual(['gps', 'nfc', 'bluetooth']);
  await expect(managerPage.getByText('1 of 1 on shift')).toBeVisible();
});

test('offline punches survive a restart and are sent once online', async ({ company, openApp }) => {
  const planned = await planShift(company);
  const page = await openApp(planned.employee);
  await expect(page.getByRole('button', { name: 'Start shift' })).toBeVisible();
  await controlDevice(page, 'setAirplaneMode', true);
  for (const button of ['Start shift', 'Break in']) {
    await scanAfterPress(page, button, planned.point.qrCode);
    await waitForPunch(page, 'Saved on this phone. Will send when online.');
  }

  await page.reload();

  await expect(page.getByText('On break')).toBeVisible();
  expect((await fetchShift(planned)).punches).toEqual([]);

  await controlDevice(page, 'setAirplaneMode', false);
  await expect(page.getByText(/waiting to be sent/)).toBeHidden();
  expect((await fetchShift(planned)).punches).toMatchObject([
    { kind: 'in', recordedOffline: true },
    { kind: 'breakIn', recordedOffline: true },
  ]);
});

test('clock in, go offline, restart: Home still shows the active shift', async ({
  company,
  openApp,
}) => {
  const { employee, point } = await planShift(company);
  const page = await openApp(employee);
  await scanAfterPress(page, 'Start shift', point.qrCode);
  await waitForPunch(page, /Clocked in at/);
  await controlDevice(page, 'setAirplaneMode', true);

  await page.reload();

  await expect(page.getByText('On shift')).toBeVisible();
  await expect(page.getByRole('button', { name: 'End shift' })).toBeVisible();
});
