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

export function countPointsInRect(points: readonly Point[], rect: Rect): number {
  const { left, top } = rect;
  const right = left + rect.width;
  const bottom = top + rect.height;
  let count = 0;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    if (x >= left && x <= right && y >= top && y <= bottom) count++;
  }
  return count;
}
