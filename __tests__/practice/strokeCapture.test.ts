import * as fc from 'fast-check';

import { MIN_STROKE_LENGTH } from '../../constants/grid';
import { getPolylineLength } from '../../lib/geometry/polyline';
import {
  applyPointerInput,
  type Contacts,
  getLiveSamples,
  MAX_SAMPLE_COUNT,
  type PointerInput,
} from '../../lib/ink/strokeCapture';

const PEN = 0;
const PALM = 1;

type PointerStep = [type: PointerInput['type'], id: number, x: number];

/** Events are 10 ms apart. A sample's y is its pointer's id. */
function captureSteps(steps: PointerStep[]) {
  let contacts: Contacts = [];
  const results = steps.map(([type, id, x], index) => {
    // The UI runtime can receive frozen objects.
    contacts.forEach((contact) => Object.freeze(Object.freeze(contact).samples));
    const sample = { t: 10 * index, x, y: id };
    const result = applyPointerInput(Object.freeze(contacts), { type, id, sample });
    contacts = result.contacts;
    return result;
  });
  const strokes = results.flatMap(({ finishedStroke }) => (finishedStroke ? [finishedStroke] : []));
  return {
    strokes,
    xValues: strokes.map((stroke) => stroke.map(({ x }) => x)),
    startCount: results.filter(({ isStrokeStarted }) => isStrokeStarted).length,
    cancelCount: results.filter(({ isStrokeCancelled }) => isStrokeCancelled).length,
    liveSamples: getLiveSamples(contacts),
  };
}

const PEN_START: PointerStep[] = [
  ['down', PEN, 10],
  ['move', PEN, 20],
];
const PEN_END: PointerStep[] = [
  ['move', PEN, 30],
  ['up', PEN, 30],
];
const PEN_STROKE = [...PEN_START, ...PEN_END];
const PEN_X_VALUES = [10, 20, 30, 30];

test('records a stroke from touch-down to lift-off', () => {
  expect(captureSteps(PEN_STROKE).xValues).toEqual([PEN_X_VALUES]);
});

test('draws ink from touch-down', () => {
  expect(captureSteps([['down', PEN, 10]]).liveSamples).toHaveLength(1);
});

test.each([
  { distance: 2.9, strokeCount: 0 },
  { distance: 3, strokeCount: 1 },
])('makes $strokeCount strokes of a $distance-unit contact', ({ distance, strokeCount }) => {
  const { strokes } = captureSteps([
    ['down', PEN, 10],
    ['up', PEN, 10 + distance],
  ]);

  expect(strokes).toHaveLength(strokeCount);
});

test('ignores a palm that lands first and trembles', () => {
  const tremor = [91, 89, 91, 89].map((x): PointerStep => ['move', PALM, x]);

  const { xValues } = captureSteps([
    ['down', PALM, 90],
    ...tremor,
    ...PEN_START,
    ...tremor,
    ...PEN_END,
  ]);

  expect(xValues).toEqual([PEN_X_VALUES]);
});

test('keeps the stroke when a resting palm lifts', () => {
  const { xValues } = captureSteps([
    ['down', PALM, 90],
    ...PEN_START,
    ['up', PALM, 90],
    ...PEN_END,
  ]);

  expect(xValues).toEqual([PEN_X_VALUES]);
});

test('ignores a resting palm that slides between two strokes', () => {
  const { xValues } = captureSteps([
    ['down', PALM, 90],
    ...PEN_STROKE,
    ['move', PALM, 70],
    ...PEN_STROKE,
    ['up', PALM, 70],
  ]);

  expect(xValues).toEqual([PEN_X_VALUES, PEN_X_VALUES]);
});

test('discards the stroke when a second touch lands', () => {
  const result = captureSteps([...PEN_START, ['down', PALM, 90], ...PEN_END, ['up', PALM, 60]]);

  expect(result).toMatchObject({ strokes: [], cancelCount: 1 });
});

test('discards the stroke when a resting contact starts to move', () => {
  const result = captureSteps([['down', PALM, 90], ...PEN_START, ['move', PALM, 80], ...PEN_END]);

  expect(result).toMatchObject({ strokes: [], cancelCount: 1 });
});

test('draws no fragment after the second touch lifts', () => {
  const result = captureSteps([
    ...PEN_START,
    ['down', PALM, 90],
    ['up', PALM, 90],
    ['move', PEN, 50],
  ]);

  expect(result.liveSamples).toBeUndefined();
});

test('records the next stroke while the second touch still rests', () => {
  const { xValues } = captureSteps([...PEN_START, ['down', PALM, 90], ...PEN_END, ...PEN_STROKE]);

  expect(xValues).toEqual([PEN_X_VALUES]);
});

describe.each([MAX_SAMPLE_COUNT - 1, MAX_SAMPLE_COUNT, 5000])(
  'a stroke of %i moves',
  (moveCount) => {
    const moves = Array.from({ length: moveCount }, (_, index): PointerStep => [
      'move',
      PEN,
      index,
    ]);
    const [stroke] = captureSteps([['down', PEN, 0], ...moves, ['up', PEN, moveCount]]).strokes;

    test('is thinned to the sample limit', () => {
      expect(stroke.length).toBeLessThanOrEqual(MAX_SAMPLE_COUNT);
    });

    test('keeps its first sample and its final interval', () => {
      const times = [stroke[0], ...stroke.slice(-2)].map(({ t }) => t);

      expect(times).toEqual([0, 10 * moveCount, 10 * (moveCount + 1)]);
    });
  },
);

describe('for any touches of three pointers', () => {
  const stepsArbitrary = fc
    .array(fc.tuple(fc.nat(2), fc.nat(12), fc.boolean()), { maxLength: 40, size: 'max' })
    .map((choices) => {
      const downIds = new Set<number>();
      const steps = choices.map(([id, x, isLifted]): PointerStep => {
        if (downIds.has(id) && !isLifted) return ['move', id, x];
        if (downIds.delete(id)) return ['up', id, x];
        downIds.add(id);
        return ['down', id, x];
      });
      return [...steps, ...[...downIds].map((id): PointerStep => ['up', id, 0])];
    });
  const assertProperty = (predicate: (steps: PointerStep[]) => void) =>
    fc.assert(fc.property(stepsArbitrary, predicate), { seed: 1, numRuns: 300 });

  test('a stroke holds the samples of one pointer', () => {
    assertProperty((steps) => {
      for (const stroke of captureSteps(steps).strokes) {
        expect(new Set(stroke.map(({ y }) => y)).size).toBe(1);
      }
    });
  });

  test('no stroke is shorter than the tap limit', () => {
    assertProperty((steps) => {
      for (const stroke of captureSteps(steps).strokes) {
        expect(getPolylineLength(stroke)).toBeGreaterThanOrEqual(MIN_STROKE_LENGTH);
      }
    });
  });

  test('each started stroke is either finished or cancelled', () => {
    assertProperty((steps) => {
      const { startCount, cancelCount, strokes } = captureSteps(steps);
      expect(strokes.length + cancelCount).toBe(startCount);
    });
  });

  test('the next stroke is recorded', () => {
    assertProperty((steps) => {
      expect(captureSteps([...steps, ...PEN_STROKE]).xValues.at(-1)).toEqual(PEN_X_VALUES);
    });
  });
});
