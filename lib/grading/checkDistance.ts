import { STROKE_POINT_COUNT } from '../../constants/grid';
import type { Point } from '../../types/geometry';
import {
  getCentroid,
  getDistance,
  getMeanDistance,
  getPointAtLength,
  getPolylineLength,
  resamplePolyline,
} from '../geometry/polyline';
import { createAnchoredTransform, transformPoints } from '../geometry/transform';
import { subtractPoints } from '../geometry/vector';
import type { CheckContext, Finding } from './checkContext';
import type { Overlay } from './overlayStroke';
import { SHAPE_THRESHOLDS } from './thresholds';

const NO_OFFSET = { x: 0, y: 0 };

function isWithinTolerances(
  points: Point[],
  modelPoints: Point[],
  { tolerances, isFromMemory }: CheckContext,
): boolean {
  // From memory the stroke's own offset is removed, since the mean distance already bounds it.
  const offset = isFromMemory
    ? subtractPoints(getCentroid(points), getCentroid(modelPoints))
    : NO_OFFSET;
  const isEndpointNear = (index: number): boolean =>
    getDistance(subtractPoints(points[index], offset), modelPoints[index]) <=
    tolerances.endpointDistance;
  return (
    isEndpointNear(0) &&
    isEndpointNear(points.length - 1) &&
    getMeanDistance(points, modelPoints) <= tolerances.meanDistance
  );
}

/** Enlarges a short stroke and moves it toward the model, by at most the typical deviation. */
function fitStroke(
  points: Point[],
  modelPoints: Point[],
  { tolerances, typicalDeviation }: CheckContext,
): Point[] {
  const lengthFactor = getPolylineLength(modelPoints) / getPolylineLength(points);
  const scale = Math.min(Math.max(lengthFactor, 1), tolerances.maxEnlargement);
  const centroid = getCentroid(points);
  const target = getPointAtLength(
    [centroid, getCentroid(modelPoints)],
    Math.min(typicalDeviation, tolerances.maxShift),
  );
  return transformPoints(
    points,
    createAnchoredTransform({ a: scale, b: 0, c: 0, d: scale }, centroid, target),
  );
}

/** Applies the mean and endpoint tolerances to the stroke without its hook and overrun. */
export function checkDistance(
  { body, modelBody, trimmedBody, surplusLength }: Overlay,
  context: CheckContext,
): Finding | undefined {
  const isTooShort =
    -surplusLength > context.tolerances.endpointDistance &&
    getPolylineLength(body) < SHAPE_THRESHOLDS.minLengthRatio * getPolylineLength(modelBody);
  if (isTooShort) return { kind: 'shape', detail: 'tooShort' };

  const points = resamplePolyline(trimmedBody, STROKE_POINT_COUNT);
  const isNear = (candidate: Point[]): boolean => isWithinTolerances(candidate, modelBody, context);
  if (isNear(points) || (context.isFromMemory && isNear(fitStroke(points, modelBody, context)))) {
    return undefined;
  }

  const offset = getDistance(getCentroid(points), getCentroid(modelBody));
  const noticeableDistance = context.tolerances.meanDistance;
  if (-surplusLength > Math.max(offset, noticeableDistance)) {
    return { kind: 'shape', detail: 'tooShort' };
  }
  return offset > noticeableDistance ? { kind: 'shape', detail: 'displaced' } : { kind: 'shape' };
}
