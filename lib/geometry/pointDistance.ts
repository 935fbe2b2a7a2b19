import type { Point } from '../../types/geometry';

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
