import { appendDwell, replaceStroke } from '../../dev/handwriting/injectMistakes';
import { traceStroke } from '../../dev/handwriting/traceKanji';
import { getPolylineLength, interpolatePoint, slicePolyline } from '../../lib/geometry/polyline';
import { classifyEnding } from '../../lib/grading/classifyEnding';
import { measureEnding } from '../../lib/grading/measureEnding';
import { getModelBody } from '../../lib/grading/overlayStroke';
import { prepareStroke } from '../../lib/grading/prepareInk';
import { getKanji } from '../../lib/kanji/kanjiData';
import { gradeChangedTracing, listMismatches, listStrokeCases } from './gradingHelpers';

function retraceStroke({ ink, index }, points, displayEnding) {
  return replaceStroke(ink, index, () => traceStroke({ points, displayEnding }));
}

/** Appends a hook of 7 units toward the upper left. */
function addHook(kanjiId, index) {
  const { points } = getKanji(kanjiId).strokes[index - 1];
  const tip = { x: points.at(-1).x - 6, y: points.at(-1).y - 3.6 };
  return (ink) => retraceStroke({ ink, index }, [...points, tip], 'hook');
}

/** Returns a rightward stroke from `[timeMs, x]` pairs. */
function createLine(...samples) {
  return samples.map(([t, x]) => ({ t, x, y: 50 }));
}

describe.each([
  ['sweep', 'ends with a dwell', ({ ink, index }) => appendDwell(ink, index, 100)],
  [
    'stop',
    'is flicked',
    (strokeCase) => retraceStroke(strokeCase, strokeCase.stroke.points, 'sweep'),
  ],
  [
    'hook',
    'is left off',
    (strokeCase) => retraceStroke(strokeCase, getModelBody(strokeCase.stroke), 'stop'),
  ],
])('every %s that %s', (ending, _, createInk) => {
  const cases = listStrokeCases((stroke) => stroke.ending === ending);

  test.each([2, 3])('gives exactly one ending error in Step %i', (step) => {
    const getExpected = ({ index }) => [`${index} ending`];
    expect(listMismatches(cases, { createInk, getExpected, step })).toEqual([]);
  });

  test.each([2, 3])('passes Step %i with the ending check off', (step) => {
    expect(listMismatches(cases, { createInk, step, endingCheck: false })).toEqual([]);
  });
});

describe('hooks', () => {
  const hookedStrokes = listStrokeCases(({ hook }) => hook);

  test.each([0.7, 1.5])('passes every hook at %f times its length', (factor) => {
    const createInk = (strokeCase) => {
      const body = getModelBody(strokeCase.stroke);
      const tip = interpolatePoint(body.at(-1), strokeCase.stroke.points.at(-1), factor);
      return retraceStroke(strokeCase, [...body, tip], 'hook');
    };
    expect(listMismatches(hookedStrokes, { createInk })).toEqual([]);
  });

  test('passes every hook at 0.7 times its length from a finger that moves at 12 units/s', () => {
    const createInk = ({ ink, index, stroke }) => {
      const length = getPolylineLength(stroke.points) - 0.3 * stroke.hook.length;
      const points = slicePolyline(stroke.points, 0, length);
      return replaceStroke(ink, index, () => traceStroke({ ...stroke, points }, { speed: 12 }));
    };
    expect(listMismatches(hookedStrokes, { createInk })).toEqual([]);
  });

  test.each([
    ['己', 3],
    ['危', 6],
    ['乱', 7],
  ])('passes the upright hook of %s stroke %i when it leans outward', (kanjiId, index) => {
    const stroke = getKanji(kanjiId).strokes[index - 1];
    const tip = { x: stroke.points.at(-1).x + 2, y: stroke.points.at(-1).y };
    const { errors } = gradeChangedTracing(kanjiId, (ink) =>
      retraceStroke({ ink, index }, [...getModelBody(stroke), tip], 'hook'),
    );
    expect(errors).toEqual([]);
  });

  test('fails a hook to the wrong side', () => {
    const body = getModelBody(getKanji('寸').strokes[1]);
    const tip = { x: body.at(-1).x + 7, y: body.at(-1).y - 4 };
    const { errors } = gradeChangedTracing('寸', (ink) =>
      retraceStroke({ ink, index: 2 }, [...body, tip], 'hook'),
    );
    expect(errors).toMatchObject([{ strokeIndex: 2, kind: 'ending', detail: 'hookExpected' }]);
  });

  test.each([
    ['干', 3],
    ['机', 2],
    ['系', 5],
  ])(
    'returns an ending error, not a shape error, for a hook added to %s stroke %i',
    (kanjiId, index) => {
      const { errors } = gradeChangedTracing(kanjiId, addHook(kanjiId, index));
      expect(errors).toMatchObject([
        { strokeIndex: index, kind: 'ending', detail: 'hookUnexpected' },
      ]);
    },
  );

  test('passes a hook that closes a box', () => {
    expect(gradeChangedTracing('困', addHook('困', 2)).errors).toEqual([]);
  });
});

test('measures a stop on a short stroke whose final movement is within the sensor noise', () => {
  const stroke = createLine([0, 0], [66, 9], [119, 18.6], [140, 20]);
  expect(measureEnding(prepareStroke(stroke)).isStop).toBe(true);
});

describe('classifyEnding', () => {
  test('returns stop for exactly the traced strokes that stop', () => {
    const mismatches = listStrokeCases().filter(
      ({ ink, index, stroke }) =>
        (classifyEnding(ink[index - 1]) === 'stop') !== (stroke.displayEnding === 'stop'),
    );
    expect(mismatches.map(({ kanji, index }) => kanji.id + index)).toEqual([]);
  });

  test('returns hook for a flicked turn', () => {
    expect(classifyEnding(traceStroke(getKanji('寸').strokes[1]))).toBe('hook');
  });

  test.each([
    ['sweep', 'constant speed', createLine([0, 0], [300, 60])],
    ['sweep', 'slow, constant speed', createLine([0, 0], [6000, 60])],
    ['sweep', 'a final speed of 63% of the mean', createLine([0, 0], [762, 51], [1000, 60])],
    ['stop', 'a final speed of 57% of the mean', createLine([0, 0], [737, 51], [1000, 60])],
    ['sweep', 'a halt and then a flick', createLine([0, 0], [400, 54], [700, 54], [730, 60])],
    [
      'sweep',
      'a quick flick whose lift-off event is two frames late',
      createLine([0, 0], [50, 15], [83, 15]),
    ],
    ['stop', 'a dwell after a long, slow stroke', createLine([0, 0], [3000, 100], [3100, 100])],
    ['stop', 'a dwell and then a slip', createLine([0, 0], [200, 25], [350, 25], [360, 27.5])],
    ['stop', 'a single sample', createLine([0, 0])],
  ])('returns %s for %s', (expected, _, stroke) => {
    expect(classifyEnding(stroke)).toBe(expected);
  });
});
