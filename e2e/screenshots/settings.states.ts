import { expect } from '@playwright/test';

import { advanceClock, pauseClock } from '../support/animation';
import type { AppDriver } from '../support/AppDriver';
import { defineSequence } from './defineSequence';

async function openResetDialog(app: AppDriver, query: Record<string, string> = {}): Promise<void> {
  await app.launchApp({ demo: 'in-progress', ...query });
  await app.openFromSettings('Reset all progress');
  await expect(app.page.getByRole('dialog')).toBeVisible();
}

defineSequence([
  {
    name: 'settings',
    async enterState(app) {
      await app.launchApp();
      await app.openTab('Settings');
    },
  },
  { name: 'settings-end', scrollFraction: 1 },
  { name: 'about', enterState: (app) => app.getButton('About and licences').tap() },
  { name: 'about-end', scrollFraction: 1 },
  { name: 'about-licence', enterState: (app) => app.getButton('KanjiVG').tap() },
  {
    name: 'about-libraries',
    async enterState(app) {
      await app.getButton('もどる Back').tap();
      await app.getButton('Open-source libraries').tap();
    },
  },
]);

defineSequence([
  { name: 'reset-dialog', enterState: (app) => openResetDialog(app) },
  { name: 'reset-done', enterState: (app) => app.confirmReset() },
  {
    name: 'reset-failed',
    async enterState(app) {
      await openResetDialog(app, { storage: 'write-failure' });
      await app.confirmReset();
    },
  },
  {
    name: 'reset-holding',
    isClockPaused: true,
    async enterState(app) {
      await openResetDialog(app);
      await pauseClock(app.page);
      await app.startResetHold();
      await advanceClock(app.page, 1000);
    },
  },
]);
