import { getPointAtLength, getPolylineLength } from '../../../lib/geometry/polyline';
import { getCentreLine } from '../../../lib/ink/centreLine';
import type { NibSample } from '../../../lib/ink/nibOutline';
import { getNibSamples } from '../../../lib/ink/widthProfile';
import type { Stroke } from '../../../types/stroke';
import { fitStrokeWidths } from './fitStrokeWidths';
import { getNumberPositions } from './positionNumbers';

type SampledStroke = Pick<Stroke, 'points' | 'displayEnding'>;

/** `points` stand in for the path, which is many times slower to measure. */
function approximateNibSamples(
  { points, displayEnding }: SampledStroke,
  width: number,
): NibSample[] {
  const centreLine = getCentreLine({
    getTotalLength: () => getPolylineLength(points),
    getPointAtLength: (distance) => getPointAtLength(points, distance),
  });
  return getNibSamples(centreLine, { displayEnding, width });
}

/** Returns the drawing properties of each stroke that depend on the character's other strokes. */
export function layOutGlyph(strokes: SampledStroke[]): Pick<Stroke, 'width' | 'numberPosition'>[] {
  const widths = fitStrokeWidths(strokes.map((stroke) => approximateNibSamples(stroke, 1)));
  const numberPositions = getNumberPositions(
    strokes.map((stroke, index) => approximateNibSamples(stroke, widths[index])),
  );
  return widths.map((width, index) => ({ width, numberPosition: numberPositions[index] }));
}
