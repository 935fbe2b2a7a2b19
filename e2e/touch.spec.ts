import { expect } from '@playwright/test';

import { convertToPixels, getBox, getBoxCentre } from './support/boxes';
import { test } from './support/fixtures';
import { createCorrectStrokes } from './support/handwriting';

const CORRECT_STROKES = createCorrectStrokes('仁');
/** A fast right-to-left drag across the square, in 109-box units. */
const SWIPE = [95, 85, 70, 50, 30, 10].map((x, index) => ({ t: 20 * index, x, y: 100 }));

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(async ({ app }) => {
  await app.startPractice('仁');
});

test('a swipe inside the square writes a stroke and does not move the tabs', async ({ app }) => {
  const square = await app.square.getBox();
  const [start, ...moves] = SWIPE.map((sample) => convertToPixels(sample, square));

  const touchId = await app.touchscreen.startTouch(start);
  for (const position of moves) {
    await app.touchscreen.moveTouch(touchId, position);
    expect(await app.square.getBox()).toEqual(square);
  }
  await app.touchscreen.endTouch(touchId);

  await app.square.expectStrokeCount(1);
  await expect(app.getTab('Practice')).toHaveAttribute('aria-selected', 'true');
});

test('the same swipe outside the square opens the next tab', async ({ app }) => {
  const square = await app.square.getBox();
  const { y } = getBoxCentre(await getBox(app.getHeading(/^仁/)));

  await app.touchscreen.playSamples(
    SWIPE.map((sample) => ({ t: sample.t, x: convertToPixels(sample, square).x, y })),
  );

  await expect(app.getTab('Settings')).toHaveAttribute('aria-selected', 'true');
});

test('a second touch cancels the stroke in progress', async ({ app, page }) => {
  const { touchscreen } = app;
  const square = await app.square.getBox();
  const [start, ...moves] = SWIPE.map((sample) => convertToPixels(sample, square));
  const penId = await touchscreen.startTouch(start);
  for (const position of moves) await touchscreen.moveTouch(penId, position);
  await app.square.expectStrokeColors([SWIPE], ['navy']);

  const fingerId = await touchscreen.startTouch(getBoxCentre(square));
  await touchscreen.endTouch(fingerId);
  await touchscreen.endTouch(penId);

  await expect(page.getByText('2か所に ふれたよ')).toBeVisible();
  await app.square.expectStrokeColors([SWIPE], ['white']);
  await app.square.submitStrokes(CORRECT_STROKES);
  await app.square.expectPass();
});

test('a palm that rests on the square is ignored', async ({ app }) => {
  const palmPosition = convertToPixels({ x: 100, y: 100 }, await app.square.getBox());

  const palmId = await app.touchscreen.startTouch(palmPosition);
  await app.square.writeStrokes(CORRECT_STROKES);
  await app.touchscreen.endTouch(palmId);
  await app.square.checkInk();

  await app.square.expectPass();
});

test('rotation keeps the ink on the model', async ({ app, page }) => {
  await app.square.writeStrokes(CORRECT_STROKES.slice(0, 2));

  await page.setViewportSize({ width: 844, height: 390 });

  // In landscape the square moves to the right half.
  await expect.poll(async () => (await app.square.getBox()).x).toBeGreaterThan(844 / 2);
  await app.square.expectStrokeColors(CORRECT_STROKES, ['navy', 'navy', 'rose', 'pink']);
  await app.square.submitStrokes(CORRECT_STROKES.slice(2));
  await app.square.expectPass();
});
