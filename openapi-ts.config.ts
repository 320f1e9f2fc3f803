import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'services/api/generated',
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: true } },
    // Writes call the SDK functions directly, so these options would only enlarge the bundle.
    {
      name: '@tanstack/react-query',
      mutationOptions: false,
      infiniteQueryKeys: false,
      infiniteQueryOptions: false,
    },
  ],
});
