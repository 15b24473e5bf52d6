import { planShift, scanAfterPress } from '../clockSteps';
import { pressButton } from '../setupSteps';
import {
  captureAtText,
  captureScreen,
  controlDevice,
  createEmployee,
  createShift,
  expect,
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
});

test('Home without shifts', async ({ company, openApp }) => {
  const page = await openApp(await createEmployee(company));
  await captureAtText(page, 'No shifts planned', 'home-empty');
});

test("an employee's shifts in the demo company", async ({ openApp }) => {
  const page = await openApp(await signIn('lena@example.com'));
  await captureAtText(page, 'Break out', 'home-on-break');
  await pressButton(page, /On break/);
  await captureAtText(page, 'Clocked in', 'shift-detail-active');
  await pressButton(page, 'Back');

  await page.getByText('My shifts').click();
  await captureAtText(page, 'Upcoming', 'my-shifts');
  await page.getByText('Past', { exact: true }).click();
  await captureAtText(page, 'Completed', 'my-shifts-past');
  await page.getByText('Completed').first().click();
  await captureAtText(page, 'Clocked out', 'shift-detail-completed');
});

test("the manager's Home in the demo company", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await captureAtText(page, 'On shift now', 'home-manager');
});
