import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{unit,faults}/**/*.test.ts'],
    setupFiles: ['test/support/configurePropertyTests.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
