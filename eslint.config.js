const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const LUCIDE_BARREL_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "The barrel adds 2.7 MB to the bundle. Import 'lucide-react-native/icons/<name>'.",
};

const BROWSER_PACKAGES = {
  group: ['react-dom', 'react-native-web', 'maplibre-gl'],
  message: 'Browser packages belong in dev/.',
};

const DEVICE_PACKAGES = {
  group: [
    '@maplibre/maplibre-react-native',
    '@notifee/react-native',
    '@react-native-community/*',
    'expo-file-system',
    'expo-image-manipulator',
    'expo-sharing',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-modal-datetime-picker',
    'react-native-permissions',
  ],
  allowTypeImports: true,
  message: 'Device libraries are imported only by their adapter in src/platform/native/.',
};

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'server',
    'build',
    'coverage',
    '**/.cache',
    '**/.expo',
    '**/dist',
    'dev/preview/public',
    'playwright-report',
    'test-results',
    'src/api/generated',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    // Parsing packages for their exports takes most of a run, and tsc checks them already.
    settings: { 'import/ignore': ['node_modules', 'generated'] },
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: [LUCIDE_BARREL_IMPORT] }],
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: './src',
              from: ['./dev', './test', './e2e', './scripts'],
              message: 'The release build must not depend on development or test code.',
            },
            {
              target: ['./src/*.{ts,tsx}', './src/!(platform)/**', './src/platform/*.{ts,tsx}'],
              from: './src/platform/native',
              message: 'Only index.ts imports native adapters. Call usePlatform().',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'no-restricted-imports': [
        'error',
        { paths: [LUCIDE_BARREL_IMPORT], patterns: [BROWSER_PACKAGES, DEVICE_PACKAGES] },
      ],
    },
  },
  {
    files: ['src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [LUCIDE_BARREL_IMPORT], patterns: [BROWSER_PACKAGES] },
      ],
    },
  },
  {
    // Playwright requires a destructuring pattern even for a fixture without dependencies.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.d.ts'],
    rules: { 'import/no-default-export': 'off' },
  },
]);
