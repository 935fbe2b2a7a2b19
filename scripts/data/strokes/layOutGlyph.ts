import { getPointAtLength, getPolylineLength } from '../../../lib/geometry/polyline';
import { getCentreLine } from '../../../lib/ink/centreLine';
import type { NibSample } from '../../../lib/ink/nibOutline';
import { getNibSamples } from '../../../lib/ink/widthProfile';
import type { Stroke } from '../../../types/stroke';
import { fitInset } from './fitInset';
import { fitStrokeWidths } from './fitStrokeWidths';
import { positionNumbers } from './positionNumbers';

type SampledStroke = Pick<Stroke, 'points' | 'displayEnding'>;
type StrokeSize = Pick<Stroke, 'width' | 'startInset' | 'endInset'>;

const UNIT_SIZE: StrokeSize = { width: 1, startInset: 0, endInset: 0 };
/** KanjiVG's hooks are short for this width, so they are drawn a little longer. */
const TIP_INSETS = { hook: -0.8, sweep: 0 };

/** `points` stand in for the path, which is many times slower to measure. */
function approximateNibSamples(
  { points, displayEnding }: SampledStroke,
  size: StrokeSize,
): NibSample[] {
  const path = {
    getTotalLength: () => getPolylineLength(points),
    getPointAtLength: (distance: number) => getPointAtLength(points, distance),
  };
  return getNibSamples(getCentreLine(path, size), { displayEnding, ...size });
}

function fitSizes(strokes: SampledStroke[]): StrokeSize[] {
  const widths = fitStrokeWidths(strokes.map((stroke) => approximateNibSamples(stroke, UNIT_SIZE)));
  const sampledStrokes = strokes.map((stroke, index) =>
    approximateNibSamples(stroke, { ...UNIT_SIZE, width: widths[index] }),
  );
  return sampledStrokes.map((samples, index) => {
    const { points, displayEnding } = strokes[index];
    const otherStrokes = sampledStrokes.filter((other) => other !== samples);
    return {
      width: widths[index],
      startInset: fitInset(points[0], samples, otherStrokes),
      endInset:
        displayEnding === 'stop'
          ? fitInset(points[points.length - 1], [...samples].reverse(), otherStrokes)
          : TIP_INSETS[displayEnding],
    };
  });
}

/** Returns the drawing properties of each stroke that depend on the character's other strokes. */
export function layOutGlyph(
  strokes: SampledStroke[],
): (StrokeSize & Pick<Stroke, 'numberPosition'>)[] {
  const sizes = fitSizes(strokes);
  const numberPositions = positionNumbers(
    strokes.map((stroke, index) => approximateNibSamples(stroke, sizes[index])),
  );
  return sizes.map((size, index) => ({ ...size, numberPosition: numberPositions[index] }));
}
