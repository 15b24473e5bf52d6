import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { OutboxStorage } from '@/services/outbox/OutboxStorage';
import { OUTBOX_FORMAT_VERSION } from '@/services/outbox/types';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount, NOW } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

const account = buildAccount();

/** Without a response set on `server`, the profile query fails with 404. */
async function renderProfile(server = new InMemoryServer()) {
  const app = await renderApp({ account, server });
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

async function answerSignOut(answer: 'Sign out' | 'Cancel') {
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  const dialog = await screen.findByLabelText('Sign out?');
  fireEvent.press(within(dialog).getByRole('button', { name: answer }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('it shows the personal data', async () => {
  const server = new InMemoryServer();
  server.setResponse('get', '/employees/{id}', {
    id: account.employeeId,
    fullName: account.fullName,
    email: 'maya@example.com',
    role: 'employee',
    status: 'active',
    departmentId: 'operations-id',
    departmentName: 'Operations',
    titleId: null,
    titleName: null,
    hireDate: '2024-05-06',
    exitDate: null,
    annualLeaveDays: 14,
    workingDays: [1, 3, 7],
    worksOnHolidays: false,
  });
  await renderProfile(server);
  for (const text of ['maya@example.com', 'Operations', 'Not set', '6 May 2024', 'Mon, Wed, Sun']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the chosen theme reaches the system, even when the profile failed to load', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderProfile();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the welcome pages open again', async () => {
  await renderProfile();
  fireEvent.press(screen.getByRole('button', { name: /Welcome tour/ }));
  expect(await screen.findByRole('heading', { name: 'Clock in within seconds' })).toBeOnTheScreen();
});

test('signing out works offline', async () => {
  const { device, adapters } = await renderProfile();
  act(() => device.setAirplaneMode(true));
  await answerSignOut('Sign out');
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(await adapters.tokenStore.getToken()).toBeNull();
});

test('cancelling the confirmation keeps the session', async () => {
  await renderProfile();
  await answerSignOut('Cancel');
  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

test('the confirmation counts unsent records', async () => {
  await new OutboxStorage(account.employeeId).changeEntry('entry-id', () => ({
    version: OUTBOX_FORMAT_VERSION,
    id: 'entry-id',
    sequence: 1,
    kind: 'createPunch',
    label: { title: 'Clock-in' },
    payload: {},
    state: 'failed',
    refusal: { code: 'not_found', params: {} },
    createdAt: NOW,
  }));
  await renderProfile();
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText(/^1 record hasn't been sent/)).toBeOnTheScreen();
});
