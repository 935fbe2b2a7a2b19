import { expect } from '@playwright/test';

import { swapStrokes } from '../dev/handwriting/injectMistakes';
import { getBox } from './support/boxes';
import { test } from './support/fixtures';
import { createCorrectStrokes } from './support/handwriting';
import { readStrokeColors } from './support/pixels';
import { recordReplay } from './support/recordReplay';

test('a search by reading leads to the practice of the found kanji', async ({ app }) => {
  await app.launchApp({ demo: 'in-progress' });

  await app.list.searchKanji('tamago');
  await expect(app.list.grid.getByRole('button')).toHaveText(['卵']);
  await app.list.getTile('卵').tap();

  await app.waitForTab('Practice');
  await expect(app.getHeading(/^卵/)).toBeVisible();
  await expect(app.getRadio('Step 1')).toBeChecked();
});

test('the third failed check makes a kanji difficult', async ({ app }) => {
  const unfinishedStrokes = createCorrectStrokes('亡').slice(0, 1);
  await app.startFirstPractice('亡');

  for (const expectedDifficultCount of [0, 0, 1]) {
    await app.openTab('Practice');
    await app.square.submitStrokes(unfinishedStrokes);
    await app.getButton('Try again').tap();
    await app.openTab('List');
    await expect(app.getRadio(`にがて Difficult ${expectedDifficultCount}`)).toBeVisible();
  }

  await app.selectRadio('Difficult');
  await expect(app.list.grid.getByRole('button')).toHaveText(['亡']);
});

test('a quiz with one miss ends on a result sheet that opens the missed kanji', async ({
  app,
  page,
}) => {
  await app.launchApp({ demo: 'complete' });
  await app.getButton('Review').tap();

  for (const [index, kanjiId] of [...'胃異遺域宇'].entries()) {
    const strokes = createCorrectStrokes(kanjiId);
    await expect(page.getByRole('img', { name: `Question ${index + 1} of 5` })).toBeVisible();
    await app.square.submitStrokes(kanjiId === '遺' ? strokes.slice(0, 2) : strokes);
    await app.getButton(/Next question|See results/).tap();
  }

  await expect(page.getByRole('img', { name: '80点 Score 4 / 5' })).toBeVisible();
  await expect(page.getByRole('img', { name: '正解 Correct' })).toHaveCount(4);
  await app.getButton('遺 まちがい Missed').tap();
  await app.waitForTab('Practice');
  await expect(app.getHeading(/^遺/)).toBeVisible();
});

test('the report replays a wrong-order attempt after a restart', async ({ app, page }) => {
  const correctStrokes = createCorrectStrokes('仁');
  await app.startFirstPractice('仁');
  await app.square.submitStrokes(swapStrokes(correctStrokes, 3));
  await app.square.expectFail(['3画目 書き順 order', '4画目 書き順 order']);

  await app.launchApp();
  await app.openFromSettings('Progress report');
  await app.getButton('仁').tap();
  await expect(page.getByText('3・4画目：書き順')).toBeVisible();

  // The replay's image spans both squares. The child's is at the top of its caption's column.
  const square = await getBox(page.getByText('書いた字', { exact: true }).locator('..'));
  const frames = await recordReplay(page, square, correctStrokes);
  expect(frames).toEqual(['', '1', '1 2', '1 2 4', '1 2 3 4']);
  const strokeColors = await readStrokeColors(page, square, correctStrokes);
  expect(strokeColors).toEqual(['navy', 'navy', 'red', 'red']);
});
