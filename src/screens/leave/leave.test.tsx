import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildEmployee } from '../../../dev/testing/setupFactories';
import { fillField, pressButton, pressControl } from '../../../dev/testing/userActions';

async function renderEmployee(): Promise<InMemoryServer> {
  const server = new InMemoryServer();
  const employee = buildEmployee();
  server.addRecords('/employees', [employee]);
  server.setResponse('get', '/leave-balance', {
    employeeId: employee.id,
    year: 2027,
    earned: 14,
    used: 3,
    pending: 0,
    remaining: 11,
  });
  await renderApp({ account: buildAccount({ role: 'manager' }), server });
  await pressControl('tab', 'Staff');
  await pressButton(/Lena Fischer/);
  return server;
}

test('a deduction shows the balance that it will leave', async () => {
  await renderEmployee();
  await pressButton('Adjust');
  await pressControl('radio', 'Deduct days');

  await fillField('Days', '1,5');

  expect(screen.getByLabelText('After saving, 9.5 days')).toBeOnTheScreen();
});

test('an invalid number of days leaves the previewed balance unchanged', async () => {
  await renderEmployee();
  await pressButton('Adjust');

  await fillField('Days', '1.3');

  expect(screen.getByLabelText('After saving, 11 days')).toBeOnTheScreen();
});

test('a balance that fails to load offers Retry above its adjustments', async () => {
  const server = await renderEmployee();
  await pressButton('Adjustments and other years');
  server.setRefusal('get', '/leave-balance', { status: 404, code: 'not_found' });

  await pressButton('Previous year');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('No adjustments in 2026')).toBeOnTheScreen();
});
