import notifee from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { emitAppState, emitWindowFocus } from '../../../test/emitAppState';
import { createNativeLocation } from './location';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const NOTIFICATION = { title: 'Recording', body: 'Tap to return' };
const watchPositionMock = Geolocation.watchPosition as jest.Mock;

function createListener() {
  return { onFix: jest.fn(), onError: jest.fn() };
}

function emitPosition({ accuracy = 8, ageMs = 0 } = {}) {
  watchPositionMock.mock.lastCall[0]({
    coords: { latitude: 40.6727, longitude: -73.9833, accuracy },
    timestamp: Date.now() - ageMs + 0.25,
  });
}

function emitError(code: number) {
  watchPositionMock.mock.lastCall[1]({ code });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 1_800_000_000_000 });
});
afterEach(() => jest.useRealTimers());

test('maps a position to a fix with an integer timestamp', () => {
  const listener = createListener();
  createNativeLocation().watchPosition(listener);

  emitPosition();

  expect(listener.onFix).toHaveBeenCalledWith({
    lat: 40.6727,
    lng: -73.9833,
    accuracyM: 8,
    timestamp: 1_800_000_000_000,
  });
});

test.each([
  ['android', 5000, 1_799_999_995_000],
  ['android', 300_000, 1_800_000_000_000],
  ['android', -300_000, 1_800_000_000_000],
  ['ios', 300_000, 1_799_999_700_000],
] as const)('on %s, a position %i ms old has the timestamp %i', (os, ageMs, timestamp) => {
  jest.replaceProperty(Platform, 'OS', os);
  const listener = createListener();
  createNativeLocation().watchPosition(listener);

  emitPosition({ ageMs });

  expect(listener.onFix).toHaveBeenCalledWith(expect.objectContaining({ timestamp }));
});

test('drops a position with a negative accuracy', () => {
  const listener = createListener();
  createNativeLocation().watchPosition(listener);

  emitPosition({ accuracy: -1 });

  expect(listener.onFix).not.toHaveBeenCalled();
});

test.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
])('maps error %i to %s', (nativeCode, expectedCode) => {
  const listener = createListener();
  createNativeLocation().watchPosition(listener);

  emitError(nativeCode);

  expect(listener.onError).toHaveBeenCalledWith(expectedCode);
});

test('answers getCurrentFix from a running watch without interrupting it', async () => {
  const location = createNativeLocation();
  location.watchPosition(createListener());
  emitPosition();

  const fix = await location.getCurrentFix(5000);
  jest.runAllTimers();

  expect(fix.lat).toBe(40.6727);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

test('does not replay an old cached fix', () => {
  const location = createNativeLocation();
  const lateListener = createListener();
  location.watchPosition(createListener());
  emitPosition();

  jest.advanceTimersByTime(11_000);
  location.watchPosition(lateListener);

  expect(lateListener.onFix).not.toHaveBeenCalled();
});

test('clears the native watch after the last listener unsubscribes', () => {
  const stopWatching = createNativeLocation().watchPosition(createListener());

  stopWatching();
  jest.runAllTimers();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('clears an unused watch at its next position while timers are suspended', () => {
  const stopWatching = createNativeLocation().watchPosition(createListener());
  stopWatching();

  emitPosition();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('restarts a failed watch for a new listener', () => {
  const location = createNativeLocation();
  location.watchPosition(createListener());
  emitError(2);

  location.watchPosition(createListener());

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('restarts a failed Android watch when the window regains focus', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createNativeLocation().watchPosition(createListener());
  emitError(2);

  emitWindowFocus();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('keeps a working Android watch when the window regains focus', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createNativeLocation().watchPosition(createListener());

  emitWindowFocus();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('restarts an iOS watch on return to the foreground', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  createNativeLocation().watchPosition(createListener());

  await emitAppState('active');

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('starts no iOS watch on return to the foreground without a listener', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  createNativeLocation();

  await emitAppState('active');

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('starts the iOS watch again once background updates are allowed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createNativeLocation().watchPositionInBackground(createListener(), NOTIFICATION);
  await jest.runAllTimersAsync();

  const [authorizationOrder] = jest.mocked(Geolocation.requestAuthorization).mock
    .invocationCallOrder;
  expect(watchPositionMock.mock.invocationCallOrder.at(-1)).toBeGreaterThan(authorizationOrder!);
});

test('requests the iOS background authorization only when a background watch starts', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const location = createNativeLocation();
  location.watchPosition(createListener());
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();

  location.watchPositionInBackground(createListener(), NOTIFICATION);
  await jest.runAllTimersAsync();

  expect(Geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
});

test('runs an Android background watch in a location foreground service', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createNativeLocation().watchPositionInBackground(createListener(), NOTIFICATION);
  await jest.runAllTimersAsync();

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0]).toMatchObject({
    title: 'Recording',
    android: { asForegroundService: true, foregroundServiceTypes: [8] },
  });
});

test('stops the Android service even when the watch ends while the service is starting', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const operations: string[] = [];
  (notifee.displayNotification as jest.Mock).mockImplementationOnce(() => operations.push('start'));
  (notifee.stopForegroundService as jest.Mock).mockImplementationOnce(() =>
    operations.push('stop'),
  );

  createNativeLocation().watchPositionInBackground(createListener(), NOTIFICATION)();
  await jest.runAllTimersAsync();

  expect(operations).toEqual(['start', 'stop']);
});
