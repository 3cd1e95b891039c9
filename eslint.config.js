const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'dev/.data', '**/generated']),
  expoConfig,
  {
    files: ['frontend/index.ts', 'frontend/src/**'],
    rules: {
      // Metro bundles every module that a package's index exports.
      'no-restricted-imports': ['error', 'date-fns', 'date-fns-tz'],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './frontend', from: './dev' },
            { target: './frontend/src/domain', from: './frontend/src/hooks' },
            { target: './frontend/src/services', from: './frontend/src/hooks' },
            { target: './frontend/src/services', from: './frontend/src/components' },
            { target: './frontend/src/hooks', from: './frontend/src/screens' },
            { target: './frontend/src/components', from: './frontend/src/screens' },
          ],
        },
      ],
    },
  },
]);
