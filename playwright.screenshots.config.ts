import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/createConfig';
import type { PhoneSettings } from './e2e/support/fixtures';
import { SELECTED_PROJECTS } from './e2e/support/variants';

export default defineConfig<PhoneSettings>(createConfig({ withDemoData: true }), {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 240_000,
  projects: SELECTED_PROJECTS,
});
