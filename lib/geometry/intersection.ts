import type { Point } from '../../types/geometry';
import { getDistance } from './polyline';

export interface Intersection {
  /** Arc length along the first polyline. */
  arcLength: number;
  /** Index of the point at which the crossed segment of the other polyline ends. */
  otherIndex: number;
}

/** Returns where `points` crosses `other`, in the order of `points`. */
export function findIntersections(
  points: readonly Point[],
  other: readonly Point[],
): Intersection[] {
  const intersections: Intersection[] = [];
  let segmentStart = 0;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const deltaX = points[index].x - from.x;
    const deltaY = points[index].y - from.y;
    const segmentLength = getDistance(from, points[index]);
    for (let otherIndex = 1; otherIndex < other.length; otherIndex++) {
      const { x, y } = other[otherIndex - 1];
      const otherDeltaX = other[otherIndex].x - x;
      const otherDeltaY = other[otherIndex].y - y;
      // For parallel segments the fractions are infinite or NaN, and fail the range test.
      const determinant = deltaX * otherDeltaY - deltaY * otherDeltaX;
      const fraction = ((x - from.x) * otherDeltaY - (y - from.y) * otherDeltaX) / determinant;
      const otherFraction = ((x - from.x) * deltaY - (y - from.y) * deltaX) / determinant;
      if (fraction >= 0 && fraction <= 1 && otherFraction >= 0 && otherFraction <= 1) {
        intersections.push({ arcLength: segmentStart + fraction * segmentLength, otherIndex });
      }
    }
    segmentStart += segmentLength;
  }
  return intersections.sort((first, second) => first.arcLength - second.arcLength);
}
