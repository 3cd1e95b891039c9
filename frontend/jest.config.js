/** ES module packages that Babel must transform, in addition to React Native and Expo. */
const ES_MODULE_PACKAGES = ['d3-', 'internmap', '@shopify/flash-list'];

/** A Wednesday afternoon in Suriname, far from the end of a day, week, month or year. */
const START_TIME = '2027-01-13T17:00:00-03:00';

// Twelve hours from Suriname, so that a use of the phone's time zone fails a test.
process.env.TZ = 'Asia/Tokyo';

/** The iOS preset repeats the tests of the adapters, the shared components and the cashier's job. */
const TEST_DIRECTORIES = {
  android: 'test',
  ios: 'test/{device,components,screens/auth,screens/employee}',
};

function createProject(platform) {
  // Watch plugins are a global option, and Jest warns about them inside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformedPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: [`<rootDir>/${TEST_DIRECTORIES[platform]}/**/*.test.ts?(x)`],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    fakeTimers: {
      enableGlobally: true,
      now: Date.parse(START_TIME),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: 2,
  // A worker's heap grows with each test file, so a worker is replaced at this size.
  workerIdleMemoryLimit: '2GB',
  // With a cold cache, the first render waits for Babel to transform lazily required modules.
  testTimeout: 120_000,
};
