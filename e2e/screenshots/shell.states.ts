import { expect } from '@playwright/test';

import { advanceClockUntilVisible, pauseClock } from '../support/animation';
import { test } from '../support/fixtures';
import { createCorrectStrokes } from '../support/handwriting';
import { defineSequence } from './defineSequence';

test.use({ allowedError: /Injected fault in playHaptic/ });

defineSequence([
  { name: 'banner-list', enterState: (app) => app.launchApp({ storage: 'unavailable' }) },
  {
    name: 'banner-practice',
    enterState: (app) => app.startFirstPractice('我', { storage: 'unavailable' }),
  },
]);

defineSequence([
  {
    name: 'toast',
    isClockPaused: true,
    async enterState(app) {
      await app.launchApp({ demo: 'in-progress', storage: 'write-failure' });
      await app.openKanji('亡');
      await app.square.writeStrokes(createCorrectStrokes('亡'));
      await pauseClock(app.page);
      await app.square.checkInk();
      await advanceClockUntilVisible(app.page.getByRole('alert'));
    },
  },
]);

defineSequence([
  {
    name: 'error-boundary',
    async enterState(app) {
      await app.launchApp({ demo: 'almost-complete', haptics: 'failure' });
      await app.openKanji('亡');
      await app.square.submitStrokes(createCorrectStrokes('亡'));
      await expect(app.page.getByText('Something went wrong')).toBeVisible();
    },
  },
]);
