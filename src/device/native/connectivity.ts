import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../system';

/** Call once: `configure` drops existing listeners. */
export function createConnectivity(apiUrl: string): Connectivity {
  // By default, iOS polls a Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'HEAD' });
  // iOS sends no network events to an app in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
