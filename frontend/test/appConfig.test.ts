import { execFileSync } from 'node:child_process';
import path from 'node:path';

import createConfig from '../app.config';

function setEnvironment(nodeEnv: string, apiUrl: string | undefined): void {
  // Mutates in place: Babel rewrites EXPO_PUBLIC_ reads to a reference to this object.
  Object.assign(process.env, { NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl ?? '' });
}

const originalNodeEnv = process.env.NODE_ENV;
const originalApiUrl = process.env.EXPO_PUBLIC_API_URL;

afterEach(() => setEnvironment(originalNodeEnv, originalApiUrl));

describe('app config', () => {
  it.each([undefined, 'http://api.example.com', 'api.example.com', 'https://'])(
    'refuses a release build with the API address %s',
    (apiUrl) => {
      setEnvironment('production', apiUrl);
      expect(createConfig).toThrow('must be an https URL');
    },
  );

  it('allows no cleartext traffic on iOS in a release build', () => {
    setEnvironment('production', 'https://api.example.com');
    expect(createConfig().ios?.infoPlist?.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('accepts an http address in development', () => {
    setEnvironment('development', 'http://localhost:8000');
    expect(createConfig).not.toThrow();
  });
});

describe('the generated native projects', () => {
  const { android, ios } = JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: path.join(__dirname, '..'),
        env: { ...process.env, EXPO_OFFLINE: '1' },
        encoding: 'utf8',
      },
    ),
  )._internal.modResults;

  it('allow no cleartext traffic on Android', () => {
    expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe(
      'false',
    );
  });

  it('ask for no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
