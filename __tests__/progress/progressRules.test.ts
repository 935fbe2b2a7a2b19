import * as fc from 'fast-check';

import { getDestinationAfterPass } from '../../lib/progress/getDestinationAfterPass';
import {
  countFlowers,
  findFirstUnpassedStep,
  findLastPractisedKanjiId,
  isDifficultKanji,
} from '../../lib/progress/progressRules';
import { STEPS } from '../../types/practice';
import { createProgress, createRecord, createRecordWithPasses } from '../support/createProgress';

test('sets the flower exactly when each step has a pass, whatever the order and the fails', () => {
  const attempt = fc.record({
    step: fc.constantFrom(...STEPS),
    result: fc.constantFrom('pass', 'fail'),
  });
  fc.assert(
    fc.property(fc.array(attempt, { minLength: 1 }), (attempts) => {
      const passes = attempts.filter(({ result }) => result === 'pass');
      expect(createRecord(attempts).flower).toBe(
        new Set(passes.map(({ step }) => step)).size === 3,
      );
    }),
    { seed: 1 },
  );
});

test('counts an error kind once per check', () => {
  const errors = [1, 2].map((strokeIndex) => ({ strokeIndex, kind: 'order' }));

  expect(createRecord(Array(3).fill({ result: 'fail', errors })).errorCountsByKind).toEqual({
    order: 3,
  });
});

test.each([
  [[], 1],
  [[1, 3], 2],
  [[1, 2], 3],
  [[1, 2, 3], undefined],
])('after passing steps %j the first unpassed step is %p', (steps, expectedStep) => {
  expect(findFirstUnpassedStep(createRecordWithPasses(steps))).toBe(expectedStep);
});

test.each([
  [[], false],
  [['fail', 'fail'], false],
  [['fail', 'pass', 'fail', 'pass', 'fail'], true],
  [['fail', 'fail', 'fail', 'pass', 'pass', 'pass'], false],
])('after the results %j isDifficultKanji is %p', (results, expected) => {
  expect(isDifficultKanji(createRecord(results.map((result) => ({ result }))))).toBe(expected);
});

test('counts only kanji with a flower', () => {
  expect(
    countFlowers({ 宇: createRecordWithPasses([1, 2, 3]), 我: createRecordWithPasses([1, 2]) }),
  ).toBe(1);
});

test('finds the kanji with the latest check', () => {
  const progress = createProgress({ 宇: [{ createdAt: 200 }], 我: [{ createdAt: 100 }] });

  expect(findLastPractisedKanjiId(progress)).toBe('宇');
});

test.each([
  [1, [], 2],
  [1, [2], 2],
  [2, [], 3],
  [3, [], 1],
  [3, [1], 2],
  [3, [1, 2], 'flower'],
  [1, [2, 3], 'flower'],
  [2, [1, 3], 'flower'],
  [1, [1, 2, 3], 2],
  [3, [1, 2, 3], 'flower'],
])('a pass of step %i after steps %j leads to %s', (step, passedSteps, expected) => {
  expect(getDestinationAfterPass(createRecordWithPasses(passedSteps), step)).toBe(expected);
});
