import type { Point } from '../../types/geometry';

export interface Size {
  width: number;
  height: number;
}

/** Has the field names of an absolute position in a style. */
export interface Rect extends Size {
  left: number;
  top: number;
}

export function getRectCentre({ left, top, width, height }: Rect): Point {
  return { x: left + width / 2, y: top + height / 2 };
}

/** Rectangles that share only an edge do not overlap. */
export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** Returns 0 for a point inside `rect`. */
export function getDistanceToRect({ x, y }: Point, { left, top, width, height }: Rect): number {
  return Math.hypot(
    Math.max(left - x, 0, x - left - width),
    Math.max(top - y, 0, y - top - height),
  );
}
