import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './backend/openapi.json',
  output: 'frontend/src/services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    // The axios instance adds the bearer token.
    { name: '@hey-api/sdk', auth: false },
    '@tanstack/react-query',
  ],
});
