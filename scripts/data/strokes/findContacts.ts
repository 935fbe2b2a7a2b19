import { findIntersections } from '../../../lib/geometry/intersection';
import { getPointAtLength, getDistance, getPolylineLength } from '../../../lib/geometry/polyline';
import { extendPolyline, orderFromEnd } from '../../../lib/geometry/polylineEnds';
import { getDistanceToPolyline } from '../../../lib/geometry/pointDistance';
import { measureProtrusion } from '../../../lib/grading/measureProtrusion';
import { CONTACT_THRESHOLDS } from '../../../lib/grading/thresholds';
import type { Point } from '../../../types/geometry';
import type { Junction, StrokeEnd } from '../../../types/stroke';
import { roundCoordinate } from './samplePath';

const { maxGap, maxProtrusion, minClearArm, cornerRadius } = CONTACT_THRESHOLDS;

/** Returns undefined unless the given end of `stroke` stops at `other`. */
function findContact(
  stroke: Point[],
  end: StrokeEnd,
  other: Point[],
): Pick<Junction, 'isCorner'> | undefined {
  const points = orderFromEnd(stroke, end);
  const extended = extendPolyline(points, maxGap);
  const [intersection] = findIntersections(extended, extendPolyline(other, cornerRadius));
  const isTouching = getDistanceToPolyline(points[0], other) <= cornerRadius;
  // Without an intersection, the stroke may end on `other` at a shallow angle or lead into it.
  if (!intersection) return isTouching && end === 'end' ? { isCorner: true } : undefined;

  if (intersection.arcLength - maxGap > maxProtrusion) return undefined;
  const contact = getPointAtLength(extended, intersection.arcLength);
  const isCorner = [other[0], other[other.length - 1]].some(
    (point) => getDistance(point, contact) <= cornerRadius,
  );
  return isCorner && !isTouching ? undefined : { isCorner };
}

/** Finds the strokes at which either end of `centreLines[index]` stops. */
export function findJunctions(centreLines: Point[][], index: number): Junction[] {
  const stroke = centreLines[index];
  return (['start', 'end'] as const).flatMap((end) =>
    centreLines.flatMap((other, otherIndex) => {
      const contact = other !== stroke && findContact(stroke, end, other);
      if (!contact) return [];
      const protrusion = measureProtrusion(
        orderFromEnd(stroke, end),
        extendPolyline(other, maxGap),
      );
      return {
        end,
        strokeIndex: otherIndex + 1,
        protrusion: roundCoordinate(protrusion),
        ...contact,
      };
    }),
  );
}

function passesThrough(points: Point[], other: Point[]): boolean {
  const length = getPolylineLength(points);
  return findIntersections(points, other).some(
    ({ arcLength }) => Math.min(arcLength, length - arcLength) >= minClearArm,
  );
}

/** Returns the 1-based indices of the strokes that form a clear cross with `centreLines[index]`. */
export function findCrossings(centreLines: Point[][], index: number): number[] {
  const points = centreLines[index];
  return centreLines.flatMap((other, otherIndex) =>
    other !== points && passesThrough(points, other) && passesThrough(other, points)
      ? [otherIndex + 1]
      : [],
  );
}
