import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import {
  requireChromiumPath,
  PYTHON_ENVIRONMENT,
  requirePythonPath,
  ROOT_DIRECTORY,
} from '../../scripts/environment';
import { BASE_URL, EXPORT_DIRECTORY, PORT, VIEWPORTS } from './settings';

function buildServerCommand(withDemoData: boolean): string {
  return [
    `"${requirePythonPath()}" -m dev.server.e2e`,
    `--port ${PORT} --preview-directory "${EXPORT_DIRECTORY}"`,
    withDemoData ? '--demo-data' : '',
    process.env.E2E_DATABASE ? `--database "${process.env.E2E_DATABASE}"` : '',
  ].join(' ');
}

/** What the tests and the screenshots share. */
export function createConfig({ withDemoData }: { withDemoData: boolean }): PlaywrightTestConfig {
  return {
    globalSetup: require.resolve('./exportPreview'),
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', String(PORT)),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
      baseURL: BASE_URL,
      viewport: VIEWPORTS.regular,
      // Twelve hours from Suriname, so that a use of the phone's time zone fails a test.
      timezoneId: 'Asia/Tokyo',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: requireChromiumPath(),
        args: ['--use-fake-device-for-media-stream', '--disable-background-networking'],
      },
    },
    webServer: {
      command: buildServerCommand(withDemoData),
      cwd: ROOT_DIRECTORY,
      env: PYTHON_ENVIRONMENT,
      url: `${BASE_URL}/health`,
      timeout: 300_000,
      // The server drops its temporary database on SIGINT.
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    },
  };
}
