import type { Point } from '../../types/geometry';
import { getDistance } from './polyline';

/** Returns Infinity when `points` is empty. */
export function getNearestDistance(position: Point, points: Point[]): number {
  return points.reduce(
    (nearest, point) => Math.min(nearest, getDistance(position, point)),
    Infinity,
  );
}

export function getDistanceToSegment(point: Point, from: Point, to: Point): number {
  const segmentX = to.x - from.x;
  const segmentY = to.y - from.y;
  const offsetX = point.x - from.x;
  const offsetY = point.y - from.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY || 1;
  const fraction = Math.min(
    Math.max((offsetX * segmentX + offsetY * segmentY) / squaredLength, 0),
    1,
  );
  const deltaX = offsetX - fraction * segmentX;
  const deltaY = offsetY - fraction * segmentY;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getDistanceToPolyline(point: Point, points: readonly Point[]): number {
  let distance = Infinity;
  for (let index = 1; index < points.length; index++) {
    distance = Math.min(distance, getDistanceToSegment(point, points[index - 1], points[index]));
  }
  return distance;
}
