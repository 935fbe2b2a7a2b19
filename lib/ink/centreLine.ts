import type { Point } from '../../types/geometry';
import type { Stroke } from '../../types/stroke';
import {
  getDistance,
  getPolylineLength,
  interpolatePoint,
  resamplePolyline,
} from '../geometry/polyline';

/** Arc-length access to a stroke's SVG path. */
export interface PathMeasure {
  getTotalLength(): number;
  getPointAtLength(distance: number): Point;
}

/** Approximate distance between the points of a centre line, in units. */
export const POINT_SPACING = 0.75;

/** KanjiVG starts most strokes with a kink of up to this many units. */
const SERIF_LENGTH = 5;
/** Length of the chord that gives the direction at either end. */
const CHORD_LENGTH = 2;

/**
 * Returns the equidistant points along which a model stroke is drawn. The entry serif, which is a
 * blob at the model's width, is replaced by its projection onto the stroke's initial direction.
 */
export function getCentreLine(
  path: PathMeasure,
  { startInset, endInset }: Pick<Stroke, 'startInset' | 'endInset'>,
): Point[] {
  const length = path.getTotalLength();
  const bodyStart = Math.min(SERIF_LENGTH, length / 2);
  const bodyEnd = Math.max(length - Math.max(endInset, 0), bodyStart + POINT_SPACING);
  const segmentCount = Math.ceil((bodyEnd - bodyStart) / POINT_SPACING);
  const body = Array.from({ length: segmentCount + 1 }, (_, index) =>
    path.getPointAtLength(bodyStart + ((bodyEnd - bodyStart) * index) / segmentCount),
  );

  const origin = path.getPointAtLength(0);
  const [first] = body;
  const ahead = path.getPointAtLength(bodyStart + CHORD_LENGTH);
  const serifProjection =
    ((first.x - origin.x) * (ahead.x - first.x) + (first.y - origin.y) * (ahead.y - first.y)) /
    getDistance(first, ahead);
  const start = interpolatePoint(
    first,
    ahead,
    Math.min(startInset - serifProjection, 0) / CHORD_LENGTH,
  );
  const behind = path.getPointAtLength(length - CHORD_LENGTH);
  const end = interpolatePoint(body[segmentCount], behind, Math.min(endInset, 0) / CHORD_LENGTH);

  const points = [start, ...body, end];
  return resamplePolyline(points, Math.ceil(getPolylineLength(points) / POINT_SPACING) + 1);
}
