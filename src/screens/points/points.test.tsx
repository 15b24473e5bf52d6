import { act, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildPoint } from '../../../dev/testing/setupFactories';
import { fillField, pressButton, pressControl } from '../../../dev/testing/userActions';

async function renderPoints(points = []) {
  const server = new InMemoryServer();
  server.addRecords('/points', points);
  const app = await renderApp({ account: buildAccount({ role: 'manager' }), server });
  await pressButton(/Verification points/);
  return app;
}

async function renderNewPoint(toggledMethod) {
  const app = await renderPoints();
  await pressButton('Add point');
  await fillField('Point name', 'Lobby');
  await pressControl('switch', toggledMethod);
  return app;
}

test('a point needs at least one method', async () => {
  await renderNewPoint('QR code');

  await pressButton('Save');

  expect(screen.getByText('Turn on at least one method.')).toBeOnTheScreen();
});

test('a submit without a method scrolls to the error', async () => {
  await renderNewPoint('QR code');
  const measureLayout = jest.mocked(View.prototype.measureLayout).mockClear();

  await pressButton('Save');

  await waitFor(() => expect(measureLayout).toHaveBeenCalled());
});

test('a pasted pair of coordinates is saved as the position', async () => {
  const { server } = await renderNewPoint('GPS');

  await fillField('Latitude', '-33.8568, 151.2153');
  await pressButton('Save');

  expect(server.getBodies('post', '/points')).toMatchObject([
    { methods: ['qr', 'gps'], lat: -33.8568, lng: 151.2153, radiusM: 100 },
  ]);
});

test("the phone's position fills the coordinates", async () => {
  const { device } = await renderNewPoint('GPS');
  act(() => device.setPosition({ lat: 48.13743219, lng: 11.57549 }));

  await pressButton('Use my location');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.137432');
});

test('denied location access links to settings', async () => {
  const { device } = await renderNewPoint('GPS');
  act(() => device.setAvailability('location', 'denied'));

  await pressButton('Use my location');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a scanned tag fills the tag id', async () => {
  const { device } = await renderNewPoint('NFC tag');
  device.presentTag('04A23B91');

  await pressButton('Scan tag');

  expect(screen.getByLabelText('Tag ID')).toHaveDisplayValue('04A23B91');
});

test('turning a method off drops the errors of its fields', async () => {
  await renderNewPoint('NFC tag');
  await pressButton('Save');

  await pressControl('switch', 'NFC tag');

  expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
});

test('a confirmed regeneration sends only a new QR value', async () => {
  const point = buildPoint();
  const { server } = await renderPoints([point]);
  await pressButton(/North Gate/);

  await pressButton('Make a new code');
  await pressButton('Replace code');

  expect(server.getBodies('patch', `/points/${point.id}`)).toEqual([
    { qrCode: expect.stringMatching(/^[0-9a-f-]{36}$/) },
  ]);
});

test('deleting a point returns to the list without it', async () => {
  await renderPoints([buildPoint()]);
  await pressButton(/North Gate/);

  await pressButton('Delete point');
  await pressButton('Delete');

  expect(await screen.findByText('No points yet')).toBeOnTheScreen();
});
