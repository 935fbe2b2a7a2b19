import * as fc from 'fast-check';

import { traceStroke } from '../../dev/handwriting/traceKanji';
import { getBoundingBox, resamplePolyline } from '../../lib/geometry/polyline';
import { getInkOutline, INK_WIDTH } from '../../lib/ink/inkOutline';
import { isPointFilled } from './isPointFilled';

const BAR_POINTS = resamplePolyline(
  [
    { x: 20, y: 50 },
    { x: 90, y: 50 },
  ],
  32,
);
/** Inside a blunt end of the bar, and outside a tapered one. */
const SHOULDER_POINT = { x: 89.5, y: 51.5 };

function writeBar(displayEnding) {
  return traceStroke(
    { points: BAR_POINTS, displayEnding },
    { jitter: 0, drift: 0, tremor: 0, slip: 0 },
  );
}

function measureWidth(stroke) {
  const { y0, y1 } = getBoundingBox(getInkOutline(stroke).filter(({ x }) => x > 50 && x < 60));
  return y1 - y0;
}

function applyPressure(stroke, getPressure) {
  return stroke.map((sample) => ({ ...sample, pressure: getPressure(sample) }));
}

test('draws a finger stroke as wide as the live ink', () => {
  expect(measureWidth(writeBar('stop'))).toBeCloseTo(INK_WIDTH);
});

test('ends blunt after a stop', () => {
  expect(isPointFilled(SHOULDER_POINT, getInkOutline(writeBar('stop')))).toBe(true);
});

test('tapers the same path after a flick', () => {
  expect(isPointFilled(SHOULDER_POINT, getInkOutline(writeBar('sweep')))).toBe(false);
});

test('widens with stylus pressure', () => {
  const lightWidth = measureWidth(applyPressure(writeBar('stop'), () => 0.1));
  const heavyWidth = measureWidth(applyPressure(writeBar('stop'), () => 0.9));

  expect(heavyWidth).toBeGreaterThan(1.5 * lightWidth);
});

test('keeps a stop blunt when the pressure falls at lift-off', () => {
  const stroke = applyPressure(writeBar('stop'), ({ x }) => (x > 89.9 ? 0 : 0.5));

  expect(isPointFilled({ x: 90.2, y: 51.5 }, getInkOutline(stroke))).toBe(true);
});

test('bounds the outline of a very long scribble', () => {
  const scribble = Array.from({ length: 200 }, (_, index) => ({
    t: index,
    x: 1000 * (index % 2),
    y: index / 2,
  }));

  expect(getInkOutline(scribble).length).toBeLessThan(20_000);
});

test('returns finite vertices for repeated points, equal times and points outside the square', () => {
  const coordinate = fc.constantFrom(-50, 0, 0.001, 50, 51, 200);
  const sample = fc.record({ t: fc.constant(0), x: coordinate, y: coordinate });

  fc.assert(
    fc.property(fc.array(sample, { minLength: 1, maxLength: 12 }), (stroke) =>
      getInkOutline(stroke).every(({ x, y }) => Number.isFinite(x + y)),
    ),
    { seed: 1 },
  );
});
