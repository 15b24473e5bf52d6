import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildEmployee } from '../../../dev/testing/setupFactories';
import { pressButton, pressControl } from '../../../dev/testing/userActions';
import {
  buildInspection,
  buildInspectionPlan,
  buildTask,
} from '../../../dev/testing/workFactories';

/** Starts the app with one open task and one plan. */
async function renderWork(account = buildAccount()) {
  const task = buildTask({ assigneeId: account.employeeId });
  const server = new InMemoryServer();
  server.setResponse('get', '/employees/{id}', buildEmployee());
  const plans = { items: [buildInspectionPlan()], nextCursor: null, version: 1 };
  server.setResponse('get', '/inspection-plans', plans);
  server.setResponse('post', '/sync/inspections', buildInspection());
  const tasks = { openTasks: { items: [task], nextCursor: null }, inspectionPlansVersion: 1 };
  return { ...(await renderApp({ account, server, home: { tasks } })), task };
}

async function openInspections() {
  await pressControl('tab', 'Work');
  await pressControl('radio', 'Inspections');
}

async function startPlan() {
  await openInspections();
  await pressButton(/Fire safety/);
  await pressButton('Start inspection');
}

test('a launch with unchanged plans requests only Home', async () => {
  const { server, restartApp } = await renderWork();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  server.requests.length = 0;

  await restartApp();

  expect(server.requests.map(({ path }) => path)).toEqual(['/home']);
});

test('a plan that was never opened starts offline after a restart', async () => {
  const { device, restartApp } = await renderWork();
  act(() => device.setAirplaneMode(true));
  await restartApp();

  await startPlan();

  expect(screen.getByText('0 of 1 answered')).toBeOnTheScreen();
});

test('a task marked done offline leaves Home at once', async () => {
  const { device } = await renderWork();
  act(() => device.setAirplaneMode(true));
  await pressButton(/Check fire doors/);

  await pressButton('Mark done');
  await pressButton('Back');

  expect(screen.getByText('No open tasks')).toBeOnTheScreen();
});

test('own tasks are listed offline without an earlier visit', async () => {
  const { device } = await renderWork();
  act(() => device.setAirplaneMode(true));

  await pressControl('tab', 'Work');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('an inspection with an unanswered item is not sent', async () => {
  const { server } = await renderWork();
  await startPlan();

  await pressButton('Finish inspection');

  expect(screen.getByText('Item 1 still needs an answer.')).toBeOnTheScreen();
  expect(server.getBodies('post', '/sync/inspections')).toEqual([]);
});

test('finishing too early scrolls to the unanswered item', async () => {
  await renderWork();
  await startPlan();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_content, onSuccess) => onSuccess(0, 900, 358, 76));

  await pressButton('Finish inspection');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 884 });
});

test("an inspection finished offline counts as the plan's last one", async () => {
  const { device } = await renderWork();
  act(() => device.setAirplaneMode(true));
  await startPlan();
  await pressControl('radio', 'Pass');

  await pressButton('Finish inspection');
  await pressButton('Back');

  expect(screen.getByText('Today 09:00')).toBeOnTheScreen();
});

test('a failed write of an answer is shown', async () => {
  await renderWork();
  await startPlan();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await pressControl('radio', 'Pass');

  expect(screen.getByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
});

test('an inspection with a refused photo can be sent without it', async () => {
  const { server, device } = await renderWork();
  server.setRefusal('post', '/files', { code: 'not_a_photo' });
  device.presentFile(new File(['damaged'], 'photo.jpg'));
  await startPlan();
  await pressControl('radio', 'Fail');
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Finish inspection');

  await pressButton('Send without photos');
  await pressButton('Continue');

  expect(server.getBodies('post', '/sync/inspections')).toMatchObject([
    { items: [{ label: 'Exit signs are lit', result: 'fail' }] },
  ]);
});

test('a deletion that finishes after its screen was left closes no other screen', async () => {
  const { server } = await renderWork(buildAccount({ role: 'manager' }));
  server.setResponse('get', '/inspection-plans/{id}', buildInspectionPlan());
  server.setResponse('delete', '/inspection-plans/{id}', undefined);
  const releaseWrites = server.holdWrites();
  await openInspections();
  await pressButton(/Fire safety/);
  await pressButton('Delete plan');
  await pressButton('Delete');
  await pressButton('Back');
  await pressButton(/Fire safety/);

  releaseWrites();
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByRole('button', { name: 'Start inspection' })).toBeOnTheScreen();
});

test('a result names its inspector', async () => {
  const { server } = await renderWork(buildAccount({ role: 'manager' }));
  server.addRecords('/inspections', [buildInspection({ employeeName: 'Jonas Silva' })]);
  await openInspections();
  await pressControl('radio', 'Results');

  await pressButton(/Loading dock/);

  expect(screen.getByText('Jonas Silva')).toBeOnTheScreen();
});

test('a task that failed to load cannot be edited', async () => {
  const { server } = await renderWork(buildAccount({ role: 'manager' }));
  server.addRecords('/tasks', [buildTask({ title: 'Replace barrier lamp' })]);
  server.setRefusal('get', '/tasks/{id}', { status: 404, code: 'not_found' });
  await pressControl('tab', 'Work');

  await pressButton(/Replace barrier lamp/);

  expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit task' })).toBeNull();
});
