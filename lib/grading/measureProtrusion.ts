import type { Point } from '../../types/geometry';
import { findIntersections } from '../geometry/intersection';
import { getDistance, getPointAtLength, getPolylineLength } from '../geometry/polyline';
import { getCrossProduct, getDirection, subtractPoints } from '../geometry/vector';
import { OVERSHOOT_THRESHOLDS } from './thresholds';

/** Returns how far the start of `points` sticks out on the far side of `limit`; 0 when it does not. */
export function measureProtrusion(points: readonly Point[], limit: Point[]): number {
  const { endFraction, maxObliqueFactor } = OVERSHOOT_THRESHOLDS;
  const [intersection] = findIntersections(points, limit);
  if (!intersection || intersection.arcLength > endFraction * getPolylineLength(points)) return 0;

  const { arcLength, otherIndex } = intersection;
  const crossing = getPointAtLength(points, arcLength);
  const limitDirection = getDirection(limit[otherIndex - 1], limit[otherIndex]);
  const clearance = Math.abs(getCrossProduct(limitDirection, subtractPoints(points[0], crossing)));
  // At a shallow angle the ink of the two strokes merges, and little of the length shows.
  return Math.min(getDistance(points[0], crossing), maxObliqueFactor * clearance);
}
