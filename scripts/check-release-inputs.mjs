// Usage, from the project root: node scripts/check-release-inputs.mjs android|ios
// Gradle and Xcode run this before a release build.
import { existsSync, readdirSync } from 'node:fs';

const TILE_DIRECTORY = 'native-assets/map/tiles';
const ANDROID_SIGNING_VARIABLES = [
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

function hasTiles() {
  return (
    existsSync(TILE_DIRECTORY) &&
    readdirSync(TILE_DIRECTORY, { recursive: true }).some((path) => path.endsWith('.pbf'))
  );
}

function listErrors(platform, environment) {
  const errors = [];
  if (!hasTiles()) {
    errors.push(`${TILE_DIRECTORY} has no map tiles. Run "stoopsweep build-tiles".`);
  }
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    errors.push(`EXPO_PUBLIC_API_URL must be the https:// address of the API, got "${apiUrl}".`);
  }
  const missingVariables = ANDROID_SIGNING_VARIABLES.filter((name) => !environment[name]);
  if (platform === 'android' && missingVariables.length > 0) {
    errors.push(`Release signing needs ${missingVariables.join(', ')}.`);
  }
  return errors;
}

for (const error of listErrors(process.argv[2], process.env)) {
  // Xcode shows lines with this prefix as build errors.
  console.error(`error: ${error} See docs/phone-builds.md.`);
  process.exitCode = 1;
}
