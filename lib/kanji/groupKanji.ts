import type { Kanji } from '../../types/kanji';
import type { SortMode } from '../../types/settings';
import { getCollationKey } from './sortKanji';

export interface KanjiGroup {
  key: string;
  kanjiList: Kanji[];
}

/** The first kana of each row of the syllabary, last row first. */
const KANA_ROWS = ['わ', 'ら', 'や', 'ま', 'は', 'な', 'た', 'さ', 'か'];

function getKanaRow(reading: string): string {
  const collationKey = getCollationKey(reading);
  return KANA_ROWS.find((firstKana) => collationKey >= firstKana) ?? 'あ';
}

const SECTION_KEY_GETTERS: Record<SortMode, (kanji: Kanji) => string> = {
  reading: (kanji) => getKanaRow(kanji.sortReading),
  strokes: (kanji) => String(kanji.strokeCount),
  radical: (kanji) => String(kanji.radicalStrokes),
};

function groupAdjacent(
  kanjiList: readonly Kanji[],
  getKey: (kanji: Kanji) => string,
): KanjiGroup[] {
  const groups: KanjiGroup[] = [];
  for (const kanji of kanjiList) {
    const key = getKey(kanji);
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) lastGroup.kanjiList.push(kanji);
    else groups.push({ key, kanjiList: [kanji] });
  }
  return groups;
}

/** Each key is a kana row, a stroke count, or the radical's stroke count, by `sortMode`. */
export function groupBySection(sortedKanji: readonly Kanji[], sortMode: SortMode): KanjiGroup[] {
  return groupAdjacent(sortedKanji, SECTION_KEY_GETTERS[sortMode]);
}

/** Radicals that share a form, such as 月 (moon) and 月 (flesh), get separate groups. */
export function groupByRadical(sortedKanji: readonly Kanji[]): KanjiGroup[] {
  return groupAdjacent(sortedKanji, (kanji) => `${kanji.radicalNumber}${kanji.radical}`);
}
