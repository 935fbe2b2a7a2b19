import { advanceClock, advanceClockUntilVisible, pauseClock } from '../support/animation';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { createCorrectStrokes } from '../support/handwriting';
import { defineSequence } from './defineSequence';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** Passes the one step that the current kanji lacks, and pauses once the flower is drawn. */
async function earnFlower(app: AppDriver, kanjiId: string): Promise<void> {
  await app.waitForTab('Practice');
  await app.square.writeStrokes(createCorrectStrokes(kanjiId));
  await pauseClock(app.page);
  await app.square.checkInk();
  await advanceClockUntilVisible(app.getButton('Back to List'));
  await advanceClock(app.page, 2700);
}

defineSequence([
  {
    name: 'flower',
    isClockPaused: true,
    async enterState(app) {
      await app.launchApp({ demo: 'in-progress' });
      await app.list.getTile('延').tap();
      await earnFlower(app, '延');
    },
  },
  {
    name: 'list-new-flower',
    async enterState(app) {
      await app.getButton('Back to List').tap();
      await advanceClock(app.page, 3000);
      await app.page.clock.resume();
      await app.waitForTab('List');
    },
  },
]);

defineSequence([
  {
    name: 'flower-complete',
    isClockPaused: true,
    async enterState(app) {
      await app.launchApp({ demo: 'almost-complete' });
      await app.getButton('Continue').tap();
      await earnFlower(app, '亡');
    },
  },
]);
