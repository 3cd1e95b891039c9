/** Regenerates backend/openapi.json and the API client, and fails if that changes a file. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import {
  BACKEND_DIRECTORY,
  exitWithError,
  FRONTEND_DIRECTORY,
  ROOT_DIRECTORY,
} from './environment';

const OPENAPI_PATH = path.join(BACKEND_DIRECTORY, 'openapi.json');
const CLIENT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'src/services/api/generated');

function readGeneratedFiles(): Map<string, string> {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(
    [OPENAPI_PATH, ...clientPaths].map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', 'generate:api'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
if (!isDeepStrictEqual(previousFiles, readGeneratedFiles())) {
  exitWithError('openapi.json or the API client was out of date: commit the regenerated files.');
}
