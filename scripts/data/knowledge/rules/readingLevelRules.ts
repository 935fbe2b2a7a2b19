import { getSchoolKanji } from '../../schoolKanji';
import type { KanjiEntry } from '../entrySchema';
import { joinText } from '../furigana';
import type { TargetKanji, Violation } from './entryRule';

const WORD_KANJI = new Set(getSchoolKanji(1, 2, 3, 4, 5, 6));
const PROSE_KANJI = new Set(getSchoolKanji(1, 2, 3, 4, 5));

/** Unlike `Script=Han`, this property excludes the repetition mark 々. */
const KANJI = /\p{Unified_Ideograph}/gu;
/** A run of kanji followed by its reading, as in `天皇（てんのう）` or `央（オウ→エイ）`. */
const GLOSSED_KANJI = /\p{Unified_Ideograph}+(?=（[ぁ-ゖァ-ヺ→]+）)/gu;

function listKanji(text: string): string[] {
  return text.match(KANJI) ?? [];
}

export function* checkWordKanji({ usages, promptPhrase = [] }: KanjiEntry): Iterable<Violation> {
  const fields = [
    ...usages.map((word, index) => ({ field: `usages.${index}`, text: joinText(word) })),
    { field: 'promptPhrase', text: joinText(promptPhrase) },
  ];
  for (const { field, text } of fields) {
    const invalidKanji = listKanji(text).find((kanji) => !WORD_KANJI.has(kanji));
    if (invalidKanji) yield { field, reason: `${invalidKanji} is outside grades 1-6` };
  }
}

export function* checkProseKanji(entry: KanjiEntry, { id }: TargetKanji): Iterable<Violation> {
  const fields = [
    { field: 'meaning', text: entry.meaning },
    { field: 'origin', text: entry.origin },
    { field: 'writingHint', text: entry.writingHint },
    ...entry.components.map(({ label }, index) => ({
      field: `components.${index}.label`,
      text: label,
    })),
  ];
  for (const { field, text } of fields) {
    const glossedKanji = (text.match(GLOSSED_KANJI) ?? []).join('');
    const invalidKanji = listKanji(text).find(
      (kanji) => kanji !== id && !PROSE_KANJI.has(kanji) && !glossedKanji.includes(kanji),
    );
    if (invalidKanji) {
      yield { field, reason: `${invalidKanji} is outside grades 1-5 and has no （reading）` };
    }
  }
}
