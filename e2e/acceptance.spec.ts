import { expect } from '@playwright/test';

import {
  appendDwell,
  extendStroke,
  omitStroke,
  replaceStroke,
  reverseStroke,
  swapStrokes,
} from '../dev/handwriting/injectMistakes';
import { ALL_KANJI, getKanji } from '../lib/kanji/kanjiData';
import { advanceClockUntilVisible, pauseClock } from './support/animation';
import { getBox } from './support/boxes';
import { test } from './support/fixtures';
import { createCorrectStrokes } from './support/handwriting';
import { countPixels } from './support/pixels';
import { recordReplay } from './support/recordReplay';

/** A blank tile's accessible name is its character. Dots and a flower add to the name. */
const BLANK_TILE_NAMES = ALL_KANJI.map(({ id }) => id).sort();
/** 仁 is a left sweep, a vertical and two horizontals. */
const CORRECT_STROKES = createCorrectStrokes('仁');

test('1. first launch shows all 191 kanji blank and a counter of 0', async ({ app }) => {
  await app.launchApp();

  await app.list.expectFlowerCount(0);
  const tileNames = (await app.list.readSections()).flatMap((section) => section.tileNames);
  expect(tileNames).toHaveLength(191);
  expect(tileNames.sort()).toEqual(BLANK_TILE_NAMES);
});

test('2. the stroke-count sort regroups the tiles and survives a restart', async ({ app }) => {
  await app.launchApp();
  await expect(app.getHeading('あ行')).toBeVisible();

  await app.selectRadio('Strokes');

  const sections = await app.list.readSections();
  const expectedTitles = Array.from({ length: 17 }, (_, index) => `${index + 3}画`);
  expect(sections.map(({ title }) => title)).toEqual(expectedTitles);
  for (const { title, tileNames } of sections) {
    const expectedKanji = ALL_KANJI.filter(({ strokeCount }) => `${strokeCount}画` === title);
    expect(tileNames.sort()).toEqual(expectedKanji.map(({ id }) => id).sort());
  }

  await app.launchApp();

  await expect(app.getRadio('Strokes')).toBeChecked();
  await expect(app.getHeading(/^3画$/)).toBeInViewport();
});

test('3. a correct Step 1 shows ○ and fills the first dot in List', async ({ app, page }) => {
  await app.startFirstPractice('仁');

  await app.square.submitStrokes(CORRECT_STROKES);

  await app.square.expectPass();
  const square = await app.square.getBox();
  await expect.poll(() => countPixels(page, square, 'green')).toBeGreaterThan(2000);
  await app.openTab('List');
  await app.list.searchKanji('仁');
  const tile = app.list.getTile('仁');
  await expect(tile).toHaveAccessibleName('仁、ステップ1 合格');
  await expect.poll(async () => countPixels(page, await getBox(tile), 'green')).toBeGreaterThan(20);
});

test('4. swapped strokes turn red with the reason "order"', async ({ app }) => {
  const strokes = swapStrokes(CORRECT_STROKES, 1);
  await app.startPractice('仁');
  await app.selectRadio('Step 2');

  await app.square.submitStrokes(strokes);

  await app.square.expectFail(['1画目 書き順 order', '2画目 書き順 order']);
  await app.square.expectStrokeColors(strokes, ['red', 'red', 'navy', 'navy']);
});

test('5. a horizontal stroke written right to left is marked "direction"', async ({ app }) => {
  const strokes = reverseStroke(CORRECT_STROKES, 3);
  await app.startPractice('仁');
  await app.selectRadio('Step 2');

  await app.square.submitStrokes(strokes);

  await app.square.expectFail(['3画目 向き direction']);
  await app.square.expectStrokeColors(strokes, ['navy', 'navy', 'red', 'navy']);
});

test('6. a sweep that stops fails only while the ending check is on', async ({ app }) => {
  const strokes = appendDwell(CORRECT_STROKES, 1);
  await app.startPractice('仁');

  await app.square.submitStrokes(strokes);
  await app.square.expectFail(['1画目 とめ・はね・はらい ending (stop/sweep)']);

  await app.changeSetting('Ending check');
  await app.getButton('Clear').tap();
  await app.square.submitStrokes(strokes);
  await app.square.expectPass();
});

test('7. the same slightly displaced stroke fails on hard and passes on easy', async ({ app }) => {
  const strokes = replaceStroke(CORRECT_STROKES, 3, (stroke) =>
    stroke.map((sample) => ({ ...sample, y: sample.y + 9 })),
  );
  await app.startPractice('仁');
  await app.changeSetting('Hard');

  await app.square.submitStrokes(strokes);
  await app.square.expectFail(['3画目 形 shape']);

  await app.changeSetting('Easy');
  await app.square.checkInk();
  await app.square.expectPass();
});

test('8. an overlong stroke fails only while the overshoot check is on', async ({ app }) => {
  const strokes = extendStroke(CORRECT_STROKES, 3, 20);
  await app.startPractice('仁');

  await app.square.submitStrokes(strokes);
  await app.square.expectFail(['3画目 はみ出し overshoot']);

  await app.changeSetting('Overshoot check');
  await app.square.checkInk();
  await app.square.expectPass();
});

test('9. passing Step 3 after Steps 1 and 2 draws a flower and counts it', async ({
  app,
  page,
}) => {
  await app.launchApp({ demo: 'in-progress' });
  await app.list.expectFlowerCount(24);
  await expect(app.list.getTile('延')).toHaveAccessibleName('延、ステップ1・2 合格');
  await app.list.getTile('延').tap();
  await app.waitForTab('Practice');
  await app.square.writeStrokes(createCorrectStrokes('延'));
  await pauseClock(page);

  await app.square.checkInk();

  await app.square.expectPass();
  await advanceClockUntilVisible(app.getHeading('花まる！'));
  const drawing = await getBox(page.getByRole('dialog').locator('canvas').last());
  const initialPixelCount = await countPixels(page, drawing, 'rose');
  await expect(async () => {
    await page.clock.fastForward(150);
    expect(await countPixels(page, drawing, 'rose')).toBeGreaterThan(initialPixelCount + 3000);
  }).toPass();
  await page.clock.fastForward(6000);
  await page.clock.resume();
  await app.waitForTab('List');
  await expect(app.list.getTile('延')).toHaveAccessibleName(/花まる$/);
  await app.list.expectFlowerCount(25);
});

test('10. an unwritten last stroke is marked "missing stroke"', async ({ app }) => {
  const strokes = omitStroke(CORRECT_STROKES, 4);
  await app.startPractice('仁');
  await app.selectRadio('Step 3');

  await app.square.submitStrokes(strokes);

  await app.square.expectFail(['4画目 画が足りない missing stroke']);
  await app.square.expectStrokeColors(strokes, ['navy', 'navy', 'navy']);
});

test('11. Knowledge replays the strokes in order beside readings and usages', async ({
  app,
  page,
}) => {
  const { strokes, usages } = getKanji('片');
  await app.startPractice('片');
  await app.selectRadio('Knowledge');
  const square = await getBox(page.getByRole('img', { name: '「片」の書き順' }));
  const paths = strokes.map(({ points }) => points);

  const frames = await recordReplay(page, square, paths);

  expect(frames).toEqual(['', '1', '1 2', '1 2 3', '1 2 3 4']);
  await expect(page.getByTestId('fact-On')).toContainText('ヘン');
  await expect(page.getByTestId('fact-Kun')).toContainText('かた');
  for (const { word, reading } of usages) {
    await expect(page.getByLabel(`${word}、${reading}`)).toBeVisible();
  }
});

test('12. a confirmed reset returns every tile to blank', async ({ app }) => {
  await app.launchApp({ demo: 'in-progress' });
  await app.list.expectFlowerCount(24);

  await app.openFromSettings('Reset all progress');
  await app.confirmReset();
  await expect(app.getHeading('記録を消しました')).toBeVisible();
  await app.getButton('とじる Close').tap();

  await app.openTab('List');
  await app.list.expectFlowerCount(0);
  const tileNames = (await app.list.readSections()).flatMap((section) => section.tileNames);
  expect(tileNames.sort()).toEqual(BLANK_TILE_NAMES);
});
