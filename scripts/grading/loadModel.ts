import { existsSync } from 'node:fs';

import { findKanji } from '../../lib/kanji/kanjiData';
import type { GradingInput } from '../../types/grading';
import { buildModelStrokes } from '../data/strokes/buildStrokes';
import { getKanjiVgFilePath } from '../data/strokes/kanjiVg';

type Model = GradingInput['kanji'];

const modelsByKanjiId = new Map<string, Model>();

export function hasModel(kanjiId: string): boolean {
  return [...kanjiId].length === 1 && existsSync(getKanjiVgFilePath(kanjiId));
}

/** Returns the app's own record of a grade-6 kanji, and builds any other from KanjiVG. */
export function loadModel(kanjiId: string): Model {
  const model = modelsByKanjiId.get(kanjiId) ??
    findKanji(kanjiId) ?? { strokes: buildModelStrokes(kanjiId) };
  modelsByKanjiId.set(kanjiId, model);
  return model;
}
