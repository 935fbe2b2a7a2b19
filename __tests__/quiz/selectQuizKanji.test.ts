import * as fc from 'fast-check';

import { isDifficultKanji } from '../../lib/progress/progressRules';
import { selectQuizKanji } from '../../lib/progress/selectQuizKanji';
import { createProgress, DIFFICULT_CHECKS, FLOWER_CHECKS } from '../support/createProgress';

function setCheckTime(checks, createdAt) {
  return checks.map((check) => ({ ...check, createdAt }));
}

const checksArbitrary = fc
  .tuple(
    fc.constantFrom([{ step: 1 }], FLOWER_CHECKS, DIFFICULT_CHECKS, [
      ...FLOWER_CHECKS,
      ...DIFFICULT_CHECKS,
    ]),
    fc.nat(100),
  )
  .map(([checks, createdAt]) => setCheckTime(checks, createdAt));
const progressArbitrary = fc
  .dictionary(fc.constantFrom(...'胃異遺域宇映延沿恩我灰拡'), checksArbitrary)
  .map(createProgress);

test('orders difficult kanji first, then flowers, each least recently practised first', () => {
  const progress = createProgress({
    胃: setCheckTime(FLOWER_CHECKS, 2),
    異: setCheckTime(DIFFICULT_CHECKS, 4),
    遺: setCheckTime(FLOWER_CHECKS, 1),
    域: setCheckTime(DIFFICULT_CHECKS, 3),
  });

  expect(selectQuizKanji(progress)).toEqual(['域', '異', '遺', '胃']);
});

test('excludes a kanji that is neither difficult nor flowered', () => {
  expect(selectQuizKanji(createProgress({ 宇: [{ step: 1 }, { step: 2 }] }))).toEqual([]);
});

test('selects five distinct kanji, or every candidate when there are fewer', () => {
  fc.assert(
    fc.property(progressArbitrary, (progress) => {
      const candidates = Object.values(progress).filter(
        (record) => record.flower || isDifficultKanji(record),
      );

      const kanjiIds = selectQuizKanji(progress);

      expect(kanjiIds).toHaveLength(Math.min(5, candidates.length));
      expect(new Set(kanjiIds).size).toBe(kanjiIds.length);
    }),
    { seed: 1 },
  );
});

test('omits a difficult kanji only in favour of other difficult kanji', () => {
  fc.assert(
    fc.property(progressArbitrary, (progress) => {
      const difficultCount = Object.values(progress).filter(isDifficultKanji).length;

      const records = selectQuizKanji(progress).map((kanjiId) => progress[kanjiId]);

      expect(records.filter(isDifficultKanji)).toHaveLength(Math.min(5, difficultCount));
    }),
    { seed: 1 },
  );
});
