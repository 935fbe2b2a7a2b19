import type { Point } from '../../types/geometry';
import { getDistance } from '../geometry/polyline';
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

/** Returns the part of an entry that its number, which may lie on it, leaves for the arrow. */
function getArrowRange(entry: Point[], numberPosition: Point): Point[] {
  const coveredIndex = entry.findLastIndex(
    (point) => getDistance(point, numberPosition) < NUMBER_RADIUS + ARROW_LINE_WIDTH,
  );
  return entry.slice(Math.max(coveredIndex + 1, Math.floor(ARROW_INSET_FRACTION * entry.length)));
}

export function hasRoomForArrow(entry: Point[], numberPosition: Point): boolean {
  return (
    getArrowRange(entry, numberPosition).length >= Math.min(MIN_SHAFT_POINT_COUNT, entry.length)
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
  return entries.map((entry, index) => {
    const obstacles = entries.filter((other) => other !== entry).flat();
    const range = getArrowRange(entry, strokes[index].numberPosition);
    const clearCount =
      1 +
      range.findLastIndex((tip) =>
        obstacles.every((point) => getDistance(tip, point) >= TIP_CLEARANCE),
      );
    const shaft = clearCount >= MIN_SHAFT_POINT_COUNT ? range.slice(0, clearCount) : range;
    return { shaft, head: getArrowHead(shaft) };
  });
}
