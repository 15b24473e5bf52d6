import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount, NOW } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  BEACON_UUID,
  buildPointCheck,
  buildShiftDetail,
  POINT_POSITION,
  QR_CODE,
  TAG_ID,
} from '../../../dev/testing/shiftFactories';

const ALL_METHODS = ['gps', 'qr', 'nfc', 'bluetooth'];

async function renderHome({ methods = ['qr'], ...shiftFields } = {}) {
  const account = buildAccount();
  const shift = buildShiftDetail({
    employeeId: account.employeeId,
    point: buildPointCheck({ methods }),
    ...shiftFields,
  });
  const server = new InMemoryServer();
  server.setResponse('post', '/punches', { ...shift, status: 'active', clockInAt: NOW });
  return renderApp({ account, server, home: { shifts: [shift] } });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a point with one method clocks in with one tap', async () => {
  const { device, server } = await renderHome();
  device.presentQrValue(QR_CODE);

  await pressButton('Start shift');

  expect(await screen.findByText('Clocked in at 09:00')).toBeOnTheScreen();
  expect(server.getBodies('post', '/punches')).toMatchObject([
    { kind: 'in', isQueued: false, proof: { method: 'qr', qrCode: QR_CODE } },
  ]);
});

test.each([
  [/Use my location/, 'Verified by GPS'],
  [/Tap NFC tag/, 'Verified by NFC tag'],
  [/Bluetooth beacon/, 'Verified by Bluetooth'],
])('%s clocks in with the second tap', async (method, expectedText) => {
  const { device } = await renderHome({ methods: ALL_METHODS });
  device.setPosition(POINT_POSITION);
  device.presentTag(TAG_ID);
  device.presentBeacon(BEACON_UUID);

  await pressButton('Start shift');
  await pressButton(method);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a fix outside the radius names the distance and sends nothing', async () => {
  const { device, server } = await renderHome({ methods: ['gps'] });
  device.setPosition({ ...POINT_POSITION, lat: POINT_POSITION.lat + 0.001 });

  await pressButton('Start shift');

  expect(await screen.findByText("You're 112 m from North Gate")).toBeOnTheScreen();
  expect(server.getBodies('post', '/punches')).toEqual([]);
});

test('a beacon that is not seen within 10 seconds fails', async () => {
  await renderHome({ methods: ['bluetooth'] });
  await pressButton('Start shift');
  await screen.findByText('Looking for the beacon…');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('The beacon of North Gate was not found.')).toBeOnTheScreen();
});

test('a denied method links to the settings while the others stay available', async () => {
  const { device } = await renderHome({ methods: ['qr', 'bluetooth'] });
  device.setAvailability('beaconScanner', 'denied');

  await pressButton('Start shift');

  expect(await screen.findByLabelText('Settings for Bluetooth')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Scan QR code/ })).toBeEnabled();
});

test("the server's refusal is shown in the sheet", async () => {
  const { device, server } = await renderHome();
  server.setRefusal('post', '/punches', { code: 'clock_in_closed' });
  device.presentQrValue(QR_CODE);

  await pressButton('Start shift');

  expect(await screen.findByText('This shift is over, so clock-in has closed.')).toBeOnTheScreen();
});

test('a refusal that arrives after the sheet is closed is shown in a toast', async () => {
  const { device, server } = await renderHome();
  server.setRefusal('post', '/punches', { code: 'clock_in_closed' });
  const releaseWrites = server.holdWrites();
  device.presentQrValue(QR_CODE);
  await pressButton('Start shift');
  await waitFor(() => expect(server.getBodies('post', '/punches')).toHaveLength(1));
  await pressButton('Close');
  await act(() => jest.advanceTimersByTimeAsync(500));

  releaseWrites();

  expect(await screen.findByText(/was not accepted. This shift is over/)).toBeOnTheScreen();
});

test('a method that is switched on without leaving the app becomes available', async () => {
  const { device } = await renderHome({ methods: ['qr', 'nfc'] });
  device.setAvailability('nfcReader', 'disabled');
  await pressButton('Start shift');
  await screen.findByLabelText('Settings for NFC tag');

  device.setAvailability('nfcReader', 'available');
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByRole('button', { name: /Tap NFC tag/ })).toBeEnabled();
});

test('ending early asks for confirmation', async () => {
  await renderHome({ status: 'active', clockInAt: '2027-03-01T08:30:00+01:00' });

  await pressButton('End shift');

  expect(await screen.findByText('End your shift early?')).toBeOnTheScreen();
});

test('an offline clock-in still shows the active shift after a restart', async () => {
  const { device, restartApp } = await renderHome();
  await act(async () => device.setAirplaneMode(true));
  device.presentQrValue(QR_CODE);
  await pressButton('Start shift');
  await screen.findByText('Saved on this phone. Will send when online.');

  await restartApp();

  expect(screen.getByText('On shift')).toBeOnTheScreen();
});

test('Home shows the offline state and a waiting punch in one banner', async () => {
  const { device } = await renderHome();
  await act(async () => device.setAirplaneMode(true));
  device.presentQrValue(QR_CODE);

  await pressButton('Start shift');

  const banner = await screen.findByRole('button', { name: /1 record is waiting to be sent/ });
  expect(banner).toContainElement(screen.getByText("You're offline. Updates are paused."));
});

test('a denied permission is named in the sheet', async () => {
  const { device } = await renderHome();
  device.setAvailability('qrScanner', 'denied');

  await pressButton('Start shift');

  expect(await screen.findByText(/needs access to the camera/)).toBeOnTheScreen();
});
