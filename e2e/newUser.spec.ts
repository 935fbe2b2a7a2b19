import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { createCorrectStrokes } from './support/handwriting';

for (const kanjiId of ['臓', '我', '宇']) {
  test(`${kanjiId} goes from a blank tile to a flower that survives a restart`, async ({ app }) => {
    const strokes = createCorrectStrokes(kanjiId);
    const floweredTileName = `${kanjiId}、ステップ1・2・3 合格、花まる`;
    await app.startFirstPractice(kanjiId);

    for (const step of ['Step 1', 'Step 2']) {
      await expect(app.getRadio(step)).toBeChecked();
      await app.square.submitStrokes(strokes);
      await app.square.expectPass();
      await app.getButton('Next step').tap();
    }
    await expect(app.getRadio('Step 3')).toBeChecked();
    await app.square.submitStrokes(strokes);

    await app.waitForTab('List');
    await expect(app.list.getTile(kanjiId)).toHaveAccessibleName(floweredTileName);

    await app.launchApp();

    await app.list.expectFlowerCount(1);
    await app.list.searchKanji(kanjiId);
    await expect(app.list.getTile(kanjiId)).toHaveAccessibleName(floweredTileName);
  });
}
