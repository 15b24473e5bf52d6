import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildLeaveRequest } from '../../../dev/testing/requestFactories';
import { fillField, pressButton, pressControl } from '../../../dev/testing/userActions';

async function renderLeaveForm() {
  const server = new InMemoryServer();
  server.setResponse('get', '/request-context', {
    steps: [],
    nextFreeDate: '2027-03-10',
    currencies: [],
  });
  server.setResponse('get', '/leave-preview', { days: 1, years: [] });
  server.setRefusal('post', '/requests', {
    code: 'insufficient_balance',
    params: { field: 'endDate', count: 0.5, year: 2027 },
  });
  const app = await renderApp({ server });
  await pressButton('Request leave');
  await fillField('Note (optional)', 'School meeting');
  return app;
}

async function renderApproval(request = buildLeaveRequest()) {
  const server = new InMemoryServer();
  server.addRecords('/requests', [request]);
  const app = await renderApp({ account: buildAccount({ role: 'manager' }), server });
  await pressControl('tab', /Approvals/);
  await pressButton(/Lena Fischer/);
  return app;
}

test('the leave form opens on the next free working day', async () => {
  await renderLeaveForm();

  expect(screen.getByRole('button', { name: 'From, Wed 10 Mar' })).toBeOnTheScreen();
});

test('queued leave that is refused reopens with its input, and the correction replaces it', async () => {
  const { server, device } = await renderLeaveForm();
  await act(async () => device.setAirplaneMode(true));
  await pressButton('Send request');
  await act(async () => device.setAirplaneMode(false));
  await pressControl('tab', /Requests/);
  await pressButton('Edit');
  server.setResponse('post', '/requests', buildLeaveRequest());

  await pressControl('switch', 'Half day');
  await pressButton('Send request');

  expect(server.getBodies('post', '/requests').at(-1)).toMatchObject({
    payload: { startDate: '2027-03-10', halfDay: 'am', note: 'School meeting' },
  });
  expect(screen.queryByText('Failed')).toBeNull();
});

test('an approval offline says that it needs a connection', async () => {
  const { device } = await renderApproval();
  await act(async () => device.setAirplaneMode(true));

  await pressButton('Approve');

  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
});

test('an approval that comes second says who decided', async () => {
  const { server } = await renderApproval();
  server.setRefusal('post', '/requests/{id}/approve', {
    status: 409,
    code: 'request_already_decided',
    params: { fullName: 'Priya Nair' },
  });

  await pressButton('Approve');

  expect(screen.getByText('Priya Nair has already decided this.')).toBeOnTheScreen();
});

test('a rejection sends its reason with the step that the approver saw', async () => {
  const request = buildLeaveRequest({ stepIndex: 1, stepCount: 2 });
  const { server } = await renderApproval(request);
  await pressButton('Reject');
  await fillField('Reason', 'Too few staff');

  await pressButton('Reject request');

  expect(server.getBodies('post', `/requests/${request.id}/reject`)).toEqual([
    { stepIndex: 1, reason: 'Too few staff' },
  ]);
});
