import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './addresses';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
/** The headless shell comes first because it uses the least CPU. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
/** Covers the first run, which imports the region and builds the tiles. */
const STARTUP_TIMEOUT_MS = 20 * 60_000;

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Runs the exported preview against the real API and worker, on a database of their own. */
export function buildConfig({ hasDemoData }: { hasDemoData: boolean }): PlaywrightTestConfig {
  return {
    timeout: 120_000,
    expect: { timeout: 20_000 },
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
    use: {
      baseURL: PREVIEW_URL,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: { executablePath: findChromium() },
    },
    webServer: [
      {
        name: 'server',
        cwd: PROJECT_DIRECTORY,
        command: `npx tsx e2e/support/startServer.ts ${hasDemoData ? '' : '--no-demo-data'}`,
        // A new namespace starts without the rate limits and jobs of earlier runs.
        env: {
          API_PORT,
          DATABASE_NAME_SUFFIX: '_e2e',
          REDIS_NAMESPACE: `stoopsweep_e2e_${randomUUID()}`,
        },
        url: `${API_URL}/health`,
        timeout: STARTUP_TIMEOUT_MS,
      },
      {
        name: 'preview',
        cwd: PROJECT_DIRECTORY,
        command: `npx sirv dev/preview/dist --dev --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        url: PREVIEW_URL,
      },
    ],
  };
}
