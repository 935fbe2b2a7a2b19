import { findEarlierIndex, getPolylineLength } from '../../../lib/geometry/polyline';
import { getAngle, getDirection } from '../../../lib/geometry/vector';
import { getApproachDirection } from '../../../lib/grading/findHook';
import type { Hook } from '../../../types/stroke';
import { roundCoordinate, samplePath } from './samplePath';

const SAMPLE_COUNT = 160;
/** Length over which the hook's direction is measured, in units. */
const TIP_LENGTH = 2.5;
/** The hook begins where the path deviates from the hook's direction by this many degrees. */
const CORNER_ANGLE = 45;

/** Measures the hook at the end of an SVG path. */
export function measureModelHook(svgPath: string): Hook {
  const points = samplePath(svgPath, SAMPLE_COUNT);
  const lastIndex = points.length - 1;
  let cornerIndex = findEarlierIndex(points, lastIndex, TIP_LENGTH);
  const tipDirection = getDirection(points[cornerIndex], points[lastIndex]);
  const getDeviation = (index: number): number =>
    Math.abs(getAngle(getDirection(points[index - 1], points[index]), tipDirection));
  while (cornerIndex > 1 && getDeviation(cornerIndex) < CORNER_ANGLE) cornerIndex--;

  const approachDirection = getApproachDirection(points, cornerIndex);
  const outward = getDirection(tipDirection, approachDirection);
  return {
    length: roundCoordinate(getPolylineLength(points.slice(cornerIndex))),
    side: Math.sign(getAngle(approachDirection, tipDirection)),
    outward: { x: roundCoordinate(outward.x), y: roundCoordinate(outward.y) },
  };
}
