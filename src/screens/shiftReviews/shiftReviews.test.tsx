import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount, buildManagerOverview } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { atTime, buildShiftDetail } from '../../../dev/testing/shiftFactories';
import { fillField, pressButton } from '../../../dev/testing/userActions';

const REQUESTS_PATH = '/shifts/{id}/correction-requests';

async function openFlaggedShift(role) {
  const account = buildAccount({ role });
  const isManager = role === 'manager';
  const shift = buildShiftDetail({
    ...(!isManager && { employeeId: account.employeeId }),
    status: 'active',
    clockInAt: atTime('08:50'),
    recordedOffline: true,
    needsReview: true,
  });
  const server = new InMemoryServer();
  server.setResponse('get', '/shifts/{id}', shift);
  server.setResponse('get', '/shifts/{id}/review', {
    canDecide: isManager,
    pendingRequest: null,
    entries: [],
    lateReport: null,
  });
  const counts = { total: 1, onShift: 1, notIn: 0, later: 0 };
  const home = isManager
    ? {
        manager: buildManagerOverview({ attendance: { counts, notInShifts: [], shifts: [shift] } }),
      }
    : { shifts: [shift] };
  const app = await renderApp({ account, server, home });
  await pressButton(/North Gate/);
  return app;
}

test('approving offline says that it needs a connection', async () => {
  const { device } = await openFlaggedShift('manager');
  await act(async () => device.setAirplaneMode(true));

  await pressButton('Approve');

  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
});

test("offline, a manager's correction form says that it needs a connection", async () => {
  const { device } = await openFlaggedShift('manager');
  await pressButton('Correct times');

  await act(async () => device.setAirplaneMode(true));

  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
});

test('an employee cannot decide their flagged shift', async () => {
  await openFlaggedShift('employee');

  expect(screen.getByText('Waiting for review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a queued request that is refused later reopens with its input', async () => {
  const { device, server } = await openFlaggedShift('employee');
  server.setRefusal('post', REQUESTS_PATH, { code: 'correction_overlap' });
  await act(async () => device.setAirplaneMode(true));
  await pressButton('Request a correction');
  await fillField('Reason', 'The tag was broken');
  await pressButton('Send request');
  await act(async () => device.setAirplaneMode(false));

  await pressButton('Edit');

  expect(screen.getByDisplayValue('The tag was broken')).toBeOnTheScreen();
});
