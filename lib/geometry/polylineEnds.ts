import type { Point } from '../../types/geometry';
import type { StrokeEnd } from '../../types/stroke';
import { getPointAtLength } from './polyline';
import { getDirection, movePoint } from './vector';

/** Length over which an end's direction is measured: long enough to span a serif or a slip. */
const DIRECTION_SPAN = 10;

/** Returns the points in the order that begins at `end`. */
export function orderFromEnd(points: readonly Point[], end: StrokeEnd): readonly Point[] {
  return end === 'start' ? points : points.slice().reverse();
}

/** Returns the unit vector along which the polyline would continue past `end`. */
export function getOutwardDirection(points: readonly Point[], end: StrokeEnd): Point {
  const ordered = orderFromEnd(points, end);
  return getDirection(getPointAtLength(ordered, DIRECTION_SPAN), ordered[0]);
}

/** Continues the polyline by `length` at both ends. */
export function extendPolyline(points: readonly Point[], length: number): Point[] {
  return [
    movePoint(points[0], getOutwardDirection(points, 'start'), length),
    ...points,
    movePoint(points[points.length - 1], getOutwardDirection(points, 'end'), length),
  ];
}
