import type { Point } from '../../types/geometry';
import { getDistance, getTurnAngle } from '../geometry/polyline';
import { simplifyPolyline } from '../geometry/simplify';
import { getAngle, getCrossProduct, getDirection } from '../geometry/vector';
import { SHAPE_THRESHOLDS } from './thresholds';

/** The line from a stroke's start to its end. */
export interface Chord {
  length: number;
  direction: Point;
  /** Greatest distance of the stroke from that line. */
  depth: number;
}

const RIGHTWARD = { x: 1, y: 0 };

export function measureChord(points: readonly Point[]): Chord {
  const end = points[points.length - 1];
  const direction = getDirection(points[0], end);
  const origin = getCrossProduct(direction, end);
  let depth = 0;
  for (let index = 1; index < points.length - 1; index++) {
    depth = Math.max(depth, Math.abs(getCrossProduct(direction, points[index]) - origin));
  }
  return { length: getDistance(points[0], end), direction, depth };
}

export function getSlantAngle(first: Chord, second: Chord): number {
  return Math.abs(getAngle(first.direction, second.direction));
}

export function isBar({ direction }: Chord): boolean {
  return Math.abs(getAngle(RIGHTWARD, direction)) <= SHAPE_THRESHOLDS.maxBarAngle;
}

export function hasCorner({ length, depth }: Chord, minDepthRatio: number): boolean {
  return depth > Math.max(minDepthRatio * length, SHAPE_THRESHOLDS.minCornerDepth);
}

/** Sums the turns of a stroke in degrees, without its wobble. */
export function getTotalTurning(points: readonly Point[]): number {
  const corners = simplifyPolyline(points, SHAPE_THRESHOLDS.bendTolerance);
  let turning = 0;
  for (let index = 1; index < corners.length - 1; index++) {
    turning += Math.abs(getTurnAngle(corners[index - 1], corners[index], corners[index + 1]));
  }
  return turning;
}
