import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../system';

/** Call once: `configure` drops existing listeners. */
export function createConnectivity(apiUrl: string): Connectivity {
  // By default, iOS polls a Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'HEAD' });
  return {
    // `isConnected` is null while unknown, and a request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
