import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './src/lib/api/generated',
  logs: { file: false, level: 'silent' },
  plugins: [
    {
      name: '@hey-api/typescript',
      '~resolvers': {
        // The default, Blob, cannot be built from bytes in React Native.
        string: ({ $, schema }) =>
          schema.format === 'binary' ? $.type.or('ArrayBuffer', 'Uint8Array') : undefined,
      },
    },
    { name: 'zod', requests: false },
    { name: '@hey-api/client-fetch', baseUrl: false, throwOnError: true },
    { name: '@hey-api/sdk', client: false, responseStyle: 'data', validator: { response: true } },
  ],
});
