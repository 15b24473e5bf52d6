import { act } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildLeaveRequest } from '../../../dev/testing/requestFactories';
import { pressButton, pressControl } from '../../../dev/testing/userActions';

test('a denied camera offers a link to the settings', async () => {
  const server = new InMemoryServer();
  server.addRecords('/requests', [buildLeaveRequest()]);
  server.setResponse('get', '/request-context', {
    steps: [],
    nextFreeDate: '2027-03-10',
    currencies: [],
  });
  const { device, adapters } = await renderApp({ server });
  const openSettings = jest.spyOn(adapters.qrScanner, 'openSettings');
  await pressControl('tab', /Requests/);
  await pressButton('New request');
  await pressButton(/^Medical visit/);
  await act(async () => device.setAvailability('qrScanner', 'denied'));
  await pressButton('Add photo');
  await pressButton('Take a photo');

  await pressButton('Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
