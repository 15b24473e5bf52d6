import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildShiftDetail } from '../../../dev/testing/shiftFactories';
import { fillField, pressButton, pressControl } from '../../../dev/testing/userActions';

async function renderSchedule(shifts = []) {
  const server = new InMemoryServer();
  server.addRecords('/shifts', shifts);
  server.addRecords('/schedule/shifts', shifts);
  server.setResponse('get', '/shifts/duration', { minutes: 480 });
  server.setResponse('get', '/schedule/week', { days: [] });
  server.setResponse('get', '/shifts/{id}/series', { shiftCount: 0, lastDate: null });
  server.setResponse('get', '/shifts/{id}/review', {
    canDecide: false,
    entries: [],
    lateReport: null,
    pendingRequest: null,
  });
  const app = await renderApp({ account: buildAccount({ role: 'manager' }), server });
  await pressButton('Schedule');
  return app;
}

async function renderShiftEditor() {
  const shift = buildShiftDetail();
  const app = await renderSchedule([shift]);
  await pressButton(new RegExp(shift.employeeName));
  await pressButton('Edit shift');
  return { ...app, shift };
}

async function pickEndTime(time) {
  await pressButton(/^End, /);
  await fillField('Pick a time', time);
  await pressButton('Done');
}

async function submitOverlap(server) {
  const params = { field: 'startTime' };
  server.setRefusal('patch', '/shifts/{id}', { code: 'shift_overlap', params });
  await pickEndTime('23:00');
  await pressButton('Save');
}

test('a new shift starts on the day that the schedule shows', async () => {
  await renderSchedule();
  await pressButton('Tuesday 2 March');

  await pressButton('Plan a shift');

  expect(screen.getByRole('button', { name: 'Date, Tue 2 Mar' })).toBeOnTheScreen();
});

test('a new shift needs an employee and a point', async () => {
  await renderSchedule();
  await pressButton('Plan a shift');

  await pressButton('Save');

  expect(screen.getAllByText('Choose one.')).toHaveLength(2);
});

test('an end before the start is shown as the next day', async () => {
  await renderSchedule();
  await pressButton('Plan a shift');

  await pickEndTime('06:30');

  expect(screen.getByText('Ends the next day')).toBeOnTheScreen();
});

test("the length is the server's, which follows daylight saving", async () => {
  const { server } = await renderSchedule();
  await pressButton('Plan a shift');
  server.setResponse('get', '/shifts/duration', { minutes: 1230 });

  await pickEndTime('06:30');

  expect(screen.getByText('20h 30m')).toBeOnTheScreen();
});

test('offline, changed times show no length', async () => {
  const { device } = await renderSchedule();
  await pressButton('Plan a shift');
  act(() => device.setAirplaneMode(true));

  await pickEndTime('06:30');

  expect(screen.queryByText(/^\d+h/)).toBeNull();
});

test('an edit sends only the changed time', async () => {
  const { server, shift } = await renderShiftEditor();

  await pickEndTime('18:00');
  await pressButton('Save');

  expect(server.getBodies('patch', `/shifts/${shift.id}`)).toEqual([{ endTime: '18:00' }]);
});

test('an overlap is explained in the form', async () => {
  const { server } = await renderShiftEditor();

  await submitOverlap(server);

  expect(screen.getByText('This person already has a shift at that time.')).toBeOnTheScreen();
});

test('changing the end clears the overlap message', async () => {
  const { server } = await renderShiftEditor();
  await submitOverlap(server);

  await pickEndTime('18:00');

  expect(screen.queryByText(/already has a shift/)).toBeNull();
});

test('a batch shows every missing field at once', async () => {
  await renderSchedule();
  await pressButton('Plan a shift');
  await pressControl('radio', 'Many shifts');

  await pressButton('Preview');

  expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
  expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a day on or after the first.')).toBeOnTheScreen();
});

test('saving again after a lost response repeats the batch id', async () => {
  const { server } = await renderSchedule();
  const preview = { shiftCount: 3, employeeCount: 1, conflictCount: 0, conflicts: [] };
  server.setResponse('post', '/shift-batches/preview', preview);
  server.setNetworkFailure('post', '/shift-batches');
  await pressButton('Copy a week');
  await pressButton('Preview');
  await pressButton('Save 3 shifts');

  await pressButton('Save 3 shifts');

  const [first, second] = server.getBodies('post', '/shift-batches');
  expect(second).toEqual({ id: first.id, plan: first.plan });
});
