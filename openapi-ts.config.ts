import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'src/services/generated',
  logs: { file: false, level: 'silent' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
    { name: '@tanstack/react-query', mutationOptions: false },
  ],
});
