import type { BoundingBox, Point } from '../../types/geometry';

export function getDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getPolylineLength(points: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < points.length; index++) {
    length += getDistance(points[index - 1], points[index]);
  }
  return length;
}

export function getBoundingBox(points: readonly Point[], margin = 0): BoundingBox {
  const box = { x0: Infinity, y0: Infinity, x1: -Infinity, y1: -Infinity };
  for (const { x, y } of points) {
    box.x0 = Math.min(box.x0, x - margin);
    box.y0 = Math.min(box.y0, y - margin);
    box.x1 = Math.max(box.x1, x + margin);
    box.y1 = Math.max(box.y1, y + margin);
  }
  return box;
}
