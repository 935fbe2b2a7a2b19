import * as fc from 'fast-check';

import { MAX_STROKE_COUNT } from '../../lib/ink/writingSession';
import {
  decodeStroke,
  ENCODED_STROKE_PATTERN,
  encodeStrokes,
  MAX_STORED_SAMPLE_COUNT,
} from '../../lib/storage/strokeCodec';

const ROUNDING_MARGIN = 1e-9;

const coordinate = fc.integer({ min: -50_000, max: 160_000 }).map((value) => value / 1000);
const sample = fc.record({ t: fc.nat(600_000), x: coordinate, y: coordinate });
const strokeList = fc.array(fc.array(sample, { minLength: 1, maxLength: 25 }), {
  minLength: 1,
  maxLength: 20,
});

function roundTripStrokes(strokes) {
  return encodeStrokes(strokes).map(decodeStroke);
}

/** A diagonal line at 250 Hz that rests for 200 ms before lift-off. */
function createStroke(sampleCount) {
  const movement = Array.from({ length: sampleCount - 1 }, (_, index) => ({
    t: 4 * index,
    x: index / 10,
    y: index / 10,
  }));
  return [...movement, { ...movement.at(-1), t: movement.at(-1).t + 200 }];
}

test('keeps every position within 0.05 units', () => {
  fc.assert(
    fc.property(strokeList, (strokes) => {
      const decoded = roundTripStrokes(strokes).flat();
      const deviations = strokes
        .flat()
        .flatMap(({ x, y }, index) => [
          Math.abs(decoded[index].x - x),
          Math.abs(decoded[index].y - y),
        ]);
      expect(Math.max(...deviations)).toBeLessThan(0.05 + ROUNDING_MARGIN);
    }),
    { seed: 1 },
  );
});

test('keeps every time, relative to the first sample', () => {
  fc.assert(
    fc.property(strokeList, (strokes) => {
      const decodedTimes = roundTripStrokes(strokes)
        .flat()
        .map(({ t }) => t);
      expect(decodedTimes).toEqual(strokes.flat().map(({ t }) => t - strokes[0][0].t));
    }),
    { seed: 1 },
  );
});

test('keeps stylus pressure', () => {
  const strokes = [
    [
      { t: 0, x: 1, y: 2, pressure: 0.62 },
      { t: 8, x: 3, y: 4, pressure: 0 },
    ],
  ];

  expect(roundTripStrokes(strokes)).toEqual(strokes);
});

test('encodes any number, finite or not, as text that passes the schema', () => {
  const stroke = fc.array(fc.record({ t: fc.double(), x: fc.double(), y: fc.double() }));
  fc.assert(
    fc.property(stroke, (samples) => ENCODED_STROKE_PATTERN.test(encodeStrokes([samples])[0])),
    { seed: 1 },
  );
});

test('never keeps more than MAX_STORED_SAMPLE_COUNT samples', () => {
  const sampleCounts = fc.array(fc.integer({ min: 2, max: 300 }), {
    maxLength: MAX_STROKE_COUNT,
    size: 'max',
  });
  fc.assert(
    fc.property(
      sampleCounts,
      (counts) =>
        roundTripStrokes(counts.map(createStroke)).flat().length <= MAX_STORED_SAMPLE_COUNT,
    ),
    { seed: 1 },
  );
});

test('keeps touch-down and the dwell of a downsampled stroke', () => {
  const stroke = createStroke(1000);
  const [decoded] = roundTripStrokes([stroke]);

  expect([decoded[0], ...decoded.slice(-2)]).toEqual([stroke[0], ...stroke.slice(-2)]);
});
