import './unmountAfterEach';

import { configure } from '@testing-library/react-native';
import axios from 'axios';

import { trackBackgroundTimers } from './backgroundTimers';
import { createFakeApi } from './fakes/createFakeApi';
import { FakeWebSocket } from './fakes/FakeWebSocket';
import { setFontScale } from './fontScale';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The test renderer has no native view tags, which a sheet's scroll view reports on every render.
const logWarning = console.warn;
console.warn = (...args: unknown[]) => {
  if (args[0] !== "Couldn't find the scrollable node handle id!") logWarning(...args);
};

configure({ asyncUtilTimeout: 20_000 });

Object.assign(globalThis, { WebSocket: FakeWebSocket });

const cancelBackgroundTimers = trackBackgroundTimers();

afterAll(cancelBackgroundTimers);

beforeEach(async () => {
  cancelBackgroundTimers();
  axios.defaults.adapter = createFakeApi().adapter;
  FakeWebSocket.instances = [];
  // React Native's mock starts at a scale of 2.
  setFontScale(1);
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
});
