import {
  appendDwell,
  joinStrokes,
  omitStroke,
  swapStrokes,
} from '../../dev/handwriting/injectMistakes';
import { describeError } from '../../lib/grading/describeError';
import { gradeChangedTracing } from './gradingHelpers';

function describeMistake(kanjiId, changeInk) {
  return gradeChangedTracing(kanjiId, changeInk).errors.map(describeError);
}

test('tells when each misordered stroke is written', () => {
  expect(describeMistake('若', (ink) => swapStrokes(ink, 4))).toEqual([
    'この線は 5画目に書くよ',
    'この線は 4画目に書くよ',
  ]);
});

test('names the missing stroke', () => {
  expect(describeMistake('若', (ink) => omitStroke(ink, 3))).toEqual(['3画目も わすれずに書こう']);
});

test('names the two strokes to write separately', () => {
  expect(describeMistake('降', (ink) => joinStrokes(ink, 1))).toEqual([
    '1画目と2画目は 分けて書こう',
  ]);
});

test('names the expected ending', () => {
  expect(describeMistake('若', (ink) => appendDwell(ink, 4))).toEqual(['さいごは はらおう']);
});
