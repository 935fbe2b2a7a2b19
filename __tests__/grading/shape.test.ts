import {
  moveStroke,
  replaceStroke,
  straightenStroke,
  zigzagStroke,
} from '../../dev/handwriting/injectMistakes';
import { traceKanji, traceStroke } from '../../dev/handwriting/traceKanji';
import { getDistance, getPolylineLength } from '../../lib/geometry/polyline';
import { getModelBody } from '../../lib/grading/overlayStroke';
import { getKanji } from '../../lib/kanji/kanjiData';
import { buildModelStrokes } from '../../scripts/data/strokes/buildStrokes';
import { gradeChangedTracing, listErrors, listMismatches, listStrokeCases } from './gradingHelpers';

const getExpected = ({ index }) => [`${index} shape`];
const movePoints = (points, deltaX, deltaY) =>
  points.map(({ x, y }) => ({ x: x + deltaX, y: y + deltaY }));

/** Returns the Step 3 errors of a tracing in which one stroke follows changed points. */
function gradeChangedStroke(kanjiId, index, changePoints) {
  const stroke = getKanji(kanjiId).strokes[index - 1];
  const traceChanged = () => traceStroke({ ...stroke, points: changePoints(stroke.points) });
  return gradeChangedTracing(kanjiId, (ink) => replaceStroke(ink, index, traceChanged)).errors;
}

test('returns exactly one shape error for a zigzag along every long stroke', () => {
  const longStrokes = listStrokeCases(({ points }) => getPolylineLength(points) >= 50);
  const createInk = ({ ink, index }) => zigzagStroke(ink, index, 8);
  expect(listMismatches(longStrokes, { createInk, getExpected, step: 3 })).toEqual([]);
});

test('returns exactly one shape error for every long corner that is cut to a diagonal', () => {
  const corneredStrokes = listStrokeCases((stroke) => {
    const body = getModelBody(stroke);
    const length = getPolylineLength(body);
    return (
      !stroke.isCornerOptional && length >= 35 && getDistance(body[0], body.at(-1)) < 0.8 * length
    );
  });
  const createInk = ({ ink, index }) => straightenStroke(ink, index);
  expect(listMismatches(corneredStrokes, { createInk, getExpected, step: 3 })).toEqual([]);
});

test.each([
  ['displaced', '誌', 13, (points) => movePoints(points, 0, 20)],
  ['tooShort', '宣', 9, (points) => points.slice(11, 21)],
  ['slanted', '誌', 3, ([start]) => [start, ...movePoints([start], 6, 14)]],
  ['cornerExpected', '宇', 3, (points) => [points[0], points.at(-1)]],
  [
    'cornerUnexpected',
    '宣',
    4,
    (points) => [points[0], ...movePoints([points[16]], 0, -15), points.at(-1)],
  ],
  ['crossingExpected', '宙', 6, (points) => points.filter(({ y }) => y > 56)],
])('returns the detail %s for a change to %s stroke %i', (detail, kanjiId, index, changePoints) => {
  expect(gradeChangedStroke(kanjiId, index, changePoints)).toMatchObject([
    { strokeIndex: index, kind: 'shape', detail },
  ]);
});

test.each([
  ['裏', 11],
  ['忘', 5],
  ['存', 5],
])('returns cornerExpected for the chord of the hooked %s stroke %i', (kanjiId, index) => {
  const { errors } = gradeChangedTracing(kanjiId, (ink) => straightenStroke(ink, index));
  expect(errors).toMatchObject([{ strokeIndex: index, detail: 'cornerExpected' }]);
});

test.each([
  ['胃', 1, { x: 0, y: 22 }],
  ['宇', 1, { x: -22, y: 0 }],
  ['恩', 7, { x: 22, y: 0 }],
  ['我', 1, { x: 22, y: 0 }],
  ['灰', 4, { x: -22, y: 0 }],
])('fails Step 3 when %s stroke %i alone is displaced by %j', (kanjiId, index, offset) => {
  const { errors } = gradeChangedTracing(kanjiId, (ink) => moveStroke(ink, index, offset));
  expect(errors).toMatchObject([{ strokeIndex: index, kind: 'shape', detail: 'displaced' }]);
});

test('returns contactExpected for a stroke that starts far short of another', () => {
  const detachVertical = (ink) =>
    moveStroke(moveStroke(ink, 4, { x: 0, y: -13 }), 5, { x: 0, y: 13 });
  expect(gradeChangedTracing('庁', detachVertical).errors).toMatchObject([
    { strokeIndex: 5, kind: 'shape', detail: 'contactExpected' },
  ]);
});

test('ignores the ticks of a pen that lands and lifts while moving', () => {
  const addTicks = (points) => [
    ...movePoints([points[0]], 6, -3),
    ...points,
    ...movePoints([points.at(-1)], -3, 1.5),
  ];
  expect(gradeChangedStroke('誌', 3, addTicks)).toEqual([]);
});

describe.each([2, 3])('look-alikes in Step %i', (step) => {
  test.each([
    ['千', '干', '1 direction'],
    ['于', '干', '3 ending'],
    ['巳', '己', '3 overshoot'],
    ['已', '己', '3 overshoot'],
    ['字', '宇', '5 order'],
    ['因', '困', '4 missing'],
    ['苦', '若', '4 order'],
    ['考', '孝', '7 missing'],
    ['幻', '幼', '5 missing'],
  ])('fails %s for %s with the error "%s"', (writtenId, kanjiId, expectedError) => {
    const ink = traceKanji({ strokes: buildModelStrokes(writtenId) });
    expect(listErrors(getKanji(kanjiId), ink, { step })).toContain(expectedError);
  });

  test('fails 専 with a dot', () => {
    const kanji = getKanji('専');
    const dot = traceStroke({
      points: [
        { x: 74, y: 7 },
        { x: 82, y: 14 },
      ],
      displayEnding: 'stop',
    });
    expect(listErrors(kanji, [...traceKanji(kanji), dot], { step })).toEqual(['10 extra']);
  });
});
