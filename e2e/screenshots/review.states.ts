import { expect } from '@playwright/test';

import { swapStrokes } from '../../dev/handwriting/injectMistakes';
import { advanceClock, pauseClock } from '../support/animation';
import type { AppDriver } from '../support/AppDriver';
import { createCorrectStrokes } from '../support/handwriting';
import { defineSequence } from './defineSequence';
import { showVerdict } from './practiceViews';

async function openReport(app: AppDriver, query?: Record<string, string>): Promise<void> {
  await app.launchApp(query);
  await app.openFromSettings('Progress report');
}

async function replayAttempt(app: AppDriver, kanjiId: string, elapsedMs: number): Promise<void> {
  await app.getButton(kanjiId).tap();
  await expect(app.getButton('Replay')).toBeVisible();
  await pauseClock(app.page);
  await app.getButton('Replay').tap();
  await advanceClock(app.page, elapsedMs);
}

defineSequence([
  {
    name: 'quiz-question',
    async enterState(app) {
      await app.launchApp({ demo: 'complete' });
      await app.getButton('Review').tap();
    },
  },
  { name: 'quiz-pass', enterState: (app) => showVerdict(app, createCorrectStrokes('胃')) },
  {
    name: 'quiz-fail',
    async enterState(app) {
      await app.getButton('Next question').tap();
      await showVerdict(app, swapStrokes(createCorrectStrokes('異'), 3));
    },
  },
  {
    name: 'quiz-results',
    async enterState(app) {
      for (const kanjiId of '遺域宇') {
        await app.getButton('Next question').tap();
        await showVerdict(app, createCorrectStrokes(kanjiId));
      }
      await app.getButton('See results').tap();
    },
  },
]);

defineSequence([
  {
    name: 'quiz-empty',
    async enterState(app) {
      // Without a flower List has no Review card, so only a link leads here.
      await app.page.goto('/quiz');
      await app.getButton('Back to List').waitFor();
    },
  },
  { name: 'report-empty', enterState: (app) => openReport(app) },
]);

defineSequence([
  { name: 'report', enterState: (app) => openReport(app, { demo: 'in-progress' }) },
  { name: 'report-end', scrollFraction: 1 },
  {
    name: 'report-practised',
    scrollFraction: 1,
    enterState: (app) => app.selectRadio('Practised'),
  },
  {
    name: 'report-replay-playing',
    isClockPaused: true,
    async enterState(app) {
      await app.selectRadio('Difficult');
      await replayAttempt(app, '我', 2500);
    },
  },
  {
    name: 'report-replay-finished',
    isClockPaused: true,
    enterState: (app) => advanceClock(app.page, 20_000),
  },
]);

defineSequence([
  { name: 'report-full-history', enterState: (app) => openReport(app, { demo: 'full-history' }) },
  {
    name: 'report-full-history-attempts',
    isClockPaused: true,
    enterState: (app) => replayAttempt(app, '胃', 20_000),
  },
]);
