/** `npm run dev`: prepares the database, then runs the API, Metro and the browser preview. */
import concurrently from 'concurrently';
import { lanNetwork } from 'lan-network';
import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import demoLogins from '../dev/server/demo/logins.json';
import {
  EXPO_ENVIRONMENT,
  FRONTEND_DIRECTORY,
  PREVIEW_DIRECTORY,
  PYTHON_ENVIRONMENT,
  requirePythonPath,
  ROOT_DIRECTORY,
} from './environment';

const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const POLL_INTERVAL_MS = 500;

function prepareDatabase(pythonPath: string): void {
  const { status } = spawnSync(pythonPath, ['-m', 'dev.server.prepare_database'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...PYTHON_ENVIRONMENT },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

async function getLanAddress(): Promise<string> {
  return process.env.LAN_ADDRESS ?? (await lanNetwork({ noDhcp: true })).address;
}

function startServers(pythonPath: string, lanAddress: string): Promise<unknown> {
  const api = {
    name: 'api',
    command: [
      `"${pythonPath}" -m uvicorn --factory dev.server.app:create_development_app`,
      `--host 0.0.0.0 --port ${API_PORT} --log-level warning`,
      '--reload --reload-dir backend/kasklaar --reload-dir dev/server',
    ].join(' '),
    cwd: ROOT_DIRECTORY,
    env: PYTHON_ENVIRONMENT,
  };
  const preview = {
    name: 'preview',
    command: `expo start --localhost --port ${PREVIEW_PORT}`,
    cwd: PREVIEW_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}` },
  };
  const metro = {
    name: 'metro',
    command: `expo start --go --lan --port ${METRO_PORT}`,
    cwd: FRONTEND_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${API_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      // Headless mode would hide the QR code.
      EXPO_UNSTABLE_HEADLESS: '0',
    },
    // Expo CLI prints the QR code only when it is attached to the terminal.
    raw: true,
  };
  return concurrently([api, preview, metro], {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  }).result;
}

async function waitUntilListening(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}

async function printAddressesWhenReady(lanAddress: string): Promise<void> {
  await Promise.all([
    waitUntilListening(`http://127.0.0.1:${API_PORT}/health`),
    waitUntilListening(`http://127.0.0.1:${METRO_PORT}/status`),
    waitUntilListening(`http://localhost:${PREVIEW_PORT}/status`),
  ]);
  console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone (Expo Go)   exp://${lanAddress}:${METRO_PORT}
  API               http://${lanAddress}:${API_PORT}

  Demo logins       ${Object.values(demoLogins.emails).join(', ')}
  Sign-in code      ${demoLogins.code} (the mail to any other address is printed here)

  Ctrl-C stops everything.
`);
}

async function main(): Promise<void> {
  const pythonPath = requirePythonPath();
  prepareDatabase(pythonPath);
  const lanAddress = await getLanAddress();
  void printAddressesWhenReady(lanAddress);
  await startServers(pythonPath, lanAddress).then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

void main();
