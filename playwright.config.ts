import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/browser';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: process.env.SWINGTAG_URL,
    actionTimeout: 45_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
