import { EXAMPLE_KANJI_IDS } from '../../components/panels/howToWrite/exampleKanji';
import { appendDwell } from '../../dev/handwriting/injectMistakes';
import type { Ending } from '../../types/stroke';
import type { AppDriver } from '../support/AppDriver';
import { getBox } from '../support/boxes';
import { createCorrectStrokes } from '../support/handwriting';
import { defineSequence } from './defineSequence';

async function traceExample(app: AppDriver, ending: Ending, dwellMs = 0): Promise<void> {
  const lastStrokeOnly = createCorrectStrokes(EXAMPLE_KANJI_IDS[ending]).slice(-1);
  const [stroke] = appendDwell(lastStrokeOnly, 1, dwellMs);
  const square = await getBox(app.page.getByTestId(`${ending}-square`));
  await app.square.writeStroke(stroke, square);
}

defineSequence([
  {
    name: 'how-to-write',
    async enterState(app) {
      await app.launchApp();
      await app.getTab('Practice').tap();
      await app.getButton('Got it').waitFor();
    },
  },
  {
    name: 'how-to-write-tried',
    async enterState(app) {
      await traceExample(app, 'stop');
      await traceExample(app, 'hook');
      await traceExample(app, 'sweep', 200);
    },
  },
  {
    name: 'step-1-first-kanji',
    async enterState(app) {
      await app.getButton('Got it').tap();
      await app.waitForTab('Practice');
    },
  },
]);
