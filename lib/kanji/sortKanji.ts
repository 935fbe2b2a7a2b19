import type { Kanji } from '../../types/kanji';
import type { SortMode } from '../../types/settings';

/** The key is computed once per kanji, because `normalize` is a native call on Hermes. */
interface SortEntry {
  kanji: Kanji;
  collationKey: string;
}

type Comparator = (first: SortEntry, second: SortEntry) => number;

const VOICING_MARKS = /[\u3099\u309a]/g;
const SMALL_KANA = /[ぁぃぅぇぉっゃゅょ]/g;

/** Dictionary collation key: no voicing marks, and each small kana as its full-size successor. */
export function getCollationKey(reading: string): string {
  return reading
    .normalize('NFD')
    .replace(VOICING_MARKS, '')
    .replace(SMALL_KANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + 1));
}

/** Compares by code unit, because `localeCompare` differs between platforms. */
function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

const compareReadings: Comparator = (first, second) =>
  compareText(first.collationKey, second.collationKey) ||
  compareText(first.kanji.sortReading, second.kanji.sortReading);

const compareStrokeCounts: Comparator = (first, second) =>
  first.kanji.strokeCount - second.kanji.strokeCount;

const compareRadicals: Comparator = ({ kanji: first }, { kanji: second }) =>
  first.radicalStrokes - second.radicalStrokes ||
  first.radicalNumber - second.radicalNumber ||
  compareText(first.radical, second.radical);

const COMPARATORS: Record<SortMode, Comparator> = {
  reading: (first, second) => compareReadings(first, second) || compareStrokeCounts(first, second),
  strokes: (first, second) => compareStrokeCounts(first, second) || compareReadings(first, second),
  radical: (first, second) => compareRadicals(first, second) || COMPARATORS.strokes(first, second),
};

/** Returns a sorted copy. The sort is stable, so ties keep the order of `kanjiList`. */
export function sortKanji(kanjiList: readonly Kanji[], sortMode: SortMode): Kanji[] {
  return kanjiList
    .map((kanji) => ({ kanji, collationKey: getCollationKey(kanji.sortReading) }))
    .sort(COMPARATORS[sortMode])
    .map(({ kanji }) => kanji);
}
