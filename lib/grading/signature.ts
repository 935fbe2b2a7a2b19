import type { AffineTransform, Point } from '../../types/geometry';
import { getCentroid, resamplePolyline } from '../geometry/polyline';
import { transformPoints } from '../geometry/transform';

/** A set of points with the moments that alignment and assignment compare. */
export interface Signature {
  points: Point[];
  centroid: Point;
  /** Mean squared distance of `points` from `centroid`. */
  variance: number;
}

export interface Signatures {
  ink: Signature[];
  model: Signature[];
}

/** Enough to tell strokes apart, at a quarter of the cost of all 32 points. */
const SIGNATURE_POINT_COUNT = 8;

function measurePoints(points: Point[]): Signature {
  const centroid = getCentroid(points);
  let sum = 0;
  for (let index = 0; index < points.length; index++) {
    const x = points[index].x - centroid.x;
    const y = points[index].y - centroid.y;
    sum += x * x + y * y;
  }
  return { points, centroid, variance: sum / points.length };
}

function createSignature(path: readonly Point[]): Signature {
  return measurePoints(resamplePolyline(path, SIGNATURE_POINT_COUNT));
}

export function createSignatures(inkPaths: Point[][], modelPaths: Point[][]): Signatures {
  return { ink: inkPaths.map(createSignature), model: modelPaths.map(createSignature) };
}

export function transformSignature({ points }: Signature, transform: AffineTransform): Signature {
  return measurePoints(transformPoints(points, transform));
}

export function mergeSignatures(signatures: Signature[]): Signature {
  return measurePoints(signatures.flatMap(({ points }) => points));
}
