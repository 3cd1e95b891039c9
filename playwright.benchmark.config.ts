import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/createConfig';

export default defineConfig(createConfig({ withDemoData: false }), {
  testDir: 'e2e/benchmarks',
  testMatch: 'app.ts',
  fullyParallel: false,
  workers: 1,
  timeout: 900_000,
});
