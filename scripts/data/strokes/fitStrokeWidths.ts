import { getDistance, getPolylineLength, thinPolyline } from '../../../lib/geometry/polyline';
import type { NibSample } from '../../../lib/ink/nibOutline';
import { roundCoordinate } from './samplePath';

const SAMPLE_SPACING = 2;
const MAX_WIDTH = 6;
/** Total centre-line length, in units, above which all strokes of a character narrow. */
const MAX_WIDTH_TOTAL_LENGTH = 280;
/** KanjiVG draws 3 units wide, so centre lines nearer than this are meant to touch. */
const CONTACT_DISTANCE = 4.5;
/** Clear space sought between two strokes that do not touch, in units. */
const MIN_GAP = 1.1;
/** A stroke narrower than this part of its neighbours' width would look like another pen's. */
const MIN_WIDTH_FRACTION = 0.88;

/** Returns the largest common width at which two strokes, given at width 1, stay apart. */
function getSeparatingWidth(first: NibSample[], second: NibSample[]): number {
  // A cap is kept clear by its inset instead.
  const caps = [first[0], first[first.length - 1], second[0], second[second.length - 1]];
  let width = Infinity;
  for (const sample of first) {
    for (const other of second) {
      const distance = getDistance(sample, other);
      if (distance < CONTACT_DISTANCE) return Infinity;
      if (caps.includes(sample) || caps.includes(other)) continue;
      width = Math.min(width, (distance - MIN_GAP) / (sample.radius + other.radius));
    }
  }
  return width;
}

/** Returns the nominal width of each stroke, in units. `strokes` are sampled at width 1. */
export function fitStrokeWidths(strokes: NibSample[][]): number[] {
  const totalLength = strokes.reduce((sum, samples) => sum + getPolylineLength(samples), 0);
  const baseWidth = MAX_WIDTH * Math.min(1, Math.sqrt(MAX_WIDTH_TOTAL_LENGTH / totalLength));
  const coarseStrokes = strokes.map((samples) => thinPolyline(samples, SAMPLE_SPACING));
  return coarseStrokes.map((samples) => {
    const width = Math.min(
      baseWidth,
      ...coarseStrokes.map((other) => getSeparatingWidth(samples, other)),
    );
    return roundCoordinate(Math.max(width, MIN_WIDTH_FRACTION * baseWidth));
  });
}
