import type { Point } from '../../../types/geometry';

/** Returns the centre of each stroke's number. `numberOrigins` are KanjiVG's text origins. */
export function positionNumbers(_centreLines: Point[][], numberOrigins: Point[]): Point[] {
  return numberOrigins.map(({ x, y }) => ({ x: x + 2, y: y - 3 }));
}
