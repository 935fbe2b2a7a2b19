import type { Kanji } from '../../types/kanji';
import type { Progress, ProgressByKanjiId } from '../../types/progress';
import { isDifficultKanji } from '../progress/progressRules';

export const KANJI_FILTERS = ['all', 'noFlower', 'difficult'] as const;
export type KanjiFilter = (typeof KANJI_FILTERS)[number];

const PREDICATES: Record<KanjiFilter, (progress: Progress | undefined) => boolean> = {
  all: () => true,
  noFlower: (progress) => !progress?.flower,
  difficult: isDifficultKanji,
};

export function filterKanji(
  kanjiList: readonly Kanji[],
  filter: KanjiFilter,
  progressByKanjiId: ProgressByKanjiId,
): Kanji[] {
  return kanjiList.filter((kanji) => PREDICATES[filter](progressByKanjiId[kanji.id]));
}

/** Searches from `startKanjiId` inclusive and wraps around. Undefined when all have a flower. */
export function findNextWithoutFlower(
  sortedKanji: readonly Kanji[],
  startKanjiId: string,
  progressByKanjiId: ProgressByKanjiId,
): Kanji | undefined {
  const startIndex = sortedKanji.findIndex((kanji) => kanji.id === startKanjiId);
  const rotatedKanji = [...sortedKanji.slice(startIndex), ...sortedKanji.slice(0, startIndex)];
  return filterKanji(rotatedKanji, 'noFlower', progressByKanjiId).at(0);
}
