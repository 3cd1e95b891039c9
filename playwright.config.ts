import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/createConfig';

export default defineConfig(createConfig({ withDemoData: false }), {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
});
