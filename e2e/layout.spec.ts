import { expect } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { getBox } from './support/boxes';
import { test } from './support/fixtures';
import { createCorrectStrokes } from './support/handwriting';
import { formatViewport, VIEWPORTS } from './support/viewports';

const MIN_SQUARE_SIZE = 280;
const MIN_TARGET_SIZE = 44;
const BUTTON_NAMES = ['Previous kanji', 'Next kanji', 'Undo stroke', 'Clear', 'Show order'];
const RADIO_NAMES = ['Step 1', 'Step 2', 'Step 3', 'Knowledge'];

async function expectPracticeToFit(app: AppDriver, mainButtonName: string) {
  const controls = [
    ...[...BUTTON_NAMES, mainButtonName].map((name) => app.getButton(name)),
    ...RADIO_NAMES.map((name) => app.getRadio(name)),
  ];
  for (const locator of [app.square.canvas, ...controls]) {
    const minSize = locator === app.square.canvas ? MIN_SQUARE_SIZE : MIN_TARGET_SIZE;
    await expect(locator).toBeInViewport({ ratio: 1 });
    // A button is slightly smaller while it shows its pressed state.
    await expect(async () => {
      const { width, height } = await getBox(locator);
      expect(Math.min(width, height), `size of ${locator}`).toBeGreaterThanOrEqual(minSize);
    }).toPass();
  }
}

for (const viewport of VIEWPORTS) {
  test.describe(formatViewport(viewport), () => {
    test.use({ viewport });

    test('the square and all buttons fit, and a verdict does not move the square', async ({
      app,
    }) => {
      await app.startPractice('亡');
      await app.square.writeStrokes(createCorrectStrokes('亡').slice(0, 1));

      for (const hand of ['Right', 'Left']) {
        await test.step(`${hand} hand`, async () => {
          if (hand === 'Left') await app.changeSetting(hand);
          await expectPracticeToFit(app, 'Check');
          const square = await app.square.getBox();

          await app.square.checkInk();

          await expectPracticeToFit(app, 'Try again');
          expect(await app.square.getBox()).toEqual(square);
        });
      }
    });
  });
}
