import {
  addExtraDot,
  appendDwell,
  extendStroke,
  omitStroke,
  reverseStroke,
  swapStrokes,
} from '../../dev/handwriting/injectMistakes';
import type { InkStroke } from '../../types/ink';
import { advanceClock, pauseClock } from '../support/animation';
import type { AppDriver } from '../support/AppDriver';
import { createCorrectStrokes } from '../support/handwriting';
import { defineSequence } from './defineSequence';
import { openPracticeView, showVerdict } from './practiceViews';

const STROKES = createCorrectStrokes('我');
const SMALL_STROKES = createCorrectStrokes('仁').map((stroke) =>
  stroke.map(({ t, x, y }) => ({ t, x: 33 + 0.4 * x, y: 33 + 0.4 * y })),
);

async function retryWithStrokes(app: AppDriver, strokes: InkStroke[]): Promise<void> {
  await app.getButton('Clear').tap();
  await showVerdict(app, strokes);
}

defineSequence([
  {
    name: 'verdict-pass',
    async enterState(app) {
      await openPracticeView(app, '我', 'Step 2');
      await showVerdict(app, STROKES);
    },
  },
  {
    name: 'verdict-one-error',
    enterState: (app) => retryWithStrokes(app, appendDwell(STROKES, 6)),
  },
  {
    name: 'verdict-many-errors',
    enterState: (app) => retryWithStrokes(app, addExtraDot([...STROKES].reverse())),
  },
  {
    name: 'verdict-demonstration-offer',
    enterState: (app) => retryWithStrokes(app, extendStroke(STROKES, 2, 20)),
  },
]);

defineSequence([
  {
    name: 'verdict-missing-stroke',
    async enterState(app) {
      await openPracticeView(app, '我', 'Step 3');
      await showVerdict(app, omitStroke(STROKES, 6));
    },
  },
  {
    name: 'verdict-three-errors',
    enterState: (app) => retryWithStrokes(app, reverseStroke(swapStrokes(STROKES, 4), 2)),
  },
  {
    name: 'verdict-replay',
    isClockPaused: true,
    async enterState(app) {
      await pauseClock(app.page);
      await app.square.errorBubbles.nth(1).tap();
      await advanceClock(app.page, 1200);
    },
  },
]);

defineSequence([
  {
    name: 'verdict-too-small',
    async enterState(app) {
      await openPracticeView(app, '仁', 'Step 3');
      await showVerdict(app, SMALL_STROKES);
    },
  },
  {
    name: 'verdict-left-hand',
    async enterState(app) {
      await app.changeSetting('Left');
      await retryWithStrokes(app, swapStrokes(createCorrectStrokes('仁'), 1));
    },
  },
]);
