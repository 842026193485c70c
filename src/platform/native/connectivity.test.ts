/** Runs the library's JavaScript on jest-expo's mock of its native module. */
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNativeConnectivity } from './connectivity';

interface SystemState {
  isConnected: boolean;
  /** Only Android reports it. */
  isInternetReachable?: boolean;
}

const fetchMock = jest.fn();

async function watchConnectivity(systemState: SystemState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(systemState);
  const listener = jest.fn();
  createNativeConnectivity('https://api.stoopsweep.test').watchConnectivity(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockResolvedValue({ status: 204 });
});
afterEach(() => jest.useRealTimers());

test('probes our own server', async () => {
  await watchConnectivity({ isConnected: true, isInternetReachable: true });

  expect(fetchMock).toHaveBeenCalledWith(
    'https://api.stoopsweep.test/health',
    expect.objectContaining({ method: 'HEAD' }),
  );
});

test.each([
  [{ isConnected: true }, 204, true],
  [{ isConnected: true, isInternetReachable: false }, 204, true],
  [{ isConnected: true, isInternetReachable: true }, 200, false],
  [{ isConnected: false }, 204, false],
])('maps %j and the probe status %i to isOnline %s', async (state, status, expectedIsOnline) => {
  fetchMock.mockResolvedValue({ status });

  expect(await watchConnectivity(state)).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('is online while the first probe is pending', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));

  expect(await watchConnectivity({ isConnected: true })).toHaveBeenLastCalledWith(true);
});

test('is online after a switch to a network that Android considers unreachable', async () => {
  const listener = await watchConnectivity({ isConnected: true, isInternetReachable: true });

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    isConnected: true,
    isInternetReachable: false,
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});
