import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

const apiUrl = process.env.VITE_API_BASE_URL ?? 'http://localhost:8000';

// The login cookie is same-origin, so development proxies the API.
const API_PREFIXES = ['/admin', '/media', '/properties'];

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      output: {
        codeSplitting: {
          // Libraries change less often than screens, so browsers keep them across releases.
          groups: [
            {
              name: 'react',
              test: /node_modules[\\/]react(-dom|-router)?[\\/]/,
            },
            { name: 'mantine', test: /node_modules[\\/]@mantine[\\/].*\.mjs$/ },
          ],
        },
      },
    },
  },
  server: {
    port: 5174,
    proxy: Object.fromEntries(
      API_PREFIXES.map(prefix => [prefix, { target: apiUrl }]),
    ),
  },
  test: {
    environment: 'jsdom',
    setupFiles: 'test/setup.ts',
    // Differs from every zone in the tests, to expose any use of the browser's.
    env: { TZ: 'Asia/Tokyo' },
    unstubGlobals: true,
    testTimeout: 120_000,
  },
});
