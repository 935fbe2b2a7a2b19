import type { Point } from '../../types/geometry';
import { getDistance, getTurnAngle } from '../geometry/polyline';
import { POINT_SPACING } from './centreLine';

/** Radius of a stroke number's circle, in units: 15 pt across in the smallest writing square. */
export const NUMBER_RADIUS = 3;

/** Font size of a stroke number, as a multiple of its circle's radius. Two digits fit. */
export const NUMBER_FONT_SCALE = 1.3;

export const ARROW_LINE_WIDTH = 0.52;

const MAX_ENTRY_LENGTH = 15;
/** On a short stroke the entry is this fraction of it, which ends before a sweep gets too thin. */
const MAX_ENTRY_FRACTION = 0.8;
/** An arrow starts after this fraction of the entry, which keeps two arrows at a corner apart. */
const ARROW_INSET_FRACTION = 0.15;
const MIN_SHAFT_POINT_COUNT = 6;
/** An arrow that follows a number may run past the entry to reach this size. */
const PREFERRED_SHAFT_POINT_COUNT = 11;
const NUMBER_CLEARANCE = NUMBER_RADIUS + ARROW_LINE_WIDTH;
/** An arrow is shortened until its head is off a corner. */
const MAX_HEAD_TURN_DEGREES = 10;
const BARB_LENGTH = 1.8;
const BARB_ANGLE = 0.62;
/** An arrow is shortened until its tip is this many units from every other stroke's entry. */
const TIP_CLEARANCE = 2.6;

/** Two polylines, to be stroked with round caps and joins. */
export interface Arrow {
  shaft: Point[];
  head: Point[];
}

export interface AnnotatedStroke {
  centreLine: readonly Point[];
  numberPosition: Point;
}

/** A stroke's entry is its first part, which holds its arrow. */
export function getEntry(centreLine: readonly Point[]): Point[] {
  const pointCount = Math.min(
    MAX_ENTRY_LENGTH / POINT_SPACING,
    MAX_ENTRY_FRACTION * centreLine.length,
  );
  return centreLine.slice(0, Math.ceil(pointCount));
}

/** Returns the index in `entry` at which the arrow starts: after the number, if it lies there. */
function findTailIndex(entry: Point[], numberPosition: Point): number {
  const coveredIndex = entry.findLastIndex(
    (point) => getDistance(point, numberPosition) < NUMBER_CLEARANCE,
  );
  return Math.max(coveredIndex + 1, Math.floor(ARROW_INSET_FRACTION * entry.length));
}

export function hasRoomForArrow(entry: Point[], numberPosition: Point): boolean {
  return findTailIndex(entry, numberPosition) <= Math.max(0, entry.length - MIN_SHAFT_POINT_COUNT);
}

function isStraightBefore(points: Point[], index: number): boolean {
  return (
    index >= 4 &&
    Math.abs(getTurnAngle(points[index - 4], points[index - 2], points[index])) <
      MAX_HEAD_TURN_DEGREES
  );
}

function getArrowHead(shaft: Point[]): Point[] {
  const tip = shaft[shaft.length - 1];
  const base = shaft[shaft.length - 3];
  const backwardAngle = Math.atan2(base.y - tip.y, base.x - tip.x);
  const getBarb = (angle: number): Point => ({
    x: tip.x + BARB_LENGTH * Math.cos(backwardAngle + angle),
    y: tip.y + BARB_LENGTH * Math.sin(backwardAngle + angle),
  });
  return [getBarb(-BARB_ANGLE), tip, getBarb(BARB_ANGLE)];
}

/** Returns the direction arrow of each stroke of a character. */
export function getArrows(strokes: readonly AnnotatedStroke[]): Arrow[] {
  const entries = strokes.map(({ centreLine }) => getEntry(centreLine));
  return strokes.map(({ centreLine, numberPosition }, index) => {
    const entry = entries[index];
    const obstacles = entries.filter((other) => other !== entry).flat();
    const isClear = (tip: Point): boolean =>
      obstacles.every((point) => getDistance(tip, point) >= TIP_CLEARANCE) &&
      strokes.every((other) => getDistance(tip, other.numberPosition) >= NUMBER_CLEARANCE);
    const tailIndex = findTailIndex(entry, numberPosition);
    const preferredEnd = Math.min(
      tailIndex + PREFERRED_SHAFT_POINT_COUNT,
      MAX_ENTRY_FRACTION * centreLine.length,
    );
    const range = centreLine.slice(tailIndex, Math.max(entry.length, Math.ceil(preferredEnd)));
    const clearCount =
      range.findLastIndex((tip, tipIndex) => isStraightBefore(range, tipIndex) && isClear(tip)) + 1;
    const shaft =
      clearCount >= MIN_SHAFT_POINT_COUNT ? range.slice(0, clearCount) : entry.slice(tailIndex);
    return { shaft, head: getArrowHead(shaft) };
  });
}
