import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const API_ENVIRONMENT = { EXPO_PUBLIC_API_URL: 'https://api.stoopsweep.test' };

let projectDirectory: string;
let tilePath: string;

function runCheck(platform: string, environment: Record<string, string>) {
  return spawnSync(process.execPath, [join(__dirname, 'check-release-inputs.mjs'), platform], {
    cwd: projectDirectory,
    env: { NODE_ENV: 'production', ...environment },
    encoding: 'utf8',
  });
}

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'release-inputs-'));
  tilePath = join(projectDirectory, 'native-assets/map/tiles/9/150/192.pbf');
  mkdirSync(dirname(tilePath), { recursive: true });
  writeFileSync(tilePath, '');
});
afterEach(() => rmSync(projectDirectory, { recursive: true }));

test('accepts an iOS build with tiles and an API address', () => {
  expect(runCheck('ios', API_ENVIRONMENT).status).toBe(0);
});

test('refuses a build without tiles', () => {
  rmSync(tilePath);

  const { status, stderr } = runCheck('ios', API_ENVIRONMENT);

  expect(status).toBe(1);
  expect(stderr).toContain('native-assets/map/tiles has no map tiles');
});

test.each(['', 'api.stoopsweep.test', 'http://api.stoopsweep.test'])(
  'refuses the API address "%s"',
  (apiUrl) => {
    expect(runCheck('ios', { EXPO_PUBLIC_API_URL: apiUrl }).stderr).toContain(
      'must be the https:// address',
    );
  },
);

test('names the missing Android signing variables', () => {
  const environment = {
    ...API_ENVIRONMENT,
    ANDROID_KEYSTORE_PATH: 'upload.jks',
    ANDROID_KEY_ALIAS: 'upload',
  };

  expect(runCheck('android', environment).stderr).toContain(
    'needs ANDROID_KEYSTORE_PASSWORD, ANDROID_KEY_PASSWORD.',
  );
});
