import { getPolylineLength } from '../../../lib/geometry/polyline';
import type { Point } from '../../../types/geometry';
import { roundCoordinate } from './samplePath';

const MAX_WIDTH = 6;
/** Total centre-line length, in units, above which a character's strokes narrow. */
const MAX_WIDTH_TOTAL_LENGTH = 300;

/** Returns the nominal width of each stroke, in units. */
export function getStrokeWidths(centreLines: Point[][]): number[] {
  const totalLength = centreLines.reduce((sum, points) => sum + getPolylineLength(points), 0);
  const width = MAX_WIDTH * Math.min(1, Math.sqrt(MAX_WIDTH_TOTAL_LENGTH / totalLength));
  return centreLines.map(() => roundCoordinate(width));
}
