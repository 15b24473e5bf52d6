import { act, fireEvent, screen } from '@testing-library/react-native';

import { t } from '@/i18n';

import { InMemoryServer } from '../../../../dev/fakes/inMemoryServer';
import { renderApp } from '../../../../dev/testing/renderApp';
import { buildLeaveRequest } from '../../../../dev/testing/requestFactories';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/userActions';

/** From the default 17:00 to 06:00: 13 hours, or 12 in the night when the clocks go forward. */
async function renderOvernightForm() {
  const server = new InMemoryServer();
  server.setResponse('get', '/request-context', { steps: [], nextFreeDate: null, currencies: [] });
  server.setResponse('get', '/holidays', []);
  server.setResponse('get', '/shifts/duration', { minutes: 720 });
  server.setResponse('post', '/requests', buildLeaveRequest());
  const app = await renderApp({ server });
  await pressControl('tab', /Requests/);
  fireEvent.press(screen.getAllByRole('button', { name: 'New request' })[0]);
  await pressButton(/Overtime/);
  await pressButton(/^End/);
  await fillField('Pick a time', '06:00');
  await pressButton('Done');
  return app;
}

test('online, 13 wall-clock hours are left to the server', async () => {
  const { server } = await renderOvernightForm();

  await pressButton('Send request');

  expect(server.getBodies('post', '/requests')).toMatchObject([{ payload: { endTime: '06:00' } }]);
});

test('offline, 13 wall-clock hours are refused by the form', async () => {
  const { device } = await renderOvernightForm();
  await act(async () => device.setAirplaneMode(true));

  await pressButton('Send request');

  expect(screen.getByText(t('errors.overtime_duration'))).toBeOnTheScreen();
});
