import { defineConfig } from '@playwright/test';

import { WAIT_TIMEOUT_MS } from './e2e/support/expect';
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
  timeout: 10 * WAIT_TIMEOUT_MS,
  expect: { timeout: WAIT_TIMEOUT_MS, toPass: { timeout: 2 * WAIT_TIMEOUT_MS, intervals: [20] } },
  use: {
    // Set by the global setup, after which each worker loads this file again.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    actionTimeout: WAIT_TIMEOUT_MS,
    screenshot: 'only-on-failure',
  },
});
