/** Exports the Android and iOS bundles, and fails if one holds a dev/ file or is too large. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithError, FRONTEND_DIRECTORY } from './environment';
import { exportProject } from './exportProject';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist');

/** A source map names files by their path from the repository root. */
const APP_SOURCE = '/frontend/src/App.tsx';
const DEV_SOURCE_PREFIX = '/dev/';

const MAX_BUNDLE_BYTES = 6e6;

type Platform = (typeof PLATFORMS)[number];
type PlatformFiles = { bundle: string; assets: { path: string; ext: string }[] };
type ExportMetadata = { fileMetadata: Record<Platform, PlatformFiles> };

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function formatTotalSize(fileNames: string[]): string {
  const byteCount = fileNames.reduce(
    (sum, fileName) => sum + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform: Platform, { bundle, assets }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(APP_SOURCE)) {
    exitWithError(
      `The ${platform} source map lacks ${APP_SOURCE}, so its paths cannot be checked.`,
    );
  }
  const devSources = sources.filter((source) => source.startsWith(DEV_SOURCE_PREFIX));
  if (devSources.length > 0) {
    exitWithError(`The ${platform} bundle holds files from dev/: ${devSources.join(', ')}`);
  }
  if (statSync(path.join(OUTPUT_DIRECTORY, bundle)).size > MAX_BUNDLE_BYTES) {
    exitWithError(
      `The ${platform} bundle of ${formatTotalSize([bundle])} exceeds ${MAX_BUNDLE_BYTES} bytes.`,
    );
  }
  const fonts = assets.filter(({ ext }) => ext === 'ttf').map((asset) => asset.path);
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, ${fonts.length} fonts ${formatTotalSize(fonts)}`,
  );
}

// The Hermes compiler for Linux is an x86-64 binary.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

exportProject(FRONTEND_DIRECTORY, 'https://api.example.com', [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
]);
const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform]);
