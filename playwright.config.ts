import { defineConfig } from '@playwright/test';

import { buildConfig } from './e2e/support/buildConfig';
import type { TestOptions } from './e2e/support/fixtures';

export default defineConfig<TestOptions>(buildConfig({ hasDemoData: false }), {
  testDir: 'e2e',
  testIgnore: '**/e2e/screens/**',
  use: { hasMapTiles: false },
});
