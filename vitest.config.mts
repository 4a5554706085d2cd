import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{unit,faults}/**/*.test.ts'],
    setupFiles: ['test/support/configurePropertyTests.ts'],
    maxWorkers: '100%',
    // Each worker loads Skia and the app's modules once instead of once per file.
    isolate: false,
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
