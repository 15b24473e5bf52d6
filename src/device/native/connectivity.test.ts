import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from './connectivity';

test("reachability is checked against the app's own server", () => {
  createConnectivity('https://api.test');
  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.test/health',
    reachabilityMethod: 'HEAD',
  });
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('the state %j gives isOnline=%s', (state, expected) => {
  const listener = jest.fn();
  createConnectivity('https://api.test').subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('the state is read again when the app returns from the background', () => {
  createConnectivity('https://api.test');
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  ['background', 'active'].forEach((state) => handleChange(state));
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
