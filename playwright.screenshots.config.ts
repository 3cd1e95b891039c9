import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/createConfig';
import type { AppOptions } from './e2e/support/fixtures';
import { SELECTED_LANGUAGES } from './e2e/support/variants';

export default defineConfig<Pick<AppOptions, 'language'>>(createConfig({ withDemoData: true }), {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 240_000,
  projects: SELECTED_LANGUAGES.map((language) => ({ name: language, use: { language } })),
});
