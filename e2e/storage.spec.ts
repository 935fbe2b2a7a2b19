import { expect } from '@playwright/test';

import { advanceClockUntilVisible, pauseClock } from './support/animation';
import { test } from './support/fixtures';
import { createCorrectStrokes } from './support/handwriting';

test('unavailable storage shows the banner and keeps progress in memory', async ({ app, page }) => {
  await app.startFirstPractice('亡', { storage: 'unavailable' });

  await app.square.submitStrokes(createCorrectStrokes('亡'));
  await app.openTab('List');
  await app.list.searchKanji('亡');

  await expect(page.getByRole('alert')).toContainText("Progress can't be saved right now.");
  await expect(app.list.getTile('亡')).toHaveAccessibleName('亡、ステップ1 合格');
});

test('a failed write shows a toast that dismisses itself', async ({ app, page }) => {
  const toast = page.getByRole('alert');
  await app.startFirstPractice('亡', { storage: 'write-failure' });
  await app.square.writeStrokes(createCorrectStrokes('亡'));
  // Opening How to write has already failed to save a setting.
  await expect(toast).toBeHidden();
  await pauseClock(page);

  await app.square.checkInk();

  await advanceClockUntilVisible(toast);
  await expect(toast).toContainText("Couldn't save.");
  await page.clock.resume();
  await expect(toast).toBeHidden();
});
