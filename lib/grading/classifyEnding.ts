import type { InkStroke } from '../../types/ink';
import type { Ending } from '../../types/stroke';
import {
  findEarlierIndex,
  getDistance,
  getPolylineLength,
  getTurnAngle,
  thinPolyline,
} from '../geometry/polyline';
import { ENDING_THRESHOLDS } from './thresholds';

/** Returns how a written stroke ended, independent of any model. `stroke` must not be empty. */
export function classifyEnding(stroke: InkStroke): Ending {
  const { finalFraction, minClearHookLength, minHookAngle, minSweepSpeedRatio, dwellRadius } =
    ENDING_THRESHOLDS;
  const lastIndex = stroke.length - 1;
  const liftOff = stroke[lastIndex];
  const cornerIndex = findEarlierIndex(stroke, lastIndex, minClearHookLength);
  const approach = stroke[findEarlierIndex(stroke, cornerIndex, 12)];
  if (Math.abs(getTurnAngle(approach, stroke[cornerIndex], liftOff)) > minHookAngle) return 'hook';
  const length = getPolylineLength(thinPolyline(stroke, dwellRadius));
  const tailStart = stroke[findEarlierIndex(stroke, lastIndex, finalFraction * length)];
  const finalSpeed = getDistance(tailStart, liftOff) / (liftOff.t - tailStart.t);
  return finalSpeed >= (minSweepSpeedRatio * length) / (liftOff.t - stroke[0].t) ? 'sweep' : 'stop';
}
