import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createNativePlatform } from './createNativePlatform';

jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('registers a component named "main" that renders Sign in', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [componentName, getComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getComponent();

  await renderAsync(<RootComponent />);

  expect(componentName).toBe('main');
  expect(await screen.findByText('Send my code')).toBeOnTheScreen();
});

test("uses the build's API address without its trailing slash", () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.stoopsweep.test/';

  expect(createNativePlatform().apiUrl).toBe('https://api.stoopsweep.test');
});
