import { act, fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildEmployee, buildUnit } from '../../../dev/testing/setupFactories';
import { fillField, pressButton, pressControl } from '../../../dev/testing/userActions';

async function renderStaff(employees = [], departments = []) {
  const server = new InMemoryServer();
  server.addRecords('/employees', employees);
  server.addRecords('/departments', departments);
  const app = await renderApp({ account: buildAccount({ role: 'manager' }), server });
  await pressControl('tab', 'Staff');
  return app;
}

async function fillNewEmployee() {
  await pressButton('Add employee');
  await fillField('Full name', 'Omar Haddad');
  await fillField('E-mail', 'omar@example.com');
  await fillField('Annual leave days', '20');
}

test('a search is sent once typing pauses', async () => {
  const { server } = await renderStaff();

  fireEvent.changeText(screen.getByLabelText('Search staff'), 'Le');
  await fillField('Search staff', 'Lena ');

  const requests = server.requests.filter(({ path }) => path === '/employees');
  expect(requests.map(({ query }) => query.get('search'))).toEqual(['', 'Lena']);
});

test('an edit sends only the changed field', async () => {
  const employee = buildEmployee();
  const { server } = await renderStaff([employee]);
  await pressButton(/Lena Fischer/);
  await pressButton('Edit employee');

  await pressControl('checkbox', 'Fri');
  await pressButton('Save');

  expect(server.getBodies('patch', `/employees/${employee.id}`)).toEqual([
    { workingDays: [1, 2, 3, 4] },
  ]);
});

test('a refused e-mail address is explained and kept', async () => {
  const { server } = await renderStaff();
  server.setRefusal('post', '/employees', { code: 'duplicate_email', params: { field: 'email' } });
  await fillNewEmployee();

  await pressButton('Save');

  expect(screen.getByText(/already has this e-mail address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('omar@example.com');
});

test('a second attempt reuses the id of the first', async () => {
  const { server } = await renderStaff();
  server.setRefusal('post', '/employees', { code: 'duplicate_email' });
  await fillNewEmployee();
  await pressButton('Save');

  await pressButton('Save');

  const [first, second] = server.getBodies('post', '/employees');
  expect(second.id).toBe(first.id);
});

test('a department created from the form is saved with what was typed before', async () => {
  const { server } = await renderStaff();
  await fillNewEmployee();
  await pressButton('Department (optional)');
  await pressButton('Add department');
  await fillField('Department name', 'Reception');
  fireEvent(screen.getByLabelText('Department name'), 'submitEditing');
  await screen.findByText('Department saved');

  await pressButton('Save');

  const [department] = server.getBodies('post', '/departments');
  expect(server.getBodies('post', '/employees')).toMatchObject([
    { fullName: 'Omar Haddad', departmentId: department.id },
  ]);
});

test('the list starts with current staff and narrows to a department', async () => {
  const department = buildUnit({ name: 'Facilities' });
  const { server } = await renderStaff([], [department]);

  await pressButton(/^Filter by department/);
  await pressButton(/^Facilities/);

  const { query } = server.requests.findLast(({ path }) => path === '/employees');
  expect([query.get('status'), query.get('departmentId')]).toEqual(['active', department.id]);
});

test('a rehire into a deleted department is explained', async () => {
  const { server } = await renderStaff([buildEmployee({ status: 'exited' })]);
  server.setRefusal('post', '/rehires', {
    code: 'not_found',
    params: { collection: 'departments' },
  });
  await pressButton(/Lena Fischer/);
  await pressButton('Rehire');

  await pressButton('Save rehire');

  expect(screen.getByText(/no longer exists/)).toBeOnTheScreen();
});

test('declining the confirmation records no exit', async () => {
  const { server } = await renderStaff([buildEmployee()]);
  await pressButton(/Lena Fischer/);
  await pressButton('Record exit');
  await fillField('Reason', 'Moving abroad');
  await pressButton('Save exit');

  await pressButton('Cancel');

  expect(server.getBodies('post', '/exits')).toEqual([]);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Moving abroad');
});

test('a transfer saved offline waits on the page of the person', async () => {
  const { device } = await renderStaff([buildEmployee()]);
  await pressButton(/Lena Fischer/);
  await pressButton('Transfer');
  act(() => device.setAirplaneMode(true));

  await pressButton('Save transfer');

  expect(screen.getByText('Local')).toBeOnTheScreen();
});
