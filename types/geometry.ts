/** Coordinates are in units of the 109 × 109 box: x increases rightward, y downward. */
export interface Point {
  x: number;
  y: number;
}

export interface BoundingBox {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

/** Maps (x, y) to (a·x + c·y + e, b·x + d·y + f), as SVG's `matrix(a b c d e f)` does. */
export interface AffineTransform {
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
}
