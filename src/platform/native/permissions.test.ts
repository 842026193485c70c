import { Platform } from 'react-native';
import { checkMultiple, requestMultiple, requestNotifications } from 'react-native-permissions';

import { createNativePermissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const checkMock = checkMultiple as jest.Mock;
const requestMock = requestMultiple as jest.Mock;
const ANDROID_LOCATION = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  checkMock.mockResolvedValue({ camera: systemStatus });

  expect(await createNativePermissions().checkPermission('camera')).toBe(expectedStatus);
});

test.each([
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['ios', 'backgroundLocation', ['ios.permission.LOCATION_ALWAYS']],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['android', 'location', ANDROID_LOCATION],
  ['android', 'backgroundLocation', ANDROID_LOCATION],
  ['android', 'camera', ['android.permission.CAMERA']],
] as const)('on %s, %s requests %j', async (os, name, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNativePermissions().requestPermission(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test('treats approximate location as granted', async () => {
  requestMock.mockResolvedValue({ fine: 'blocked', coarse: 'granted' });

  expect(await createNativePermissions().requestPermission('location')).toBe('granted');
});

test.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
])('after a blocked Android request, a check of %s is %s', async (systemStatus, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const permissions = createNativePermissions();
  requestMock.mockResolvedValue({ camera: 'blocked' });
  await permissions.requestPermission('camera');

  checkMock.mockResolvedValue({ camera: systemStatus });

  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

test('returns the result of the notification prompt', async () => {
  jest.mocked(requestNotifications).mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await createNativePermissions().requestPermission('notifications')).toBe('blocked');
});

test('needs no permission for the photo library', async () => {
  checkMock.mockResolvedValue({ library: 'blocked' });

  expect(await createNativePermissions().checkPermission('photoLibrary')).toBe('granted');
});
