import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { OutboxStorage } from '@/services/outbox/OutboxStorage';
import { OUTBOX_FORMAT_VERSION } from '@/services/outbox/types';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount, NOW } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

const account = buildAccount();
const IBAN = 'DE89370400440532013000';

/** Without a response set on `server`, the profile query fails with 404. */
async function renderProfile(server = new InMemoryServer()) {
  const app = await renderApp({ account, server });
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  return app;
}

async function renderIbanForm() {
  const server = new InMemoryServer();
  server.setResponse('get', '/employees/{id}/iban', { iban: IBAN });
  const app = await renderProfile(server);
  await pressButton(/^IBAN/);
  return app;
}

async function answerSignOut(answer: 'Sign out' | 'Cancel') {
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  const dialog = await screen.findByLabelText('Sign out?');
  fireEvent.press(within(dialog).getByRole('button', { name: answer }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function buildProfileServer() {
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
  return server;
}

test('it shows the personal data', async () => {
  await renderProfile(buildProfileServer());
  for (const text of ['maya@example.com', 'Operations', 'Not set', '6 May 2024', 'Mon, Wed, Sun']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the personal data is stored on the phone before Profile is opened', async () => {
  await renderApp({ account, server: buildProfileServer() });

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await AsyncStorage.getItem(`queries:${account.employeeId}`)).toContain('2024-05-06');
});

test('the chosen theme reaches the system, even when the profile failed to load', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderProfile();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(screen.getAllByText("This didn't load")[0]).toBeOnTheScreen();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('an IBAN needs a connection, and none is stored on the phone', async () => {
  const { device } = await renderIbanForm();
  act(() => device.setAirplaneMode(true));
  await fillField('IBAN', 'GB82WEST12345698765432');

  await pressButton('Save');

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(screen.getByRole('alert')).toHaveTextContent(/Needs a connection/);
  expect(JSON.stringify(stored)).not.toMatch(/DE89|GB82/);
});

test('emptying the IBAN field removes it', async () => {
  const { server } = await renderIbanForm();
  await fillField('IBAN', '');

  await pressButton('Save');

  expect(server.getBodies('put', `/employees/${account.employeeId}/iban`)).toEqual([
    { iban: null },
  ]);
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
