import { extendStroke, moveStroke } from '../../dev/handwriting/injectMistakes';
import { traceKanji, traceStroke } from '../../dev/handwriting/traceKanji';
import { getDistance, getPolylineLength } from '../../lib/geometry/polyline';
import { getKanji } from '../../lib/kanji/kanjiData';
import { buildModelStrokes } from '../../scripts/data/strokes/buildStrokes';
import { gradeChangedTracing, listErrors, listMismatches, listStrokeCases } from './gradingHelpers';

const straightStrokes = listStrokeCases(
  ({ points }) => getDistance(points[0], points.at(-1)) > 0.95 * getPolylineLength(points),
);

describe.each([2, 3])('in Step %i, every straight stroke extended by 20 units', (step) => {
  const createInk = ({ ink, index }) => extendStroke(ink, index, 20);

  test('gives exactly one overshoot error', () => {
    const getExpected = ({ index }) => [`${index} overshoot`];
    expect(listMismatches(straightStrokes, { createInk, getExpected, step })).toEqual([]);
  });

  test('passes with the overshoot check off', () => {
    expect(listMismatches(straightStrokes, { createInk, step, overshootCheck: false })).toEqual([]);
  });
});

describe('an extension of 10 units in Step 3', () => {
  // In 胃, stroke 3 is the vertical inside 田, and stroke 5 the bar at which it stops.
  const extendVertical = (ink) => extendStroke(ink, 3, 10);

  test('fails through the stroke at which the model stops', () => {
    expect(gradeChangedTracing('胃', extendVertical).errors).toMatchObject([
      { strokeIndex: 3, kind: 'overshoot', detail: 'pastJunction' },
    ]);
  });

  test('passes when that stroke is written further away too', () => {
    const lowerBar = (ink) => moveStroke(ink, 5, { x: 0, y: 6 });
    expect(gradeChangedTracing('胃', (ink) => lowerBar(extendVertical(ink))).errors).toEqual([]);
  });

  test('fails through a stroke that the model does not meet', () => {
    // The bar of 扌 is written further right, so that its extension runs through 比.
    const moveBar = (ink) => moveStroke(ink, 1, { x: 8, y: 0 });
    const { errors } = gradeChangedTracing('批', (ink) => extendStroke(moveBar(ink), 1, 10));
    expect(errors).toMatchObject([{ strokeIndex: 1, kind: 'overshoot', detail: 'pastJunction' }]);
  });

  test('passes into free space', () => {
    expect(gradeChangedTracing('若', (ink) => extendStroke(ink, 1, 10)).errors).toEqual([]);
  });
});

test('passes a displaced stroke that leaves a corner open', () => {
  const moveSide = (ink) => moveStroke(ink, 6, { x: -4, y: -7 });
  expect(gradeChangedTracing('背', moveSide).errors).toEqual([]);
});

describe.each([2, 3])('two bars on one stem in Step %i', (step) => {
  test.each([
    ['土', '士', '3 overshoot'],
    ['士', '土', '1 overshoot'],
    ['末', '未', '1 overshoot'],
    ['未', '末', '2 overshoot'],
  ])('fails %s for %s with the error "%s"', (writtenId, kanjiId, expectedError) => {
    const ink = traceKanji({ strokes: buildModelStrokes(writtenId) });
    const kanji = { strokes: buildModelStrokes(kanjiId) };
    expect(listErrors(kanji, ink, { step })).toContain(expectedError);
  });

  test('fails 誌 with 土 for 士', () => {
    const kanji = getKanji('誌');
    const [upperBar, , lowerBar] = kanji.strokes.slice(7);
    const traceWithSpan = (bar, otherBar) => {
      const points = bar.points.map(({ y }, index) => ({ x: otherBar.points[index].x, y }));
      return traceStroke({ ...bar, points });
    };
    const ink = traceKanji(kanji);
    ink[7] = traceWithSpan(upperBar, lowerBar);
    ink[9] = traceWithSpan(lowerBar, upperBar);
    expect(listErrors(kanji, ink, { step })).toEqual(['10 overshoot']);
  });
});
