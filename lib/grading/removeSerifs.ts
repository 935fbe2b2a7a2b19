import type { Point } from '../../types/geometry';
import { getDistance, getTurnAngle } from '../geometry/polyline';
import { getOutwardDirection } from '../geometry/polylineEnds';
import { getAngle, getDirection } from '../geometry/vector';
import { HOOK_THRESHOLDS, SHAPE_THRESHOLDS } from './thresholds';

function removeLeadingSerif(path: Point[], modelOutward: Point, maxLength: number): Point[] {
  const { minAngle } = HOOK_THRESHOLDS;
  let bodyIndex = 0;
  for (let index = 1; index < path.length - 1; index++) {
    const serifLength = getDistance(path[0], path[index]);
    if (serifLength > Math.min(maxLength, getDistance(path[index], path[path.length - 1]))) break;
    const isTurn = Math.abs(getTurnAngle(path[0], path[index], path[index + 1])) > minAngle;
    const deviation = Math.abs(getAngle(modelOutward, getDirection(path[index], path[0])));
    if (isTurn && deviation > minAngle) bodyIndex = index;
  }
  return path.slice(bodyIndex);
}

/** Removes the short ticks, absent from the model, that a fast pen makes as it lands and lifts. */
export function removeSerifs(path: Point[], modelBody: Point[], scale: number): Point[] {
  if (path.length === 2) return path;
  const maxLength = SHAPE_THRESHOLDS.maxSerifLength * scale;
  const reversed = removeLeadingSerif(
    path,
    getOutwardDirection(modelBody, 'start'),
    maxLength,
  ).reverse();
  return removeLeadingSerif(reversed, getOutwardDirection(modelBody, 'end'), maxLength).reverse();
}
