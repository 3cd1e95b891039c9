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
