import type { AppConfig } from '@/config';
import type { Connectivity } from '@/device';

import type { FakeDeviceState, FakeDeviceStore } from './state';

export type Network = Pick<AppConfig, 'fetch' | 'createWebSocket'>;

function isOnline(state: FakeDeviceState): boolean {
  return state.isHostOnline && !state.isAirplaneMode;
}

export function createFakeConnectivity(store: FakeDeviceStore): Connectivity {
  return {
    subscribe(listener) {
      listener(isOnline(store.getState()));
      return store.subscribe((state, previousState) => {
        if (isOnline(state) !== isOnline(previousState)) listener(isOnline(state));
      });
    },
  };
}

/** Wraps `network`, so that requests fail and sockets close while the device is offline. */
export function createFakeNetwork(store: FakeDeviceStore, network: Network): Network {
  return {
    async fetch(request) {
      if (!isOnline(store.getState())) throw new TypeError('Network request failed: offline');
      return network.fetch(request);
    },
    createWebSocket(url) {
      const socket = network.createWebSocket(url);
      const unsubscribe = createFakeConnectivity(store).subscribe((isConnected) => {
        if (!isConnected) socket.close();
      });
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  };
}
