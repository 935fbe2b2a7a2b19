import { reverseStroke } from '../../dev/handwriting/injectMistakes';
import { advanceClock, pauseClock } from '../support/animation';
import { convertToPixels } from '../support/boxes';
import { createCorrectStrokes } from '../support/handwriting';
import { defineSequence } from './defineSequence';
import { openPracticeView, switchPracticeView } from './practiceViews';

const STROKES = createCorrectStrokes('我');

defineSequence([
  { name: 'step-1-empty', enterState: (app) => openPracticeView(app, '我', 'Step 1') },
  { name: 'step-1-writing', enterState: (app) => app.square.writeStrokes(STROKES.slice(0, 2)) },
  {
    name: 'step-1-second-touch',
    async enterState({ square, touchscreen }) {
      const box = await square.getBox();
      const penId = await touchscreen.startTouch(convertToPixels({ x: 36, y: 30 }, box));
      await touchscreen.moveTouch(penId, convertToPixels({ x: 36, y: 60 }, box));
      const fingerId = await touchscreen.startTouch(convertToPixels({ x: 90, y: 90 }, box));
      await touchscreen.endTouch(fingerId);
      await touchscreen.endTouch(penId);
    },
  },
  {
    name: 'step-1-hint',
    enterState: (app) => app.square.writeStrokes(reverseStroke(STROKES, 4).slice(2, 4)),
  },
  {
    name: 'step-1-finished',
    async enterState(app) {
      await app.getButton('Undo stroke').tap();
      await app.square.writeStrokes(STROKES.slice(3));
    },
  },
  { name: 'step-1-left-hand', enterState: (app) => app.changeSetting('Left') },
]);

defineSequence([
  { name: 'step-2-empty', enterState: (app) => openPracticeView(app, '我', 'Step 2') },
  { name: 'step-3-empty', enterState: (app) => app.selectRadio('Step 3') },
  { name: 'step-3-writing', enterState: (app) => app.square.writeStrokes(STROKES.slice(0, 4)) },
  { name: 'step-3-long-prompt', enterState: (app) => switchPracticeView(app, '券', 'Step 3') },
]);

defineSequence([
  { name: 'step-1-last-kanji', enterState: (app) => openPracticeView(app, '論', 'Step 1') },
  { name: 'step-1-dense-kanji', enterState: (app) => switchPracticeView(app, '臓', 'Step 1') },
  {
    name: 'step-1-show-order',
    isClockPaused: true,
    async enterState(app) {
      await pauseClock(app.page);
      await app.getButton('Show order').tap();
      await advanceClock(app.page, 4000);
    },
  },
]);

defineSequence([
  { name: 'knowledge-finished', enterState: (app) => openPracticeView(app, '映', 'Knowledge') },
  { name: 'knowledge-middle', scrollFraction: 0.5 },
  { name: 'knowledge-end', scrollFraction: 1 },
  {
    name: 'knowledge-stepping',
    scrollFraction: 0,
    enterState: (app) => app.getButton('Forward').click({ clickCount: 5 }),
  },
  { name: 'knowledge-left-hand', enterState: (app) => app.changeSetting('Left') },
]);

defineSequence([
  {
    name: 'knowledge-many-readings',
    enterState: (app) => openPracticeView(app, '納', 'Knowledge'),
  },
  {
    name: 'knowledge-missing-reading',
    enterState: (app) => switchPracticeView(app, '臓', 'Knowledge'),
  },
  { name: 'knowledge-dense-kanji-end', scrollFraction: 1 },
  {
    name: 'knowledge-playing',
    isClockPaused: true,
    scrollFraction: 0,
    async enterState(app) {
      await pauseClock(app.page);
      await app.getButton('Replay').tap();
      await advanceClock(app.page, 4000);
    },
  },
]);
