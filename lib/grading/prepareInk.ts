import { MIN_STROKE_LENGTH } from '../../constants/grid';
import type { Point } from '../../types/geometry';
import type { InkStroke } from '../../types/ink';
import { getPolylineLength, slicePolyline } from '../geometry/polyline';
import { averageClusters, simplifyPolyline } from '../geometry/simplify';
import { INK_THRESHOLDS } from './thresholds';

export interface WrittenStroke {
  samples: InkStroke;
  /** The samples' geometry without tremor, noise and redundant points. */
  path: Point[];
}

/** Picks evenly by index, which needs no pass over a stroke of thousands of samples. */
function limitPointCount(points: readonly Point[]): readonly Point[] {
  const { maxPointCount } = INK_THRESHOLDS;
  if (points.length <= maxPointCount) return points;
  const stride = (points.length - 1) / (maxPointCount - 1);
  return Array.from({ length: maxPointCount }, (_, index) => points[Math.round(index * stride)]);
}

export function isTap(stroke: readonly Point[]): boolean {
  return getPolylineLength(limitPointCount(stroke)) < MIN_STROKE_LENGTH;
}

export function removeNoise(points: readonly Point[]): Point[] {
  const { noiseRadius, maxPathLength, simplifyTolerance } = INK_THRESHOLDS;
  const averaged = averageClusters(limitPointCount(points), noiseRadius);
  const isScribble = getPolylineLength(averaged) > maxPathLength;
  return simplifyPolyline(
    isScribble ? slicePolyline(averaged, 0, maxPathLength) : averaged,
    simplifyTolerance,
  );
}

export function prepareStroke(samples: InkStroke): WrittenStroke {
  return { samples, path: removeNoise(samples) };
}

export function prepareInk(strokes: InkStroke[]): WrittenStroke[] {
  return strokes.filter((stroke) => !isTap(stroke)).map(prepareStroke);
}
