const expoPreset = require('jest-expo/jest-preset');

/** Name prefixes of packages that ship ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'lucide-react-native',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/(src|dev|scripts)/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|build|server/\\.venv|server/var)/'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/lib/module' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // StatusBar keeps its immediate between tests. Passing a fake one to Node's clearImmediate
  // corrupts the event loop's count, and later immediates of the process never run.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  // The first render of a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
