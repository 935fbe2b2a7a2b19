import { STROKE_POINT_COUNT } from '../../../constants/grid';
import type { Stroke } from '../../../types/stroke';
import { getEndingOverrides } from './endingOverrides';
import { getDisplayEnding, isEndingChecked, isFlickedDot, type TypedStroke } from './endingRules';
import type { KanjiVgStroke } from './kanjiVg';
import { samplePath } from './samplePath';
import { trimHook } from './trimHook';

export type LabelledStroke = Pick<Stroke, 'path' | 'points' | 'ending' | 'displayEnding'>;

function sampleStroke(type: string, path: string): TypedStroke & Pick<Stroke, 'path'> {
  return { type, path, points: samplePath(path, STROKE_POINT_COUNT) };
}

/** Labels each stroke by the rules and the overrides, and trims a hook that its label lacks. */
export function labelEndings(kanjiId: string, sourceStrokes: KanjiVgStroke[]): LabelledStroke[] {
  const overrides = getEndingOverrides(kanjiId, sourceStrokes.length);
  const strokes = sourceStrokes.map(({ type, path }, index) => {
    const stroke = sampleStroke(type, path);
    return overrides[index]?.trimHook || isFlickedDot(stroke)
      ? sampleStroke(type, trimHook(path))
      : stroke;
  });
  return strokes.map((stroke, index) => {
    const displayEnding = overrides[index]?.ending ?? getDisplayEnding(stroke);
    const isChecked = overrides[index]?.isChecked ?? isEndingChecked(displayEnding, strokes, index);
    return {
      path: stroke.path,
      points: stroke.points,
      ending: isChecked ? displayEnding : 'none',
      displayEnding,
    };
  });
}
