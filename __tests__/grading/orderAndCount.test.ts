import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import {
  addExtraDot,
  joinStrokes,
  omitStroke,
  reverseStroke,
  splitStroke,
  swapStrokes,
} from '../../dev/handwriting/injectMistakes';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { gradeLatestStroke } from '../../lib/grading/gradeLatestStroke';
import { getKanji } from '../../lib/kanji/kanjiData';
import { gradeChangedTracing, listErrors, listMismatches, listStrokeCases } from './gradingHelpers';

const allStrokes = listStrokeCases();
const allButLastStrokes = allStrokes.filter(({ kanji, index }) => index < kanji.strokeCount);

describe('order', () => {
  test.each([
    { step: 2, strictness: 'easy' },
    { step: 3, strictness: 'normal' },
  ])('marks exactly the two strokes of every swap in Step $step on $strictness', (options) => {
    const mismatches = listMismatches(allButLastStrokes, {
      createInk: ({ ink, index }) => swapStrokes(ink, index),
      getExpected: ({ index }) => [`${index} order`, `${index + 1} order`],
      ...options,
    });
    expect(mismatches).toEqual([]);
  });

  test('marks only the moved stroke when the first stroke is written last', () => {
    const { errors } = gradeChangedTracing('若', ([first, ...rest]) => [...rest, first]);
    expect(errors).toEqual([{ strokeIndex: 8, modelStrokeIndex: 1, kind: 'order' }]);
  });

  test('does not mark the stroke between two exchanged strokes', () => {
    const { errors } = gradeChangedTracing('若', ([first, second, third, ...rest]) => [
      third,
      second,
      first,
      ...rest,
    ]);
    expect(errors.map(({ strokeIndex }) => strokeIndex)).toEqual([1, 3]);
  });
});

describe.each([2, 3])('in Step %i', (step) => {
  test('returns exactly one direction error for every reversed stroke', () => {
    const mismatches = listMismatches(allStrokes, {
      createInk: ({ ink, index }) => reverseStroke(ink, index),
      getExpected: ({ index }) => [`${index} direction`],
      step,
    });
    expect(mismatches).toEqual([]);
  });

  test('returns exactly one missing error for every omitted stroke', () => {
    const mismatches = listMismatches(allStrokes, {
      createInk: ({ ink, index }) => omitStroke(ink, index),
      getExpected: ({ index }) => [`${index} missing`],
      step,
    });
    expect(mismatches).toEqual([]);
  });

  test('returns only missing errors for every correct prefix', () => {
    const mismatches = listMismatches(allButLastStrokes, {
      createInk: ({ ink, index }) => ink.slice(0, index),
      getExpected: ({ kanji, index }) =>
        kanji.strokes.slice(index).map((stroke) => `${stroke.index} missing`),
      step,
    });
    expect(mismatches).toEqual([]);
  });
});

describe('stroke count', () => {
  test('returns exactly one extra error for a dot added to every kanji', () => {
    const lastStrokes = allStrokes.filter(({ kanji, index }) => index === kanji.strokeCount);
    const mismatches = listMismatches(lastStrokes, {
      createInk: ({ ink }) => addExtraDot(ink),
      getExpected: ({ index }) => [`${index + 1} extra`],
      step: 3,
    });
    expect(mismatches).toEqual([]);
  });

  test('does not pair a stray dot with a distant omitted stroke', () => {
    const kanji = getKanji('若');
    expect(listErrors(kanji, omitStroke(addExtraDot(traceKanji(kanji)), 5))).toEqual([
      '8 extra',
      '5 missing',
    ]);
  });

  test.each([
    ['降', 1],
    ['孝', 5],
    ['退', 8],
    ['延', 6],
  ])('names the joined strokes when %s has stroke %i joined to the next', (kanjiId, index) => {
    const { errors } = gradeChangedTracing(kanjiId, (ink) => joinStrokes(ink, index));
    expect(errors).toMatchObject([
      { kind: 'missing', detail: 'joined', modelStrokeIndex: index + 1 },
    ]);
  });

  test('names the model stroke that was written in two parts', () => {
    const { errors } = gradeChangedTracing('困', (ink) => splitStroke(ink, 2));
    expect(errors).toMatchObject([{ kind: 'extra', detail: 'split', modelStrokeIndex: 2 }]);
  });

  test('ignores taps and empty strokes', () => {
    const tap = [
      { t: 0, x: 5, y: 5 },
      { t: 50, x: 7.9, y: 5 },
    ];
    expect(gradeChangedTracing('若', (ink) => [tap, [], ...ink]).result).toBe('pass');
  });

  test('returns every stroke as missing when there is no ink', () => {
    expect(listErrors(getKanji('干'), [], { step: 3 })).toEqual([
      '1 missing',
      '2 missing',
      '3 missing',
    ]);
  });
});

describe('gradeLatestStroke', () => {
  const gradeInStep1 = (kanji, strokes) =>
    gradeLatestStroke({ kanji, strokes, step: 1, settings: DEFAULT_SETTINGS });

  test('returns no error after every correct stroke', () => {
    const errors = allStrokes.map(({ kanji, ink, index }) =>
      gradeInStep1(kanji, ink.slice(0, index)),
    );
    expect(new Set(errors)).toEqual(new Set([undefined]));
  });

  test('returns an order error whenever the next stroke is skipped', () => {
    const kinds = allButLastStrokes.map(
      ({ kanji, ink, index }) => gradeInStep1(kanji, omitStroke(ink, index).slice(0, index))?.kind,
    );
    expect(new Set(kinds)).toEqual(new Set(['order']));
  });

  test('does not repeat the error of an earlier stroke', () => {
    const kanji = getKanji('若');
    expect(gradeInStep1(kanji, reverseStroke(traceKanji(kanji), 1).slice(0, 2))).toBeUndefined();
  });
});
