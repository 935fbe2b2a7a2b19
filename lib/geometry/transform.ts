import type { AffineTransform, Point } from '../../types/geometry';

export const IDENTITY_TRANSFORM: AffineTransform = { a: 1, b: 0, c: 0, d: 1, e: 0, f: 0 };

export function transformPoint({ x, y }: Point, { a, b, c, d, e, f }: AffineTransform): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

export function transformPoints(points: readonly Point[], transform: AffineTransform): Point[] {
  return points.map((point) => transformPoint(point, transform));
}

/** Returns the factor by which lengths change on average. The transform must not mirror. */
export function getScale({ a, b, c, d }: AffineTransform): number {
  return Math.sqrt(a * d - b * c);
}

/** The transform's determinant must not be 0. */
export function invertTransform({ a, b, c, d, e, f }: AffineTransform): AffineTransform {
  const determinant = a * d - b * c;
  return {
    a: d / determinant,
    b: -b / determinant,
    c: -c / determinant,
    d: a / determinant,
    e: (c * f - d * e) / determinant,
    f: (b * e - a * f) / determinant,
  };
}

/** Completes a linear map with the translation that takes `from` to `to`. */
export function createAnchoredTransform(
  { a, b, c, d }: Omit<AffineTransform, 'e' | 'f'>,
  from: Point,
  to: Point,
): AffineTransform {
  return { a, b, c, d, e: to.x - a * from.x - c * from.y, f: to.y - b * from.x - d * from.y };
}
