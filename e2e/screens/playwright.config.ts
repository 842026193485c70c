import { defineConfig } from '@playwright/test';

import { buildConfig } from '../support/buildConfig';

export default defineConfig({ ...buildConfig({ hasDemoData: true }), timeout: 300_000 });
