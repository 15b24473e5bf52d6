import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { confirmAction } from '@/components/confirmAction';
import { SignInNavigator } from '@/navigation/SignInNavigator';

import { InMemoryServer } from '../dev/fakes/inMemoryServer';
import { renderApp } from '../dev/testing/renderApp';
import { buildEmployee } from '../dev/testing/setupFactories';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@/navigation/SignInNavigator', () => ({ SignInNavigator: jest.fn() }));

beforeEach(() => {
  SignInNavigator.mockReset();
  SplashScreen.hide.mockClear();
});

test('a later launch refreshes Home with one request', async () => {
  const server = new InMemoryServer();
  server.setResponse('get', '/employees/{id}', buildEmployee());
  const { restartApp } = await renderApp({ server });
  jest.setSystemTime(Date.now() + 60_000);
  server.requests.length = 0;

  await restartApp();

  expect(server.requests.map((request) => request.path)).toEqual(['/home']);
});

test('a network error keeps the user signed in, with Home from the cache', async () => {
  const { server, restartApp } = await renderApp();
  server.setNetworkFailure('get', '/home');
  jest.setSystemTime(Date.now() + 60_000);

  await restartApp();

  expect(screen.getByText('No shifts planned')).toBeOnTheScreen();
});

test.each([
  [401, 'invalid_token'],
  [403, 'employee_exited'],
])('status %i with code %s removes the token and the cache', async (status, code) => {
  const { server, adapters, restartApp } = await renderApp();
  server.setRefusal('get', '/home', { status, code });
  jest.setSystemTime(Date.now() + 60_000);

  await restartApp();

  const accountKeys = (await AsyncStorage.getAllKeys()).filter((key) =>
    /^(account|queries):/.test(key),
  );
  expect([await adapters.tokenStore.getToken(), accountKeys]).toEqual([null, []]);
});

test('an open confirmation is cancelled when the session ends', async () => {
  const { server, device } = await renderApp();
  const onAnswer = jest.fn();
  act(() => void confirmAction({ title: 'Exit Lena?', confirmLabel: 'Exit' }).then(onAnswer));
  server.setRefusal('get', '/home', { status: 401, code: 'invalid_token' });

  await act(async () => device.setAirplaneMode(true));
  await act(async () => device.setAirplaneMode(false));
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(onAnswer.mock.calls).toEqual([[false]]);
});

test('a render error in the first screen hides the splash screen', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  SignInNavigator.mockImplementation(() => {
    throw new Error('render failed');
  });

  await renderApp({ account: null });

  logError.mockRestore();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
