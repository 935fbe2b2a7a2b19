import type { ProgressByKanjiId } from '../../types/progress';
import { isDifficultKanji, listProgressRecords } from './progressRules';

export const MAX_QUESTION_COUNT = 5;

/** Returns kanji ids: にがて first, then flowered; within each, the one practised longest ago first. */
export function selectQuizKanji(progressByKanjiId: ProgressByKanjiId): string[] {
  const records = listProgressRecords(progressByKanjiId).sort(
    (first, second) => first.lastAttemptAt - second.lastAttemptAt,
  );
  const difficult = records.filter(isDifficultKanji);
  const flowered = records.filter((record) => record.flower && !isDifficultKanji(record));
  return [...difficult, ...flowered].slice(0, MAX_QUESTION_COUNT).map(({ kanjiId }) => kanjiId);
}
