import { listStrings } from '../../../constants/strings';
import { findKanjiOutsideGrade } from '../../../lib/kanji/searchKanji';

const MAX_NAMED_KANJI_COUNT = 5;

/** Returns a sentence that names the kanji of `query` outside grade 6, if it has any. */
export function describeOutsideGrade(query: string): string | undefined {
  const characters = findKanjiOutsideGrade(query);
  if (characters.length === 0) return undefined;
  return listStrings.formatOutsideGrade(
    characters.slice(0, MAX_NAMED_KANJI_COUNT),
    characters.length > MAX_NAMED_KANJI_COUNT,
  );
}
