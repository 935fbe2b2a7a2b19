import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/getLaunchOptions';
import { PHONE_VIEWPORT } from './e2e/support/viewports';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'build/e2e',
  globalSetup: require.resolve('./e2e/support/setUpPreview'),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  // The timeouts only end a failing test. They allow for software WebGL on a loaded machine.
  timeout: 600_000,
  expect: { timeout: 60_000, toPass: { timeout: 60_000, intervals: [20] } },
  use: {
    // Set by the global setup, after which each worker loads this file again.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
