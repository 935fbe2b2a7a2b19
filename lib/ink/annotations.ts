import type { Point } from '../../types/geometry';
import { POINT_SPACING } from './centreLine';

/** Radius of a stroke number's circle, in units: 15 pt across in the smallest writing square. */
export const NUMBER_RADIUS = 3;

/** Font size of a stroke number, as a multiple of its circle's radius. Two digits fit. */
export const NUMBER_FONT_SCALE = 1.3;

export const ARROW_LINE_WIDTH = 0.52;

/** Distance from a stroke's start to its arrow, which keeps two arrows at one corner apart. */
const ARROW_INSET = 2.25;
const MAX_ARROW_END = 15;
/** On a short stroke the arrow ends within this fraction of it, before a sweep gets too thin. */
const MAX_ARROW_FRACTION = 0.7;
const BARB_LENGTH = 1.9;
const BARB_ANGLE = 0.62;

/** Two polylines, to be stroked with round caps and joins. */
export interface Arrow {
  shaft: Point[];
  head: Point[];
}

/** Returns the direction arrow that lies inside the start of a model stroke. */
export function getArrow(centreLine: readonly Point[]): Arrow {
  const tipIndex = Math.round(
    Math.min(MAX_ARROW_END / POINT_SPACING, MAX_ARROW_FRACTION * centreLine.length),
  );
  const tailIndex = Math.floor(Math.min(ARROW_INSET / POINT_SPACING, tipIndex / 5));
  const tip = centreLine[tipIndex];
  const base = centreLine[tipIndex - 2];
  const backwardAngle = Math.atan2(base.y - tip.y, base.x - tip.x);
  const getBarb = (angle: number): Point => ({
    x: tip.x + BARB_LENGTH * Math.cos(backwardAngle + angle),
    y: tip.y + BARB_LENGTH * Math.sin(backwardAngle + angle),
  });
  return {
    shaft: centreLine.slice(tailIndex, tipIndex + 1),
    head: [getBarb(-BARB_ANGLE), tip, getBarb(BARB_ANGLE)],
  };
}
