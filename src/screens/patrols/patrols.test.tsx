import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { emptyPatrolsHome } from '../../../dev/testing/factories';
import { buildPatrolRoute, getTagId } from '../../../dev/testing/patrolFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildEmployee } from '../../../dev/testing/setupFactories';
import { pressButton, pressControl } from '../../../dev/testing/userActions';

/** Starts the app with one route, which is due until 09:30. */
function renderWithRoute(options = {}) {
  const route = buildPatrolRoute();
  const server = new InMemoryServer();
  server.setResponse('get', '/employees/{id}', buildEmployee());
  server.addRecords('/patrol-routes', [route]);
  const duePatrol = {
    id: 'due',
    routeId: route.id,
    routeName: route.name,
    startsAt: '2027-03-01T08:30:00+01:00',
    endsAt: '2027-03-01T09:30:00+01:00',
    status: 'pending',
  };
  const patrols = { ...emptyPatrolsHome, routesVersion: 1, scheduledPatrols: [duePatrol] };
  return renderApp({ server, home: { patrols }, ...options });
}

async function startDuePatrol() {
  await pressButton(/Night perimeter/);
  await pressButton('Start patrol');
}

async function scanTag(device, tagId) {
  device.presentTag(tagId);
  await pressButton('Scan tag');
}

test('a launch with unchanged routes requests only Home', async () => {
  const { server, restartApp } = await renderWithRoute();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  server.requests.length = 0;

  await restartApp();

  expect(server.requests.map(({ path }) => path)).toEqual(['/home']);
});

test('a route that was never opened is walked offline and without location', async () => {
  const { device, restartApp } = await renderWithRoute();
  act(() => device.setAirplaneMode(true));
  device.setAvailability('location', 'denied');
  await restartApp();
  await startDuePatrol();

  await scanTag(device, getTagId(1));

  expect(screen.getByText('1 of 3 checkpoints')).toBeOnTheScreen();
  expect(device.playedFeedback).toEqual(['success']);
});

test('an unknown tag gets a message and an error haptic', async () => {
  const { device } = await renderWithRoute();
  await startDuePatrol();

  await scanTag(device, '04FFFFFF');

  expect(screen.getByText("This tag isn't on this route")).toBeOnTheScreen();
  expect(device.playedFeedback).toEqual(['error']);
});

test('with NFC switched off, a link to Settings replaces continuous scan', async () => {
  const { device } = await renderWithRoute();
  device.setAvailability('nfcReader', 'disabled');

  await startDuePatrol();

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan tag' })).toBeDisabled();
  expect(screen.queryByRole('switch', { name: 'Continuous scan' })).toBeNull();
});

test("a checkpoint that can't be scanned is sent with its reason", async () => {
  const { server } = await renderWithRoute();
  await startDuePatrol();

  await pressButton("Can't scan Main gate");
  await pressControl('radio', 'Area locked or blocked');
  await pressButton('Mark as unverified');

  expect(server.getBodies('post', '/sync/patrols').at(-1)).toMatchObject({
    skips: [{ checkpointIndex: 0, reason: 'Area locked or blocked' }],
  });
});

test('finishing with checkpoints left asks first and ends as incomplete', async () => {
  await renderWithRoute();
  await startDuePatrol();

  await pressButton('Finish patrol');
  await pressButton('Finish anyway');

  expect(screen.getByText('Patrol incomplete')).toBeOnTheScreen();
});

test('the run in progress cannot be discarded from Pending records', async () => {
  const { device } = await renderWithRoute();
  act(() => device.setAirplaneMode(true));
  await startDuePatrol();
  await pressButton('Back');

  await pressButton(/1 record is waiting/);

  expect(screen.getByText('Local')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('a refused run says so and can still be walked', async () => {
  const { server, device } = await renderWithRoute();
  server.setRefusal('post', '/sync/patrols', { code: 'patrol_time_in_future' });
  await startDuePatrol();

  await scanTag(device, getTagId(0));
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.getByText('Not accepted')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 checkpoints')).toBeOnTheScreen();
});
