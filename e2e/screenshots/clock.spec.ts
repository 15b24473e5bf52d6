import { planShift, scanAfterPress, waitForPunch } from '../clockSteps';
import { pressButton } from '../setupSteps';
import {
  captureAtText,
  captureScreen,
  controlDevice,
  createEmployee,
  createPunch,
  createShift,
  expect,
  holdRequests,
  signIn,
  test,
} from '../support';

const MINUTES_PER_DAY = 24 * 60;

test('the clock-in sheet', async ({ company, openApp }) => {
  const { employee, point } = await planShift(company, {
    methods: ['qr', 'nfc', 'gps', 'bluetooth'],
  });
  await createShift(company, { employee, point, startsInMinutes: MINUTES_PER_DAY });
  const page = await openApp(employee);
  await captureAtText(page, 'Start shift', 'home-before-shift');

  await pressButton(page, 'Start shift');
  await captureAtText(page, 'Scan QR code', 'clock-methods');
  await pressButton(page, /Scan QR code/);
  await captureAtText(page, 'Point your camera at the code', 'clock-qr');
  await pressButton(page, 'Use another method');
  await pressButton(page, /Tap NFC tag/);
  await captureAtText(page, 'Keep it still until it vibrates.', 'clock-nfc');
  await controlDevice(page, 'setAvailability', 'beaconScanner', 'denied');
  await pressButton(page, 'Use another method');
  await controlDevice(page, 'setPosition', { lat: 52.53335, lng: 13.3682 });
  await pressButton(page, /Use my location/);
  await captureAtText(page, /m from North Gate/, 'clock-too-far');

  // Holds the success message, which otherwise closes before both themes are captured.
  await page.clock.install();
  await pressButton(page, /Scan QR code/);
  await page.clock.pauseAt(Date.now() + 2000);
  await controlDevice(page, 'presentQrValue', point.qrCode);
  await page.getByText(/Clocked in at/).waitFor();
  await captureScreen(page, 'clock-done', { isClockPaused: true });
});

test('a shift without a connection', async ({ company, openApp }) => {
  const { employee, point } = await planShift(company);
  const page = await openApp(employee);
  await expect(page.getByText('Start shift')).toBeVisible();
  await controlDevice(page, 'setAirplaneMode', true);
  await scanAfterPress(page, 'Start shift', point.qrCode);
  await expect(page.getByText('On shift')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'home-offline');

  await pressButton(page, 'End shift');
  await captureAtText(page, 'End your shift early?', 'clock-end-early');
  await pressButton(page, 'Keep working');
  await pressButton(page, /On shift/);
  await captureAtText(page, 'Will send when online', 'shift-detail-offline');
  await pressButton(page, 'Back');
  await pressButton(page, /waiting to be sent/);
  await captureAtText(page, 'Will send when online', 'pending-punch');
});

test('a punch that the server refuses later', async ({ company, openApp }) => {
  const { employee, point, shift } = await planShift(company);
  const page = await openApp(employee);
  await expect(page.getByText('Start shift')).toBeVisible();
  await controlDevice(page, 'setAirplaneMode', true);
  await scanAfterPress(page, 'Start shift', point.qrCode);
  await waitForPunch(page, /Clocked in at/);
  await createPunch(employee, { shift, point, kind: 'in' });
  await controlDevice(page, 'setAirplaneMode', false);
  await captureAtText(page, '1 record was not accepted', 'home-refused');

  await pressButton(page, /1 record was not accepted/);
  await captureAtText(page, 'Clock-ins and other records', 'pending-refused');
  await pressButton(page, 'Discard');
  await captureAtText(page, 'Discard this record?', 'pending-discard');
});

test('a late clock-in at a point that allows only QR', async ({ company, openApp }) => {
  const { employee, point } = await planShift(company, { startsInMinutes: -25 });
  const page = await openApp(employee);
  await captureAtText(page, 'Start shift', 'home-late');

  await controlDevice(page, 'setAvailability', 'qrScanner', 'denied');
  await pressButton(page, 'Start shift');
  await captureAtText(page, 'Access is turned off', 'clock-camera-denied');
  await pressButton(page, 'Close');
  await controlDevice(page, 'setAvailability', 'qrScanner', 'available');
  await scanAfterPress(page, 'Start shift', 'another code');
  await captureAtText(page, "That isn't the QR code", 'clock-wrong-code');

  await holdRequests(page, '**/punches');
  await scanAfterPress(page, /Scan QR code/, point.qrCode);
  await captureAtText(page, 'Recording…', 'clock-sending');
});

test('a shift on a later day', async ({ company, openApp }) => {
  const { employee } = await planShift(company, { startsInMinutes: MINUTES_PER_DAY });
  const page = await openApp(employee);
  await captureAtText(page, /Clock-in opens/, 'home-upcoming');
  await pressButton(page, /Clock-in opens/);
  await captureAtText(page, 'Timeline', 'shift-detail-upcoming');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /^My shifts/);
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureAtText(page, 'No past shifts', 'my-shifts-empty');
});

test('Home without shifts', async ({ company, openApp }) => {
  const page = await openApp(await createEmployee(company));
  await captureAtText(page, 'No shifts planned', 'home-empty');
});

test("an employee's shifts in the demo company", async ({ openApp }) => {
  const page = await openApp(await signIn('lena@example.com'));
  await captureAtText(page, 'Break out', 'home-on-break');
  await pressButton(page, 'End shift');
  await captureAtText(page, 'End your break first', 'home-toast');
  await pressButton(page, /On break/);
  await captureAtText(page, 'Clocked in', 'shift-detail-active');
  await pressButton(page, 'Back');

  await page.getByText('My shifts').click();
  await captureAtText(page, 'Upcoming', 'my-shifts');
  await page.getByText('Past', { exact: true }).click();
  await expect(page.getByText('Completed').first()).toBeVisible();
  await captureScreen(page, 'my-shifts-past');
  await page.getByText('Completed').first().click();
  await captureAtText(page, 'Clocked out', 'shift-detail-completed');
});

test("the manager's Home in the demo company", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await captureAtText(page, 'On shift now', 'home-manager');
  await captureAtText(page, /of \d+ on shift/, 'home-manager-shifts');
  await captureAtText(page, 'My timesheet', 'home-manager-shortcuts');
});

test("a new company's Home", async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await captureAtText(page, 'On shift now', 'home-manager-new');
  await captureAtText(page, 'Plan a shift', 'home-manager-no-shifts');
});
