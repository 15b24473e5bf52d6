import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '../../dev/fakes/device';
import { InMemoryServer } from '../../dev/fakes/inMemoryServer';
import { buildAccount } from '../../dev/testing/factories';
import { signOut, startSession } from './session';

async function signOutWithFailingTokenStore() {
  const server = new InMemoryServer();
  const device = createFakeDevice().adapters;
  const config = { apiUrl: 'http://api.test', device, fetch: server.fetch };
  const account = buildAccount();
  await startSession(config, { token: 'token', account });
  await AsyncStorage.setItem(`queries:${account.employeeId}`, '{}');
  device.tokenStore.clearToken = () => Promise.reject(new Error('The keychain is unavailable'));

  await expect(signOut(config, 'token')).rejects.toThrow('The keychain is unavailable');
  return server;
}

// Each request starts a timeout that would outlive the test.
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

test('a token that cannot be deleted is still revoked', async () => {
  const server = await signOutWithFailingTokenStore();

  expect(server.requests.map(({ path }) => path)).toEqual(['/auth/sign-out']);
});

test('a token that cannot be deleted leaves no account or cache behind', async () => {
  await signOutWithFailingTokenStore();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
