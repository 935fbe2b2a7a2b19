import { expect as baseExpect } from '@playwright/test';

/** Only a failure waits this long. It allows for software WebGL on a loaded machine. */
export const WAIT_TIMEOUT_MS = 60_000;

/** For the drivers, which the benchmarks also use without Playwright's configuration. */
export const expect = baseExpect.configure({ timeout: WAIT_TIMEOUT_MS });
