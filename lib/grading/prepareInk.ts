import { MIN_STROKE_LENGTH } from '../../constants/grid';
import type { Point } from '../../types/geometry';
import type { InkStroke } from '../../types/ink';
import { getPolylineLength } from '../geometry/polyline';
import { averageClusters, simplifyPolyline } from '../geometry/simplify';
import { INK_THRESHOLDS } from './thresholds';

export interface WrittenStroke {
  samples: InkStroke;
  /** The samples' geometry without tremor, noise and redundant points. */
  path: Point[];
}

export function isTap(stroke: readonly Point[]): boolean {
  return getPolylineLength(stroke) < MIN_STROKE_LENGTH;
}

export function removeNoise(points: readonly Point[]): Point[] {
  return simplifyPolyline(
    averageClusters(points, INK_THRESHOLDS.noiseRadius),
    INK_THRESHOLDS.simplifyTolerance,
  );
}

export function prepareStroke(samples: InkStroke): WrittenStroke {
  return { samples, path: removeNoise(samples) };
}

export function prepareInk(strokes: InkStroke[]): WrittenStroke[] {
  return strokes.filter((stroke) => !isTap(stroke)).map(prepareStroke);
}
