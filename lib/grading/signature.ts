import type { Point } from '../../types/geometry';
import { getCentroid } from '../geometry/polyline';

/** A stroke reduced to what the assignment compares. */
export interface Signature {
  centroid: Point;
  /** Equidistant points of the stroke, relative to `centroid`. */
  offsets: Point[];
  /** Mean squared length of `offsets`. */
  variance: number;
}

/** Enough to tell strokes apart, at a quarter of the cost of all 32 points. */
export const SIGNATURE_POINT_COUNT = 8;

export function createSignature(points: readonly Point[]): Signature {
  const centroid = getCentroid(points);
  const offsets = points.map(({ x, y }) => ({ x: x - centroid.x, y: y - centroid.y }));
  const variance = offsets.reduce((sum, { x, y }) => sum + x * x + y * y, 0) / offsets.length;
  return { centroid, offsets, variance };
}
