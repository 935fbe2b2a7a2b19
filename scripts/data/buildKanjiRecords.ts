import type { Kanji } from '../../types/kanji';
import { buildKnowledge } from './knowledge/buildKnowledge';
import { getSchoolKanji } from './schoolKanji';
import { buildStrokes } from './strokes/buildStrokes';

export function buildKanjiRecords(): Kanji[] {
  return getSchoolKanji(6).map((id) => {
    const strokes = buildStrokes(id);
    const kanji = { id, strokeCount: strokes.length };
    return { ...kanji, ...buildKnowledge(kanji), strokes };
  });
}

/** One record per line, so that a diff shows which kanji changed. */
export function serializeKanjiRecords(records: object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`;
}
