import { extendStroke, replaceStroke, transformInk } from '../../dev/handwriting/injectMistakes';
import { getDistance, getPolylineLength } from '../../lib/geometry/polyline';
import { gradeChangedTracing, listMismatches, listStrokeCases } from './gradingHelpers';

const straightStrokes = listStrokeCases(
  ({ points }) => getDistance(points[0], points.at(-1)) > 0.95 * getPolylineLength(points),
);

describe.each([2, 3])('in Step %i, every straight stroke extended by 20 units', (step) => {
  const createInk = ({ ink, index }) => extendStroke(ink, index, 20);

  it('gives exactly one overshoot error', () => {
    const getExpected = ({ index }) => [`${index} overshoot`];
    expect(listMismatches(straightStrokes, { createInk, getExpected, step })).toEqual([]);
  });

  it('passes with the overshoot check off', () => {
    expect(listMismatches(straightStrokes, { createInk, step, overshootCheck: false })).toEqual([]);
  });
});

describe('an extension of 10 units in Step 3', () => {
  // In 胃, stroke 3 is the vertical inside 田, and stroke 5 the bar at which it stops.
  const extendVertical = (ink) => extendStroke(ink, 3, 10);

  it('fails through the stroke at which the model stops', () => {
    expect(gradeChangedTracing('胃', extendVertical).errors).toMatchObject([
      { strokeIndex: 3, kind: 'overshoot', detail: 'pastJunction' },
    ]);
  });

  it('passes when that stroke is written further away too', () => {
    const lowerBar = (ink) =>
      replaceStroke(ink, 5, (stroke) => transformInk([stroke], { f: 6 })[0]);
    expect(gradeChangedTracing('胃', (ink) => lowerBar(extendVertical(ink))).errors).toEqual([]);
  });

  it('passes into free space', () => {
    expect(gradeChangedTracing('若', (ink) => extendStroke(ink, 1, 10)).errors).toEqual([]);
  });
});
