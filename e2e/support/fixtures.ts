import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

export const test = baseTest.extend<{ app: AppDriver; allowedError: RegExp | undefined }>({
  allowedError: [undefined, { option: true }],

  // React logs the errors that a boundary or Skia's renderer catches, so the console counts too.
  app: async ({ page, allowedError }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(await AppDriver.attachToPage(page));
    const unexpectedErrors = errors.filter((error) => !allowedError?.test(error));
    expect(unexpectedErrors, 'page errors').toEqual([]);
  },
});
