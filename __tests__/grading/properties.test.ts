import {
  array,
  assert,
  boolean,
  constantFrom,
  double,
  integer,
  oneof,
  property,
  record,
} from 'fast-check';

import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { traceKanji, traceStroke } from '../../dev/handwriting/traceKanji';
import { gradeAttempt } from '../../lib/grading/gradeAttempt';
import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';
import { STEPS } from '../../types/practice';
import { STRICTNESS_LEVELS } from '../../types/settings';
import { gradeChangedTracing } from './gradingHelpers';

const RUN_OPTIONS = { seed: 191, numRuns: 300 };

const inputFields = {
  kanji: constantFrom(...ALL_KANJI.map(({ id }) => id)).map(getKanji),
  step: constantFrom(...STEPS),
  settings: record({
    strictness: constantFrom(...STRICTNESS_LEVELS),
    endingCheck: boolean(),
    overshootCheck: boolean(),
  }),
};

/** The drift ranges from neat to illegible, so that verdicts fall on both sides of each threshold. */
const driftingInput = record({
  ...inputFields,
  seed: integer({ min: 0, max: 1000 }),
  drift: integer({ min: 2, max: 14 }),
}).map(({ seed, drift, ...input }) => ({
  ...input,
  strokes: traceKanji(input.kanji, { seed, drift }),
}));

/** Few distinct values give repeated points, equal timestamps and exactly straight lines. */
const coordinate = oneof(constantFrom(0, 50, 109), double({ min: -1e9, max: 1e9, noNaN: true }));
const degenerateStroke = array(
  record({ t: constantFrom(0, 16, 500), x: coordinate, y: coordinate }),
);
const degenerateInput = record({
  ...inputFields,
  strokes: array(degenerateStroke, { maxLength: 25 }),
});

function isPass(input, settings = {}) {
  return gradeAttempt({ ...input, settings: { ...input.settings, ...settings } }).result === 'pass';
}

test.each([
  [{ strictness: 'hard' }, { strictness: 'normal' }],
  [{ strictness: 'normal' }, { strictness: 'easy' }],
  [{ endingCheck: true }, { endingCheck: false }],
  [{ overshootCheck: true }, { overshootCheck: false }],
])('keeps a pass when the settings change from %j to %j', (stricter, easier) => {
  assert(
    property(driftingInput, (input) => !isPass(input, stricter) || isPass(input, easier)),
    RUN_OPTIONS,
  );
});

test('never passes random scribbles of the right stroke count', () => {
  const point = record({ x: integer({ min: 0, max: 109 }), y: integer({ min: 0, max: 109 }) });
  const polylines = array(array(point, { minLength: 2, maxLength: 6 }), {
    minLength: 19,
    maxLength: 19,
  });
  const easiest = { strictness: 'easy', endingCheck: false, overshootCheck: false };
  assert(
    property(record(inputFields), polylines, (input, paths) => {
      const strokes = paths
        .slice(0, input.kanji.strokeCount)
        .map((points) => traceStroke({ points, displayEnding: 'stop' }));
      return !isPass({ ...input, strokes }, easiest);
    }),
    RUN_OPTIONS,
  );
});

test('returns a finite modelToInk for degenerate ink', () => {
  assert(
    property(degenerateInput, (input) =>
      Object.values(gradeAttempt(input).modelToInk).every(Number.isFinite),
    ),
    RUN_OPTIONS,
  );
});

test('returns at most one error for each written stroke', () => {
  assert(
    property(oneof(driftingInput, degenerateInput), (input) => {
      const errors = gradeAttempt(input).errors.filter(({ kind }) => kind !== 'missing');
      return new Set(errors.map(({ strokeIndex }) => strokeIndex)).size === errors.length;
    }),
    RUN_OPTIONS,
  );
});

test('does not modify its input', () => {
  assert(
    property(driftingInput, (input) => {
      const before = JSON.stringify(input);
      gradeAttempt(input);
      return JSON.stringify(input) === before;
    }),
    { ...RUN_OPTIONS, numRuns: 50 },
  );
});

test('passes a tracing in which every sample is repeated', () => {
  const repeatSamples = (ink) => ink.map((stroke) => stroke.flatMap((sample) => [sample, sample]));
  expect(gradeChangedTracing('臓', repeatSamples).errors).toEqual([]);
});

test('passes a tracing with up to 2,000 samples in a stroke', () => {
  const kanji = getKanji('臓');
  const strokes = traceKanji(kanji, { sampleRateHz: 2000 });
  expect(gradeAttempt({ kanji, strokes, step: 3, settings: DEFAULT_SETTINGS }).errors).toEqual([]);
});

test('marks the surplus of 60 strokes as extra', () => {
  const { errors } = gradeChangedTracing('干', (ink) => Array(20).fill(ink).flat());
  expect(errors.filter(({ kind }) => kind === 'extra')).toHaveLength(57);
});
