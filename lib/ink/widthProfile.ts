import type { Point } from '../../types/geometry';
import type { Ending, Stroke } from '../../types/stroke';
import { getDistance, getPolylineLength } from '../geometry/polyline';
import type { NibSample } from './nibOutline';

type StrokeForm = 'line' | 'dot' | 'hook' | 'sweep' | 'rightSweep';

/** Widths are multiples of the stroke's nominal width. Lengths are in units. */
const TIP_WIDTH = 0.18;
const PRESS_LENGTH = 12;
const MIN_HOOK_TAPER_LENGTH = 8;
const MAX_HOOK_TAPER_LENGTH = 22;
const SWEEP_TAPER_LENGTH = 30;
const RIGHT_SWEEP_TAPER_LENGTH = 10;
/** Distance from a right sweep's path to its upper edge, as a multiple of the nominal width. */
const UPPER_EDGE_OFFSET = 0.45;

function interpolateWidth(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Falls from 1 at distance 0 to 0 at `range` and beyond. */
function getProximity(distance: number, range: number): number {
  return Math.max(0, 1 - distance / range);
}

/** The pen presses as it lands, and then lightens. */
function getBodyWidth(distance: number): number {
  return interpolateWidth(0.92, 1.05, getProximity(distance, PRESS_LENGTH) ** 2);
}

/** Returns the length of the straight run at the end of a centre line. */
function getFinalRunLength(centreLine: readonly Point[]): number {
  const end = centreLine[centreLine.length - 1];
  const cornerIndex = centreLine.findLastIndex(
    (point, index) => getDistance(point, end) < 0.97 * getPolylineLength(centreLine.slice(index)),
  );
  return getPolylineLength(centreLine.slice(cornerIndex + 1));
}

/** Returns the width as a function of the distance along `centreLine`. */
function createWidthProfile(
  form: StrokeForm,
  centreLine: readonly Point[],
): (distance: number) => number {
  const length = getPolylineLength(centreLine);
  const getEndProximity = (distance: number, range: number): number =>
    getProximity(length - distance, Math.min(range, length));
  switch (form) {
    case 'line':
      return (distance) =>
        interpolateWidth(
          getBodyWidth(distance),
          1.02,
          getEndProximity(distance, PRESS_LENGTH) ** 2,
        );
    case 'dot':
      return (distance) => interpolateWidth(0.8, 1.28, distance / length);
    case 'hook': {
      const range = Math.min(
        MAX_HOOK_TAPER_LENGTH,
        Math.max(MIN_HOOK_TAPER_LENGTH, getFinalRunLength(centreLine)),
      );
      return (distance) =>
        interpolateWidth(
          getBodyWidth(distance),
          TIP_WIDTH,
          getEndProximity(distance, range) ** 1.3,
        );
    }
    case 'sweep':
      // The nib is broadest across a left sweep, which 0.94 offsets.
      return (distance) =>
        interpolateWidth(
          0.94 * getBodyWidth(distance),
          TIP_WIDTH,
          getEndProximity(distance, SWEEP_TAPER_LENGTH) ** 2,
        );
    case 'rightSweep': {
      const range = Math.min(RIGHT_SWEEP_TAPER_LENGTH, length / 3);
      return (distance) => {
        const swollenWidth = interpolateWidth(
          0.75,
          1.5,
          Math.min(1, distance / (length - range)) ** 1.4,
        );
        return interpolateWidth(swollenWidth, TIP_WIDTH, getEndProximity(distance, range) ** 1.1);
      };
    }
  }
}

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

/** Moves a right sweep's swelling to its underside, which gives it a heel and a flat foot. */
function levelUpperEdge(samples: NibSample[], edgeOffset: number): NibSample[] {
  const start = samples[0];
  const end = samples[samples.length - 1];
  const chordLength = getDistance(start, end);
  return samples.map(({ x, y, radius }, index) => {
    const shift = ((radius - edgeOffset) * (index / samples.length)) / chordLength;
    return { x: x - shift * (end.y - start.y), y: y + shift * (end.x - start.x), radius };
  });
}

/** Gives each point of a model stroke's centre line the width that its form has there. */
export function getNibSamples(
  centreLine: readonly Point[],
  { displayEnding, width }: Pick<Stroke, 'displayEnding' | 'width'>,
): NibSample[] {
  const form = getStrokeForm(centreLine, displayEnding);
  const getWidth = createWidthProfile(form, centreLine);
  const spacing = getPolylineLength(centreLine) / (centreLine.length - 1);
  const samples = centreLine.map(({ x, y }, index) => ({
    x,
    y,
    radius: (width / 2) * getWidth(index * spacing),
  }));
  return form === 'rightSweep' ? levelUpperEdge(samples, UPPER_EDGE_OFFSET * width) : samples;
}
