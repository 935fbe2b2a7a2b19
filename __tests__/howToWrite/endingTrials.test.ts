import * as fc from 'fast-check';

import { EXAMPLE_KANJI_IDS } from '../../components/panels/howToWrite/exampleKanji';
import { traceStroke } from '../../dev/handwriting/traceKanji';
import { classifyEnding } from '../../lib/grading/classifyEnding';
import { getKanji } from '../../lib/kanji/kanjiData';
import { getTrialLayout } from '../../lib/layout/trialLayout';

/** The space for the cards, from a small phone in either orientation to a large tablet. */
const area = fc.oneof(
  fc.record({
    width: fc.integer({ min: 328, max: 1000 }),
    height: fc.integer({ min: 390, max: 1200 }),
  }),
  fc.record({
    width: fc.integer({ min: 560, max: 1300 }),
    height: fc.integer({ min: 260, max: 800 }),
  }),
);
const fontScale = fc.constantFrom(1, 1.3);

test.each(Object.entries(EXAMPLE_KANJI_IDS))(
  'reads any tracing of the %s example as that ending',
  (ending, kanjiId) => {
    const traceOptions = fc.record({ seed: fc.nat(), speed: fc.integer({ min: 60, max: 220 }) });
    fc.assert(
      fc.property(traceOptions, (options) => {
        const stroke = traceStroke(getKanji(kanjiId).strokes.at(-1), options);

        expect(classifyEnding(stroke)).toBe(ending);
      }),
      { seed: 1 },
    );
  },
);

test('fits three squares with their padding into any area', () => {
  fc.assert(
    fc.property(area, fontScale, (size, scale) => {
      const { hasColumns, squareSize, padding, gap } = getTrialLayout(size, scale);

      expect(3 * (squareSize + 2 * padding) + 2 * gap).toBeLessThanOrEqual(
        hasColumns ? size.width : size.height,
      );
    }),
    { seed: 1 },
  );
});

test('keeps each square at least 100 points wide', () => {
  fc.assert(
    fc.property(area, fontScale, (size, scale) => {
      expect(getTrialLayout(size, scale).squareSize).toBeGreaterThanOrEqual(100);
    }),
    { seed: 1 },
  );
});
