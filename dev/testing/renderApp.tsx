import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Account, Home } from '@/services/generated/api';
import { useCompanyClockStore } from '@/stores/companyClockStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from '../fakes/device';
import { InMemoryServer } from '../fakes/inMemoryServer';
import { buildAccount, buildHome, NOW } from './factories';

interface RenderOptions extends FakeDeviceOptions {
  /** Null starts the app signed out. */
  account?: Account | null;
  home?: Partial<Home>;
  server?: InMemoryServer;
  hasSeenWelcome?: boolean;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  await AsyncStorage.clear();
  useCompanyClockStore.setState({ utcOffsetMinutes: 60 });
});

afterEach(() => {
  jest.clearAllTimers();
});

function createSilentSocket() {
  return { send() {}, close() {}, addEventListener() {} } as unknown as WebSocket;
}

async function mountApp(device: FakeDevice) {
  useSessionStore.setState({ status: 'restoring' }, true);
  render(
    <App config={{ apiUrl: 'http://api.test', device: device.adapters, ...device.network }} />,
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Renders the whole app at `NOW`, on a fake device and the in-memory server. */
export async function renderApp({
  account = buildAccount(),
  home,
  server = new InMemoryServer(),
  hasSeenWelcome = true,
  ...deviceOptions
}: RenderOptions = {}) {
  if (account) {
    server.setResponse('get', '/auth/account', account);
    server.setResponse('get', '/home', buildHome(account, home));
  }
  usePreferencesStore.setState({
    ...usePreferencesStore.getInitialState(),
    seenWelcomeRoles: hasSeenWelcome ? ['manager', 'employee'] : [],
  });
  const device = createFakeDevice({
    token: account ? `token-${account.employeeId}` : undefined,
    fetch: server.fetch,
    createWebSocket: createSilentSocket,
    ...deviceOptions,
  });
  await mountApp(device);

  /** Starts the app again with only what it stored. */
  async function restartApp() {
    await act(() => jest.advanceTimersByTimeAsync(500));
    screen.unmount();
    await mountApp(device);
  }

  return { server, device: device.controls, adapters: device.adapters, restartApp };
}
