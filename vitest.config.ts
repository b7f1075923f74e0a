import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
    // Tests on real minutes run only where the recordings are.
    exclude: process.env.RECORDED_MINUTES ? [] : ['**/*.real.test.ts'],
    testTimeout: 60_000,
  },
});
