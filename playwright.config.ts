import { defineConfig } from '@playwright/test';

import { buildConfig } from './e2e/support/buildConfig';

export default defineConfig({
  ...buildConfig({ hasDemoData: false }),
  testDir: 'e2e',
  testIgnore: '**/e2e/screens/**',
});
