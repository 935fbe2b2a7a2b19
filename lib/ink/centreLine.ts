import type { Point } from '../../types/geometry';
import { getDistance } from '../geometry/polyline';

/** Arc-length access to a stroke's SVG path. */
export interface PathMeasure {
  getTotalLength(): number;
  getPointAtLength(distance: number): Point;
}

/** Approximate distance between the points of a centre line, in units. */
export const POINT_SPACING = 0.75;

/** KanjiVG starts most strokes with a kink of up to this many units. */
const SERIF_LENGTH = 5;
/** Length of the part after the serif that gives the stroke's initial direction. */
const DIRECTION_LENGTH = 2;

/** The start moves in by this many units, so that its cap stays inside a stroke it begins on. */
const START_INSET = 0.8;

/** Replaces the entry serif, which is a blob at the model's width, with a straight start. */
function straightenStart(points: Point[]): Point[] {
  const anchorIndex = Math.round(Math.min(SERIF_LENGTH / POINT_SPACING, points.length / 2));
  const anchor = points[anchorIndex];
  const ahead = points[anchorIndex + Math.round(DIRECTION_LENGTH / POINT_SPACING)];
  const directionX = (ahead.x - anchor.x) / getDistance(anchor, ahead);
  const directionY = (ahead.y - anchor.y) / getDistance(anchor, ahead);
  const projectedLength =
    (anchor.x - points[0].x) * directionX + (anchor.y - points[0].y) * directionY;
  return points.map((point, index) => {
    if (index >= anchorIndex) return point;
    const offset = Math.max(projectedLength - START_INSET, 1) * (1 - index / anchorIndex);
    return { x: anchor.x - offset * directionX, y: anchor.y - offset * directionY };
  });
}

/** Returns the dense polyline along which a model stroke is drawn. */
export function getCentreLine(path: PathMeasure): Point[] {
  const length = path.getTotalLength();
  const segmentCount = Math.ceil(length / POINT_SPACING);
  return straightenStart(
    Array.from({ length: segmentCount + 1 }, (_, index) =>
      path.getPointAtLength((length * index) / segmentCount),
    ),
  );
}
