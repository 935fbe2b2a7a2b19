import { toHiragana, toKatakana } from 'wanakana';

import type { Kanji } from '../../types/kanji';
import { ALL_KANJI, findKanji } from './kanjiData';

/** No reading is longer than this in any spelling, so a longer query skips transliteration. */
const MAX_READING_LENGTH = 24;

/** White space, zero-width characters, variation selectors, and list or okurigana punctuation. */
const IGNORED_CHARACTERS = /[\s\u200b-\u200f\u2060\ufe00-\ufe0f、。・「」『』,.()'’]/g;
const MACRON_OR_CIRCUMFLEX = /[\u0302\u0304]/g;
const LONG_E_SYLLABLE = /([エケゲセゼテデネヘベペメレ])ー/g;
const IDEOGRAPHS = /[\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/gu;
const FINAL_CONSONANT = /[b-df-hj-np-tv-z]$/;
/** What can follow a consonant to finish a romaji syllable. */
const SYLLABLE_ENDINGS = ['a', 'i', 'u', 'e', 'o', 'hi'];

/** Decomposes first: a spacing dakuten becomes a space and a combining mark, which then recomposes. */
function normalizeQuery(query: string): string {
  return query
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(MACRON_OR_CIRCUMFLEX, 'ー')
    .normalize('NFKC')
    .toLowerCase();
}

/** Hepburn and kunrei romaji both spell ぢ as じ, and づ as ず. */
function mergeHomophones(hiragana: string): string {
  return hiragana.replace(/ぢ/g, 'じ').replace(/づ/g, 'ず');
}

/** Converts kana or romaji. It goes through katakana, where wanakana spells out each ー. */
function convertToHiragana(text: string): string {
  const katakana = toKatakana(text.replace(/nn/g, 'ん')).replace(LONG_E_SYLLABLE, '$1イ');
  return mergeHomophones(toHiragana(katakana));
}

let readingIndex: { kanji: Kanji; readings: string[] }[] | undefined;

function findByReadingPrefixes(prefixes: string[]): Kanji[] {
  // Built on the first search, so that launch does not pay for it.
  readingIndex ??= ALL_KANJI.map((kanji) => ({
    kanji,
    readings: [...kanji.onReadings, ...kanji.kunReadings].map((reading) =>
      mergeHomophones(toHiragana(reading, { passRomaji: true })),
    ),
  }));
  const hiraganaPrefixes = prefixes.map(convertToHiragana);
  const hasPrefix = (reading: string): boolean =>
    hiraganaPrefixes.some((prefix) => reading.startsWith(prefix));
  return readingIndex.filter(({ readings }) => readings.some(hasPrefix)).map(({ kanji }) => kanji);
}

/** Finishes the last syllable in every way: "ky" gives "kya" and "kyu", "tat" also "tatto". */
function listRomajiCompletions(text: string): string[] {
  const consonant = FINAL_CONSONANT.exec(text)?.[0];
  if (!consonant) return [];
  return SYLLABLE_ENDINGS.flatMap((ending) => [text + ending, text + consonant + ending]);
}

export function isBlankQuery(query: string): boolean {
  return normalizeQuery(query) === '';
}

/**
 * Returns the records whose character is in `query`, or that have a reading which starts with it,
 * in the order of `ALL_KANJI`. A blank query matches every record.
 */
export function searchKanji(query: string): Kanji[] {
  const text = normalizeQuery(query);
  if (text === '') return [...ALL_KANJI];

  const characterMatches = ALL_KANJI.filter((kanji) => text.includes(kanji.id));
  if (characterMatches.length > 0 || text.length > MAX_READING_LENGTH) return characterMatches;

  // The text as typed has priority, so that "kan" equals かん and does not also match かなでる.
  const readingMatches = findByReadingPrefixes([text]);
  return readingMatches.length > 0
    ? readingMatches
    : findByReadingPrefixes(listRomajiCompletions(text));
}

/** Returns each distinct kanji of `query` that is not taught in grade 6, in order of appearance. */
export function findKanjiOutsideGrade(query: string): string[] {
  const ideographs = new Set(normalizeQuery(query).match(IDEOGRAPHS));
  return [...ideographs].filter((character) => !findKanji(character));
}
