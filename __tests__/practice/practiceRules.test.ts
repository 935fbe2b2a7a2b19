import { getKanji } from '../../lib/kanji/kanjiData';
import { selectHeaderReadings } from '../../lib/kanji/selectHeaderReadings';
import { applyAttempt } from '../../lib/progress/applyAttempt';
import { getDestinationAfterPass } from '../../lib/progress/getDestinationAfterPass';
import type { Step } from '../../types/practice';
import type { Progress } from '../../types/progress';

test.each<[Step, Step[], Step | 'flower']>([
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
  const progress = passedSteps.reduce<Progress | undefined>(
    (record, passedStep) =>
      applyAttempt(record, {
        kanjiId: '宇',
        step: passedStep,
        result: 'pass',
        errors: [],
        createdAt: 0,
      }),
    undefined,
  );

  expect(getDestinationAfterPass(progress, step)).toBe(expected);
});

test('the header omits readings taught after elementary school', () => {
  expect(selectHeaderReadings(getKanji('我'), Infinity)).toEqual(['われ']);
});

test('the header omits whole readings that do not fit', () => {
  expect(selectHeaderReadings(getKanji('縮'), 11)).toEqual(['シュク', 'ちぢむ']);
});
