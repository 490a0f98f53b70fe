import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) },
  },
  test: {
    include: ['{apps,packages,data,dev}/**/*.test.ts'],
    // Far from India, so that code which reads the machine's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
