/** After each fault, the server must accept the finished inspection exactly once. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Account } from '@/services/generated/api';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { buildAccount, buildHome } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildEmployee } from '../../../dev/testing/setupFactories';
import { fillField, pressButton, pressControl } from '../../../dev/testing/userActions';

const SYNC_PATH = '/sync/inspections';
const MAX_BACKOFF_MS = 60_000;
const COMPLETE_RECORD = {
  planId: null,
  items: [{ label: 'Gate locks', result: 'fail', photoId: expect.any(String) }],
};

/** Finishes an inspection with a photo in airplane mode. */
async function queueInspection() {
  const account = buildAccount();
  const server = new InMemoryServer();
  server.setResponse('get', '/employees/{id}', buildEmployee());
  server.setResponse('post', '/auth/code', undefined);
  const app = await renderApp({ account, server });
  act(() => app.device.setAirplaneMode(true));
  app.device.presentFile(new File(['photo'], 'photo.jpg'));
  await pressControl('tab', 'Work');
  await pressControl('radio', 'Inspections');
  await pressButton('Quick Start');
  await fillField('New item', 'Gate locks');
  await pressButton('Add item');
  await pressControl('radio', 'Fail');
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Finish inspection');
  await pressButton('Back');
  return { ...app, account };
}

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function signIn(server: InMemoryServer, account: Account): Promise<void> {
  const token = `new-token-${account.employeeId}`;
  server.setResponse('post', '/auth/verify', { status: 'signed_in', token, account });
  server.setResponse('get', '/home', buildHome(account));
  await fillField('Work e-mail', 'guard@example.com');
  await pressButton('Send code');
  await fillField('Six-digit code', '123456');
}

async function signOut(): Promise<void> {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  const dialog = screen.getByLabelText('Sign out?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));
  await advanceTime(500);
}

test.each([SYNC_PATH, '/files'] as const)('a 500 from %s only delays it', async (path) => {
  const { server, device } = await queueInspection();
  server.setRefusal('post', path, { status: 500, code: 'internal_error' });
  act(() => device.setAirplaneMode(false));
  await advanceTime(10_000);
  expect(server.getBodies('post', path).length).toBeGreaterThan(1);

  server.removeHandlers('post', path);
  await advanceTime(MAX_BACKOFF_MS);

  expect(server.getRecords(SYNC_PATH)).toMatchObject([COMPLETE_RECORD]);
});

test('after the token expires, it is sent at the next sign-in', async () => {
  const { server, device, account } = await queueInspection();
  server.setRefusal('post', '/files', { status: 401, code: 'invalid_token' });
  act(() => device.setAirplaneMode(false));
  await screen.findByLabelText('Work e-mail');
  server.removeHandlers('post', '/files');

  await signIn(server, account);

  expect(server.getRecords(SYNC_PATH)).toMatchObject([COMPLETE_RECORD]);
});

test('after a sign-out, it waits for its author and not for the next account', async () => {
  const { server, device, account } = await queueInspection();
  await signOut();
  act(() => device.setAirplaneMode(false));
  await signIn(server, buildAccount({ fullName: 'Jonas Silva' }));
  await signOut();
  expect(server.getRecords(SYNC_PATH)).toEqual([]);

  await signIn(server, account);

  expect(server.getRecords(SYNC_PATH)).toMatchObject([COMPLETE_RECORD]);
});
