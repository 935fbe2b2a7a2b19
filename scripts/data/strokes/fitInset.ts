import { getDistance } from '../../../lib/geometry/polyline';
import { getCrossProduct, getDirection, subtractPoints } from '../../../lib/geometry/vector';
import type { NibSample } from '../../../lib/ink/nibOutline';
import type { Point } from '../../../types/geometry';
import { roundCoordinate } from './samplePath';

/** KanjiVG draws 3 units wide, so a path that ends this near another is meant to join it. */
const JOIN_DISTANCE = 3.7;
/** The same for a downward stroke that hangs from another, as in 亡 and 舌. */
const HANGING_JOIN_DISTANCE = 5.1;
const MIN_HANGING_SAMPLE_COUNT = 29;
/** Clear space sought between a cap and a stroke that it does not join, in units. */
const MIN_GAP = 1.3;
const MAX_GAP_INSET = 1.8;
const MAX_JOIN_INSET = 4;
/** A join within this many samples of the other stroke's end is a corner, and stays as it is. */
const CORNER_SAMPLE_COUNT = 3;
/** Below this sine of the angle between them, two strokes run alongside rather than join. */
const MIN_JOIN_SINE = 0.5;
/** A path that continues more than this many units past another is meant to cross it. */
const MAX_JOIN_PROTRUSION = 1.5;
/** How far a joining cap stays from the far edge of the other stroke, in units. */
const FAR_EDGE_MARGIN = 0.9;

interface NearestSample {
  samples: NibSample[];
  index: number;
  distance: number;
}

function findNearestSample(point: Point, strokes: NibSample[][]): NearestSample | undefined {
  let nearest: NearestSample | undefined;
  for (const samples of strokes) {
    for (const [index, sample] of samples.entries()) {
      const distance = getDistance(point, sample);
      if (!nearest || distance < nearest.distance) nearest = { samples, index, distance };
    }
  }
  return nearest;
}

function isHanging(
  [cap, inner]: NibSample[],
  { samples, index, distance }: NearestSample,
): boolean {
  const slopeDegrees = (Math.atan2(inner.y - cap.y, inner.x - cap.x) * 180) / Math.PI;
  return slopeDegrees > 84 && slopeDegrees < 120 && cap.y - samples[index].y > distance / 2;
}

function getJoinInset([cap, inner]: NibSample[], { samples, index }: NearestSample): number {
  if (index < CORNER_SAMPLE_COUNT || index >= samples.length - CORNER_SAMPLE_COUNT) return 0;
  const [from, to] = [samples[index], samples[index + 1]];
  const getOffset = (point: Point): number =>
    getCrossProduct(subtractPoints(point, from), getDirection(from, to));
  const sine = (getOffset(inner) - getOffset(cap)) / getDistance(cap, inner);
  const protrusion = -Math.sign(sine) * getOffset(cap);
  if (Math.abs(sine) < MIN_JOIN_SINE || protrusion > MAX_JOIN_PROTRUSION) return 0;
  const targetOffset = Math.sign(sine) * (cap.radius - from.radius + FAR_EDGE_MARGIN);
  return Math.max(
    -MAX_JOIN_INSET,
    Math.min(MAX_JOIN_INSET, (targetOffset - getOffset(cap)) / sine),
  );
}

/**
 * Returns the inset that hides a blunt cap inside the stroke that it joins, or keeps it clear of
 * one that it does not. `samples` start at that cap, and `pathEnd` is the path's point there.
 */
export function fitInset(
  pathEnd: Point,
  samples: NibSample[],
  otherStrokes: NibSample[][],
): number {
  const contact = findNearestSample(pathEnd, otherStrokes);
  if (!contact) return 0;
  const isLong = samples.length > MIN_HANGING_SAMPLE_COUNT;
  const joinDistance =
    isLong && isHanging(samples, contact) ? HANGING_JOIN_DISTANCE : JOIN_DISTANCE;
  if (contact.distance < joinDistance) return roundCoordinate(getJoinInset(samples, contact));
  const gap = contact.distance - samples[0].radius - contact.samples[contact.index].radius;
  return roundCoordinate(Math.max(0, Math.min(MAX_GAP_INSET, MIN_GAP - gap)));
}
