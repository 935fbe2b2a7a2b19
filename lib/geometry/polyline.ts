import type { BoundingBox, Point } from '../../types/geometry';
import { getAngle, subtractPoints } from './vector';

export function getDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getPolylineLength(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
  }
  return length;
}

export function getBoundingBox(points: readonly Point[], margin = 0): BoundingBox {
  const box = { x0: Infinity, y0: Infinity, x1: -Infinity, y1: -Infinity };
  for (const { x, y } of points) {
    box.x0 = Math.min(box.x0, x - margin);
    box.y0 = Math.min(box.y0, y - margin);
    box.x1 = Math.max(box.x1, x + margin);
    box.y1 = Math.max(box.y1, y + margin);
  }
  return box;
}

export function getLongerSide({ x0, y0, x1, y1 }: BoundingBox): number {
  return Math.max(x1 - x0, y1 - y0);
}

export function getCentroid(points: readonly Point[]): Point {
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < points.length; index++) {
    sumX += points[index].x;
    sumY += points[index].y;
  }
  return { x: sumX / points.length, y: sumY / points.length };
}

/** Returns `from` at `fraction` 0 and `to` at 1; extrapolates outside that range. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the point at `arcLength` from the start, clamped to the polyline's ends. */
export function getPointAtLength(points: readonly Point[], arcLength: number): Point {
  let remainingLength = Math.max(arcLength, 0);
  for (let index = 1; index < points.length; index++) {
    const segmentLength = getDistance(points[index - 1], points[index]);
    if (remainingLength < segmentLength) {
      return interpolatePoint(points[index - 1], points[index], remainingLength / segmentLength);
    }
    remainingLength -= segmentLength;
  }
  return points[points.length - 1];
}

/** Returns the part of a polyline between two arc lengths. */
export function slicePolyline(
  points: readonly Point[],
  fromLength: number,
  toLength: number,
): Point[] {
  const slice = [getPointAtLength(points, fromLength)];
  let arcLength = 0;
  for (let index = 1; index < points.length - 1; index++) {
    arcLength += getDistance(points[index - 1], points[index]);
    if (arcLength > fromLength && arcLength < toLength) slice.push(points[index]);
  }
  slice.push(getPointAtLength(points, toLength));
  return slice;
}

/** Returns `pointCount` points at equal arc length, both ends included. */
export function resamplePolyline(points: readonly Point[], pointCount: number): Point[] {
  const spacing = getPolylineLength(points) / (pointCount - 1);
  const resampled = [points[0]];
  let segmentStart = 0;
  for (let index = 1; index < points.length; index++) {
    const segmentLength = getDistance(points[index - 1], points[index]);
    const segmentEnd = segmentStart + segmentLength;
    while (resampled.length < pointCount - 1 && resampled.length * spacing < segmentEnd) {
      const fraction = (resampled.length * spacing - segmentStart) / segmentLength;
      resampled.push(interpolatePoint(points[index - 1], points[index], fraction));
    }
    segmentStart = segmentEnd;
  }
  while (resampled.length < pointCount) resampled.push(points[points.length - 1]);
  return resampled;
}

/** Mean distance between the points of equal index in two polylines of equal point count. */
export function getMeanDistance(first: readonly Point[], second: readonly Point[]): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += getDistance(first[index], second[index]);
  }
  return sum / first.length;
}

/** Drops each point closer than `minSpacing` to the last one kept. Both ends are kept. */
export function thinPolyline<T extends Point>(points: readonly T[], minSpacing: number): T[] {
  const kept = [points[0]];
  for (let index = 1; index < points.length - 1; index++) {
    if (getDistance(kept[kept.length - 1], points[index]) >= minSpacing) kept.push(points[index]);
  }
  kept.push(points[points.length - 1]);
  return kept;
}

/** Index of the last point before `fromIndex` at least `distance` from it; 0 when there is none. */
export function findEarlierIndex(
  points: readonly Point[],
  fromIndex: number,
  distance: number,
): number {
  let index = fromIndex;
  while (index > 0 && getDistance(points[index], points[fromIndex]) < distance) index--;
  return index;
}

/** Signed change of direction at `corner` in degrees; positive is clockwise on screen. */
export function getTurnAngle(from: Point, corner: Point, to: Point): number {
  return getAngle(subtractPoints(corner, from), subtractPoints(to, corner));
}
