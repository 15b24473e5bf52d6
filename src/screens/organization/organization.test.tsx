import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildUnit } from '../../../dev/testing/setupFactories';
import { fillField, pressButton } from '../../../dev/testing/userActions';

async function renderDepartmentSheet() {
  const server = new InMemoryServer();
  server.addRecords('/departments', [buildUnit()]);
  const app = await renderApp({ account: buildAccount({ role: 'manager' }), server });
  await pressButton(/Departments and titles/);
  await pressButton(/Operations/);
  return app;
}

test('the list shows a renamed department', async () => {
  await renderDepartmentSheet();

  await fillField('Department name', 'Facilities');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Facilities/ })).toBeOnTheScreen();
});

test('closing the sheet with an edit asks first', async () => {
  await renderDepartmentSheet();
  await fillField('Department name', 'Facilities');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a confirmed deletion removes the department', async () => {
  await renderDepartmentSheet();

  await pressButton('Delete');
  await pressButton('Delete department');

  expect(await screen.findByText('No departments yet')).toBeOnTheScreen();
});

test("a blocked deletion shows the server's reason", async () => {
  const { server } = await renderDepartmentSheet();
  const params = { name: 'Operations', count: 3 };
  server.setRefusal('delete', '/departments/{id}', { code: 'used_by_staff', params });

  await pressButton('Delete');
  await pressButton('Delete department');

  expect(await screen.findByText(/Operations is in use by 3 people/)).toBeOnTheScreen();
});
