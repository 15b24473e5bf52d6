import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { t } from '@/i18n';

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

/** Ends in the form that reopens a visit with a photo, which the server refused after a delay. */
async function renderRefusedVisit() {
  const server = new InMemoryServer();
  server.setResponse('get', '/request-context', { steps: [], nextFreeDate: null, currencies: [] });
  server.setRefusal('post', '/requests', { code: 'forbidden' });
  const { device } = await renderApp({ server });
  await pressControl('tab', /Requests/);
  fireEvent.press(screen.getAllByRole('button', { name: 'New request' })[0]);
  await pressButton(/Medical visit/);
  await fillField('Clinic', 'Praxis am Park');
  device.presentFile(new File(['note'], 'note.jpg'));
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await act(async () => device.setAirplaneMode(true));
  await pressButton('Send request');
  await act(async () => device.setAirplaneMode(false));
  await pressButton('Edit');
  server.setResponse('post', '/requests', buildLeaveRequest());
  server.requests.length = 0;
  return server;
}

function listPostedPaths(server) {
  return server.requests.filter(({ method }) => method === 'post').map(({ path }) => path);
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

test('a refusal that the preview also reports is shown once', async () => {
  const { server } = await renderLeaveForm();
  const refusal = { code: 'no_working_days', params: { field: 'startDate' } };
  server.setRefusal('get', '/leave-preview', refusal);
  server.setRefusal('post', '/requests', refusal);
  await pressControl('switch', 'Half day');

  await pressButton('Send request');

  expect(screen.getAllByText('Choose at least one working day.')).toHaveLength(1);
});

test('offline, the leave form says before sending that it will be queued', async () => {
  const { device } = await renderLeaveForm();

  await act(async () => device.setAirplaneMode(true));

  expect(screen.getByText("You're offline. Will send when online.")).toBeOnTheScreen();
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

test('a refusal that arrives after the form is closed is shown in a toast', async () => {
  const { server } = await renderLeaveForm();
  server.setRefusal('post', '/requests', { code: 'forbidden' });
  await fillField('Note (optional)', '');
  const releaseWrites = server.holdWrites();
  await pressButton('Send request');
  await pressButton('Back');

  releaseWrites();

  expect(await screen.findByText(t('errors.forbidden'))).toBeOnTheScreen();
});

test('a refused visit keeps its photo when an edit that removed it is discarded', async () => {
  const server = await renderRefusedVisit();
  await pressButton('Remove photo');
  await pressButton('Back');
  fireEvent.press(within(screen.getByLabelText(t('forms.discardTitle'))).getByText('Discard'));

  await pressButton(t('common.retry'));

  expect(listPostedPaths(server)).toEqual(['/files', '/requests']);
});

test('a corrected visit is sent with its photo', async () => {
  const server = await renderRefusedVisit();

  await pressButton('Send request');

  expect(listPostedPaths(server)).toEqual(['/files', '/requests']);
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
