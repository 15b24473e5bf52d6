import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildLeaveRequest } from '../../../dev/testing/requestFactories';
import { pressControl } from '../../../dev/testing/userActions';

test('a list without requests has no filters', async () => {
  await renderApp();

  await pressControl('tab', /Requests/);

  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Any status' })).toBeNull();
});

test('the filters stay when one of them matches nothing', async () => {
  const server = new InMemoryServer();
  server.addRecords('/requests', [buildLeaveRequest()]);
  await renderApp({ server });
  await pressControl('tab', /Requests/);
  server.setResponse('get', '/requests', { items: [], nextCursor: null });

  await pressControl('radio', 'Overtime');

  expect(screen.getByText('No matching requests')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Any status' })).toBeOnTheScreen();
});
