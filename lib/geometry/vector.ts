import type { Point } from '../../types/geometry';

export function subtractPoints(to: Point, from: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

/** Returns the unit vector from `from` to `to`, or the zero vector when they coincide. */
export function getDirection(from: Point, to: Point): Point {
  const { x, y } = subtractPoints(to, from);
  const length = Math.sqrt(x * x + y * y) || 1;
  return { x: x / length, y: y / length };
}

export function movePoint({ x, y }: Point, direction: Point, distance: number): Point {
  return { x: x + direction.x * distance, y: y + direction.y * distance };
}

/** Signed angle from one vector to another in degrees; positive is clockwise on screen. */
export function getAngle(from: Point, to: Point): number {
  return (Math.atan2(getCrossProduct(from, to), getDotProduct(from, to)) * 180) / Math.PI;
}
