import { defineConfig } from '@hey-api/openapi-ts';

// Types only: the generated client would JSON-encode a phone's file part in an upload.
export default defineConfig({
  input: './server/openapi.json',
  output: 'src/network/generated',
  plugins: ['@hey-api/typescript'],
});
