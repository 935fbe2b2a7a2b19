import { transformInk } from '../../dev/handwriting/injectMistakes';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { getDistance } from '../../lib/geometry/polyline';
import { IDENTITY_TRANSFORM, transformPoint } from '../../lib/geometry/transform';
import { getKanji } from '../../lib/kanji/kanjiData';
import { STEPS } from '../../types/practice';
import { STRICTNESS_LEVELS } from '../../types/settings';
import {
  gradeChangedTracing,
  listErrors,
  listErrorsOfAllKanji,
  listPassingKanji,
} from './gradingHelpers';

const traceTransformed = (transform) => (kanji) => transformInk(traceKanji(kanji), transform);

describe.each([30, 60, 120])('a tracing sampled at %i Hz', (sampleRateHz) => {
  const settings = STEPS.flatMap((step) =>
    STRICTNESS_LEVELS.map((strictness) => ({ step, strictness })),
  );

  test.each(settings)('passes Step $step on $strictness', (options) => {
    const createInk = (kanji) =>
      traceKanji(kanji, { sampleRateHz, seed: settings.indexOf(options) });
    expect(listErrorsOfAllKanji(createInk, options)).toEqual([]);
  });
});

describe('in Step 3', () => {
  test.each([
    [0.6, 0, 0],
    [0.6, 43, 43],
    [0.8, 21, 0],
  ])('passes the model at scale %f and offset (%i, %i)', (scale, e, f) => {
    expect(
      listErrorsOfAllKanji(traceTransformed({ a: scale, d: scale, e, f }), { step: 3 }),
    ).toEqual([]);
  });

  test.each([-5, 5])('passes the model rotated by %i degrees', (degrees) => {
    const [cosine, sine] = [Math.cos, Math.sin].map((compute) =>
      compute((degrees * Math.PI) / 180),
    );
    const rotation = { a: cosine, b: sine, c: -sine, d: cosine };
    expect(listErrorsOfAllKanji(traceTransformed(rotation), { step: 3 })).toEqual([]);
  });

  test.each([-5, 5])('passes the model sheared by %i degrees', (degrees) => {
    const shear = { c: Math.tan((degrees * Math.PI) / 180) };
    expect(listErrorsOfAllKanji(traceTransformed(shear), { step: 3 })).toEqual([]);
  });

  test('passes a radical that is written smaller and higher than the rest', () => {
    const shrinkRadical = (ink) => [
      ...transformInk(ink.slice(0, 7), { a: 0.8, d: 0.75 }),
      ...ink.slice(7),
    ];
    expect(gradeChangedTracing('誌', shrinkRadical).errors).toEqual([]);
  });

  test.each([
    ['mirrored', { a: -1, e: 109 }],
    ['quarter-turned', { a: 0, b: 1, c: -1, d: 0, e: 109 }],
  ])('fails a %s character', (_, transform) => {
    const options = { step: 3, strictness: 'easy', endingCheck: false, overshootCheck: false };
    expect(listPassingKanji(traceTransformed(transform), options)).toEqual([]);
  });

  test('returns a modelToInk that positions the model on the ink', () => {
    const { modelToInk } = gradeChangedTracing('若', (ink) =>
      transformInk(ink, { a: 0.6, d: 0.6, e: 30, f: 10 }),
    );
    expect(
      getDistance(transformPoint({ x: 100, y: 100 }, modelToInk), { x: 90, y: 70 }),
    ).toBeLessThan(1);
  });
});

describe('in Step 2', () => {
  const displacements = [
    { e: 8.5, f: 0 },
    { e: 0, f: -8.5 },
    { e: 6, f: 6 },
  ];

  test.each(displacements)('passes a tracing displaced by ($e, $f) on easy', (transform) => {
    expect(listErrorsOfAllKanji(traceTransformed(transform), { strictness: 'easy' })).toEqual([]);
  });

  test.each(displacements)('fails a tracing displaced by ($e, $f) on hard', (transform) => {
    expect(listPassingKanji(traceTransformed(transform), { strictness: 'hard' })).toEqual([]);
  });

  test('returns the identity as modelToInk', () => {
    const { modelToInk } = gradeChangedTracing('若', (ink) => transformInk(ink, { e: 5 }), 2);
    expect(modelToInk).toEqual(IDENTITY_TRANSFORM);
  });
});

describe('the size check', () => {
  const kanji = getKanji('若');

  test.each(STEPS)(
    'returns only tooSmall for a character under 40%% of the grid in Step %i',
    (step) => {
      const ink = transformInk(traceKanji(kanji), { a: 0.42, d: 0.42, e: 30, f: 30 });
      expect(listErrors(kanji, ink, { step })).toEqual(['0 tooSmall']);
    },
  );

  test('returns tooSmall for an unfinished character at too small a scale', () => {
    const ink = transformInk(traceKanji(kanji).slice(0, 5), { a: 0.3, d: 0.3 });
    expect(listErrors(kanji, ink, { step: 3 })).toEqual(['0 tooSmall']);
  });
});
