import type { Point } from '../../types/geometry';
import type { InkStroke } from '../../types/ink';
import type { Hook, ModelStroke } from '../../types/stroke';
import { findEarlierIndex, getDistance, getPointAtLength } from '../geometry/polyline';
import { getOutwardDirection, orderFromEnd } from '../geometry/polylineEnds';
import { getAngle, getDirection, getDotProduct } from '../geometry/vector';
import { endsWithDwell } from './measureEnding';
import { HOOK_THRESHOLDS } from './thresholds';

export interface WrittenHook {
  cornerIndex: number;
  /** Distance and direction from the corner to the end of the stroke. */
  length: number;
  direction: Point;
}

/** Returns the direction of travel before the rounding of a corner. */
export function getApproachDirection(points: readonly Point[], cornerIndex: number): Point {
  const { approachStart, approachEnd } = HOOK_THRESHOLDS;
  const startIndex = findEarlierIndex(points, cornerIndex, approachStart);
  const endIndex = Math.max(findEarlierIndex(points, cornerIndex, approachEnd), startIndex + 1);
  return getDirection(points[startIndex], points[endIndex]);
}

/** Returns the part of the stroke after the point, from `fromIndex` on, with the highest score. */
function findTail(
  points: readonly Point[],
  fromIndex: number,
  getScore: (point: Point) => number,
): WrittenHook {
  let cornerIndex = fromIndex;
  let maxScore = -Infinity;
  for (let index = fromIndex; index < points.length; index++) {
    const score = getScore(points[index]);
    if (score > maxScore) {
      maxScore = score;
      cornerIndex = index;
    }
  }
  const corner = points[cornerIndex];
  const end = points[points.length - 1];
  return { cornerIndex, length: getDistance(corner, end), direction: getDirection(corner, end) };
}

function getMinHookLength(points: InkStroke, hook: Hook): number {
  const { minFlickedLength, minStoppedLength, maxRequiredFraction } = HOOK_THRESHOLDS;
  return endsWithDwell(points)
    ? Math.min(minStoppedLength, maxRequiredFraction * hook.length)
    : minFlickedLength;
}

/** The corner is the outermost point along the model corner's bisector, however round it is. */
function findExpectedHook(
  points: InkStroke,
  modelPoints: Point[],
  hook: Hook,
): WrittenHook | undefined {
  const { minAngle, maxAngle, maxModelDeviation } = HOOK_THRESHOLDS;
  const tail = findTail(points, 1, (point) => getDotProduct(point, hook.outward));
  if (tail.length < getMinHookLength(points, hook)) return undefined;
  const modelFromTip = orderFromEnd(modelPoints, 'end');
  const modelDirection = getDirection(getPointAtLength(modelFromTip, hook.length), modelFromTip[0]);
  if (Math.abs(getAngle(modelDirection, tail.direction)) < maxModelDeviation) return tail;

  const approach = getApproachDirection(points, tail.cornerIndex);
  // After a short last leg the approach spans the corner before it, and the turn can pass 180°.
  const turnAngle = (hook.side * getAngle(approach, tail.direction) + 360) % 360;
  return turnAngle > minAngle && turnAngle < maxAngle ? tail : undefined;
}

/** Finds a hook to either side without a model. It must be too long to be a slip. */
export function findClearHook(points: readonly Point[]): WrittenHook | undefined {
  const { minUnexpectedLength, maxUnexpectedLength, minAngle } = HOOK_THRESHOLDS;
  const end = points[points.length - 1];
  const anchorIndex = findEarlierIndex(points, points.length - 1, 1.5 * maxUnexpectedLength);
  const getDetour = (point: Point): number =>
    getDistance(points[anchorIndex], point) + getDistance(point, end);
  const tail = findTail(points, anchorIndex, getDetour);
  const bodyLength = getDistance(points[0], points[tail.cornerIndex]);
  if (
    tail.length < minUnexpectedLength ||
    tail.length > Math.min(maxUnexpectedLength, bodyLength)
  ) {
    return undefined;
  }
  const turnAngle = getAngle(getApproachDirection(points, tail.cornerIndex), tail.direction);
  return Math.abs(turnAngle) > minAngle ? tail : undefined;
}

/** Finds the hook that `model` asks for, or else a final turn that `model` does not have. */
export function findHook(points: InkStroke, model: ModelStroke): WrittenHook | undefined {
  if (model.hook) return findExpectedHook(points, model.points, model.hook);
  const hook = findClearHook(points);
  if (!hook) return undefined;
  const deviation = getAngle(getOutwardDirection(model.points, 'end'), hook.direction);
  return Math.abs(deviation) > HOOK_THRESHOLDS.minAngle ? hook : undefined;
}
