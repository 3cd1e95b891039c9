const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories of frontend/src, lowest layer first. */
const LAYERS = [
  ['domain'],
  ['locales', 'theme'],
  ['services'],
  ['contexts', 'hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];
const UI_DIRECTORIES = ['components', 'screens', 'navigation'];

function createLayerConfig(directory, higherDirectories) {
  const patterns = higherDirectories.map((higherDirectory) => ({
    regex: `^(\\.\\./)+${higherDirectory}(/|$)`,
    allowTypeImports: true,
    message: `${directory}/ is a lower layer than ${higherDirectory}/.`,
  }));
  if (UI_DIRECTORIES.includes(directory)) {
    patterns.push({
      group: ['@tanstack/*', 'axios'],
      allowTypeImports: true,
      message: 'Queries and mutations belong in hooks/.',
    });
  }
  return {
    files: [`frontend/src/${directory}/**`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'dev/.data', '**/generated']),
  expoConfig,
  LAYERS.flatMap((directories, index) =>
    directories.map((directory) => createLayerConfig(directory, LAYERS.slice(index + 1).flat())),
  ),
  {
    files: ['frontend/index.ts', 'frontend/src/**'],
    rules: {
      // Metro bundles every module that a package's index exports.
      'no-restricted-imports': ['error', 'date-fns', 'date-fns-tz'],
      'import/no-restricted-paths': ['error', { zones: [{ target: './frontend', from: './dev' }] }],
    },
  },
  {
    files: ['{frontend/src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
]);
