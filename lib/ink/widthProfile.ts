import type { Point } from '../../types/geometry';
import type { Ending, Stroke } from '../../types/stroke';
import { getDistance, getPolylineLength } from '../geometry/polyline';
import type { NibSample } from './nibOutline';

type StrokeForm = 'line' | 'dot' | 'hook' | 'sweep' | 'rightSweep';

/** Returns the width, as a multiple of the nominal width, at `distance` along a stroke. */
type WidthProfile = (distance: number, length: number) => number;

const TIP_WIDTH = 0.14;
const ENTRY_LENGTH = 12;
const STOP_LENGTH = 12;
const HOOK_TAPER_LENGTH = 8;
const SWEEP_TAPER_LENGTH = 30;
const RIGHT_SWEEP_TAPER_LENGTH = 11;

function mix(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Falls from 1 at distance 0 to 0 at `range` and beyond. */
function getProximity(distance: number, range: number): number {
  return Math.max(0, 1 - distance / range);
}

function getBodyWidth(distance: number): number {
  return mix(0.92, 1.06, getProximity(distance, ENTRY_LENGTH) ** 2);
}

const WIDTH_PROFILES: Record<StrokeForm, WidthProfile> = {
  line: (distance, length) =>
    mix(getBodyWidth(distance), 1.02, getProximity(length - distance, STOP_LENGTH) ** 2),
  dot: (distance, length) => mix(0.7, 1.25, distance / length),
  hook: (distance, length) =>
    mix(
      getBodyWidth(distance),
      TIP_WIDTH,
      getProximity(length - distance, HOOK_TAPER_LENGTH) ** 1.3,
    ),
  sweep: (distance, length) => {
    const taperLength = Math.min(SWEEP_TAPER_LENGTH, length);
    return mix(
      0.94 * getBodyWidth(distance),
      TIP_WIDTH,
      getProximity(length - distance, taperLength) ** 1.9,
    );
  },
  rightSweep: (distance, length) => {
    const taperLength = Math.min(RIGHT_SWEEP_TAPER_LENGTH, length / 3);
    const swollenWidth = mix(0.65, 1.5, Math.min(1, distance / (length - taperLength)) ** 1.4);
    return mix(swollenWidth, TIP_WIDTH, getProximity(length - distance, taperLength) ** 1.2);
  },
};

function getStrokeForm(centreLine: readonly Point[], ending: Ending): StrokeForm {
  if (ending === 'hook') return 'hook';
  const start = centreLine[0];
  const end = centreLine[centreLine.length - 1];
  const isStraight = getDistance(start, end) > 0.9 * getPolylineLength(centreLine);
  const slopeDegrees = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  if (ending === 'sweep')
    return isStraight && slopeDegrees > 0 && slopeDegrees < 75 ? 'rightSweep' : 'sweep';
  return isStraight && slopeDegrees > 15 && slopeDegrees < 70 ? 'dot' : 'line';
}

/** Gives each point of a model stroke's centre line the width that its form has there. */
export function getNibSamples(
  centreLine: readonly Point[],
  { displayEnding, width }: Pick<Stroke, 'displayEnding' | 'width'>,
): NibSample[] {
  const getWidth = WIDTH_PROFILES[getStrokeForm(centreLine, displayEnding)];
  const length = getPolylineLength(centreLine);
  return centreLine.map(({ x, y }, index) => ({
    x,
    y,
    radius: (width / 2) * getWidth((length * index) / (centreLine.length - 1), length),
  }));
}
