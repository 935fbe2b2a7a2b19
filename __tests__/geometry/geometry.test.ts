import { array, assert, integer, property, record } from 'fast-check';

import { getMedian } from '../../lib/geometry/getMedian';
import { findIntersections } from '../../lib/geometry/intersection';
import { getDistanceToPolyline } from '../../lib/geometry/pointDistance';
import {
  getPolylineLength,
  getTurnAngle,
  resamplePolyline,
  slicePolyline,
} from '../../lib/geometry/polyline';
import { extendPolyline } from '../../lib/geometry/polylineEnds';
import { averageClusters, simplifyPolyline } from '../../lib/geometry/simplify';
import { invertTransform, transformPoint } from '../../lib/geometry/transform';

const RUN_OPTIONS = { seed: 109 };

const coordinate = integer({ min: 0, max: 109 });
const polyline = array(record({ x: coordinate, y: coordinate }), { minLength: 2, maxLength: 20 });
const createPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const corner = createPoints([0, 0], [20, 0], [20, 20]);

describe('resamplePolyline', () => {
  test('spaces points equally along the arc', () => {
    expect(resamplePolyline(corner, 5)).toEqual(
      createPoints([0, 0], [10, 0], [20, 0], [20, 10], [20, 20]),
    );
  });

  test('repeats the point of a polyline of zero length', () => {
    expect(resamplePolyline(createPoints([3, 4], [3, 4]), 3)).toEqual(
      createPoints([3, 4], [3, 4], [3, 4]),
    );
  });

  test('returns only points of the polyline', () => {
    assert(
      property(polyline, (points) =>
        resamplePolyline(points, 32).every((point) => getDistanceToPolyline(point, points) < 1e-9),
      ),
      RUN_OPTIONS,
    );
  });
});

test('slices a polyline to the requested arc length', () => {
  assert(
    property(polyline, (points) => {
      const length = getPolylineLength(points);
      expect(getPolylineLength(slicePolyline(points, 0.2 * length, 0.7 * length))).toBeCloseTo(
        0.5 * length,
      );
    }),
    RUN_OPTIONS,
  );
});

describe('simplifyPolyline', () => {
  test('keeps only the ends and the corner', () => {
    expect(simplifyPolyline(resamplePolyline(corner, 41), 1)).toEqual(corner);
  });

  test('stays within the tolerance of every point', () => {
    assert(
      property(polyline, (points) => {
        const simplified = simplifyPolyline(points, 5);
        return points.every((point) => getDistanceToPolyline(point, simplified) <= 5);
      }),
      RUN_OPTIONS,
    );
  });
});

test('averages a cluster of points into one', () => {
  const points = createPoints([0, 0], [10, 0.5], [10, -0.5], [20, 0]);
  expect(averageClusters(points, 2)).toEqual(createPoints([0, 0], [10, 0], [20, 0]));
});

describe('findIntersections', () => {
  test('returns crossings in the order of the first polyline', () => {
    const intersections = findIntersections(corner, createPoints([25, 15], [5, -5]));
    expect(intersections.map(({ arcLength }) => arcLength)).toEqual([10, 30]);
  });

  test('returns none for collinear segments', () => {
    expect(findIntersections(createPoints([0, 0], [9, 0]), createPoints([3, 0], [6, 0]))).toEqual(
      [],
    );
  });
});

test('extends a polyline along the direction of each end', () => {
  expect(extendPolyline(corner, 5)).toEqual([{ x: -5, y: 0 }, ...corner, { x: 20, y: 25 }]);
});

test('returns a positive angle for a clockwise turn on screen', () => {
  expect(getTurnAngle(...corner)).toBe(90);
});

test('undoes a transform with its inverse', () => {
  const transform = { a: 2, b: 1, c: -2, d: 3, e: 7, f: -4 };
  expect(
    transformPoint(transformPoint({ x: 5, y: 9 }, transform), invertTransform(transform)),
  ).toEqual({ x: 5, y: 9 });
});

test('returns the lower middle value as the median of an even count', () => {
  expect(getMedian([100, 2, 9, 30])).toBe(9);
});
