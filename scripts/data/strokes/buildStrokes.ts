import { getBoundingBox } from '../../../lib/geometry/polyline';
import { OVERSHOOT_THRESHOLDS } from '../../../lib/grading/thresholds';
import type { BoundingBox } from '../../../types/geometry';
import type { ModelStroke, Stroke } from '../../../types/stroke';
import { findCrossings, findJunctions } from './findContacts';
import { readKanjiVgStrokes } from './kanjiVg';
import { labelEndings } from './labelEndings';
import { layOutGlyph } from './layOutGlyph';
import { measureModelHook } from './measureModelHook';
import { roundCoordinate } from './samplePath';

/** A bend for which KanjiVG lists a straight sweep as the alternative. */
const OPTIONAL_CORNER_TYPE = /^㇟.?\/㇏/u;

function roundBox({ x0, y0, x1, y1 }: BoundingBox): BoundingBox {
  return {
    x0: roundCoordinate(x0),
    y0: roundCoordinate(y0),
    x1: roundCoordinate(x1),
    y1: roundCoordinate(y1),
  };
}

/** Builds what the grader needs for any kanji that KanjiVG contains. */
export function buildModelStrokes(kanjiId: string): ModelStroke[] {
  const sourceStrokes = readKanjiVgStrokes(kanjiId);
  const labelledStrokes = labelEndings(kanjiId, sourceStrokes);
  const centreLines = labelledStrokes.map(({ points }) => points);
  return labelledStrokes.map((stroke, index) => ({
    index: index + 1,
    ...stroke,
    boundary: roundBox(getBoundingBox(centreLines[index], OVERSHOOT_THRESHOLDS.boundaryMargin)),
    junctions: findJunctions(centreLines, index),
    crossings: findCrossings(centreLines, index),
    ...(stroke.displayEnding === 'hook' && { hook: measureModelHook(stroke.path) }),
    ...(OPTIONAL_CORNER_TYPE.test(sourceStrokes[index].type) && { isCornerOptional: true }),
  }));
}

export function buildStrokes(kanjiId: string): Stroke[] {
  const strokes = buildModelStrokes(kanjiId);
  const layouts = layOutGlyph(strokes);
  return strokes.map((stroke, index) => ({ ...stroke, ...layouts[index] }));
}
