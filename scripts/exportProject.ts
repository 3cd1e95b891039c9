import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './environment';

export function exportProject(projectDirectory: string, apiUrl: string, options: string[]): void {
  // Metro caches in TMPDIR, and its cache key ignores the inlined EXPO_PUBLIC_API_URL.
  const cacheDirectory = path.join(
    tmpdir(),
    `kasklaar-export-${Buffer.from(apiUrl).toString('hex')}`,
  );
  mkdirSync(cacheDirectory, { recursive: true });
  execFileSync(EXPO_CLI_PATH, ['export', ...options], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
      TMPDIR: cacheDirectory,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
