import { STROKE_POINT_COUNT } from '../../../constants/grid';
import { getBoundingBox } from '../../../lib/geometry/polyline';
import type { Stroke } from '../../../types/stroke';
import { getStrokeWidths } from './getStrokeWidths';
import { readKanjiVgStrokes } from './kanjiVg';
import { labelEndings } from './labelEndings';
import { positionNumbers } from './positionNumbers';
import { samplePath } from './samplePath';

/** Builds the model strokes of any kanji that KanjiVG contains. */
export function buildStrokes(kanjiId: string): Stroke[] {
  const sourceStrokes = readKanjiVgStrokes(kanjiId);
  const labelledStrokes = labelEndings(kanjiId, sourceStrokes);
  const centreLines = labelledStrokes.map(({ path }) => samplePath(path, STROKE_POINT_COUNT));
  const numberPositions = positionNumbers(
    centreLines,
    sourceStrokes.map((stroke) => stroke.numberOrigin),
  );
  const widths = getStrokeWidths(centreLines);
  return labelledStrokes.map((stroke, index) => ({
    index: index + 1,
    ...stroke,
    points: centreLines[index],
    boundary: getBoundingBox(centreLines[index]),
    width: widths[index],
    numberPosition: numberPositions[index],
  }));
}
