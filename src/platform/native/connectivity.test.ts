import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("probes our own server instead of using the system's verdict", () => {
  createNativeConnectivity('https://api.stoopsweep.test');

  expect(configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.stoopsweep.test/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeConnectivity('https://api.stoopsweep.test').watchConnectivity(listener);

  (addEventListener as jest.Mock).mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
