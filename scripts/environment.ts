import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Expo CLI then needs no internet and writes no tsconfig.json of its own. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** For the modules of dev/server, which run from the root directory. */
export const PYTHON_ENVIRONMENT = { PYTHONPATH: BACKEND_DIRECTORY };

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requirePythonPath(): string {
  const binaryDirectory = path.join(BACKEND_DIRECTORY, '.venv/bin');
  if (!existsSync(path.join(binaryDirectory, 'uvicorn'))) {
    exitWithError("The server's packages are missing: run `(cd backend && poetry install)`.");
  }
  return path.join(binaryDirectory, 'python');
}

export function requireChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find(existsSync) ??
    exitWithError('Chromium is not on PATH: install it or set CHROMIUM_PATH.')
  );
}
