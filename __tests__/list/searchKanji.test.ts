import * as fc from 'fast-check';
import { toHiragana, toKatakana, toRomaji } from 'wanakana';

import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { findKanjiOutsideGrade, searchKanji } from '../../lib/kanji/searchKanji';

const READING_ENTRIES = ALL_KANJI.flatMap(({ id, onReadings, kunReadings }) =>
  [...onReadings, ...kunReadings].map((reading) => ({ id, reading: toHiragana(reading) })),
);

function searchIds(query: string) {
  return searchKanji(query)
    .map((kanji) => kanji.id)
    .join('');
}

function listPrefixes(text: string) {
  return [...text].map((_, index) => text.slice(0, index + 1));
}

describe('by reading', () => {
  test.each([
    ['an on-reading', 'きょう', '供胸郷'],
    ['a kun-reading with its okurigana', 'おさめる', '収納'],
    ['the start of a reading', 'かい', '灰蚕'],
    ['no later part of a reading', 'まご', ''],
    ['no usage word', 'うちゅう', ''],
    ['no voiced kana for an unvoiced one', 'けき', ''],
  ])('matches %s', (_, query, expected) => {
    expect(searchIds(query)).toBe(expected);
  });

  test.each([
    ['katakana', 'キョウ', 'きょう'],
    ['half-width kana', 'ｼﾞｭｳ', 'じゅう'],
    ['a decomposed dakuten', 'け\u3099き', 'げき'],
    ['a spacing dakuten', 'け゛き', 'げき'],
    ['stray spaces', ' きょ\u3000う\n', 'きょう'],
    ['zero-width characters', '\ufeffきょ\u200bう', 'きょう'],
    ['okurigana in brackets', 'おさ（める）', 'おさめる'],
    ['quotation marks', '「きょう」', 'きょう'],
    ['a long-vowel mark after o', 'きょー', 'きょう'],
    ['a long-vowel mark after e', 'ケー', 'けい'],
    ['Hepburn romaji', 'shuu', 'しゅう'],
    ['kunrei romaji', 'zyuu', 'じゅう'],
    ['mixed-case romaji', 'TsuKue', 'つくえ'],
    ['full-width romaji', 'ＴＵｋｕｅ', 'つくえ'],
    ['a macron', 'KYŌ', 'きょう'],
    ['a circumflex', 'tyû', 'ちゅう'],
    ['a hyphen for a long vowel', 'kyo-', 'きょう'],
    ['ji for ぢ', 'chijimu', 'ちぢむ'],
    ['di for ぢ', 'tidimu', 'ちぢむ'],
    ['a trailing n', 'kan', 'かん'],
    ['a trailing nn', 'kann', 'かん'],
    ["a trailing n'", 'kan’', 'かん'],
    ['an n in IME composition', 'かｎ', 'かん'],
  ])('gives the result of clean text for %s', (_, query, cleanQuery) => {
    expect(searchIds(cleanQuery)).not.toBe('');
    expect(searchIds(query)).toBe(searchIds(cleanQuery));
  });

  test.each([
    ['ky', '吸供胸郷'],
    ['ｋｙ', '吸供胸郷'],
    ['ny', '若乳'],
    ['mun', '胸'],
    ['たまｇ', '卵'],
  ])('completes the unfinished romaji %s', (query, expected) => {
    expect(searchIds(query)).toBe(expected);
  });

  test.each([
    ['hiragana', toHiragana],
    ['katakana', toKatakana],
    ['romaji', toRomaji],
  ])('keeps the kanji listed at each keystroke of each of its readings in %s', (_, convert) => {
    const failingQueries = READING_ENTRIES.flatMap(({ id, reading }) =>
      // A trailing n is read as ん, which the cases above cover.
      listPrefixes(convert(reading)).filter(
        (query) => !query.endsWith('n') && !searchIds(query).includes(id),
      ),
    );

    expect(failingQueries).toEqual([]);
  });
});

describe('by character', () => {
  test.each([
    ['a pasted list', '宇宙、映画', '宇映宙'],
    ['a numbered list with kana', '1. 映る\n2. 宇宙の本', '宇映宙'],
    ['a repeated character', '宇宇', '宇'],
    ['a compatibility ideograph', '\uf929\ufa22', '諸朗'],
    ['a Kangxi radical from a PDF', '\u2fbb', '骨'],
    ['variation selectors', '諸\ufe00遺\u{e0100}', '遺諸'],
  ])('finds the kanji of %s', (_, query, expected) => {
    expect(searchIds(query)).toBe(expected);
  });

  test('finds exactly the listed kanji, whatever separates them', () => {
    fc.assert(
      fc.property(
        fc.subarray([...ALL_KANJI], { minLength: 1 }),
        fc.string(),
        (subset, separator) => {
          const ids = subset.map((kanji) => kanji.id);

          expect(searchIds(ids.join(separator))).toBe(ids.join(''));
        },
      ),
      { seed: 1 },
    );
  });

  test('names each kanji outside grade 6 once', () => {
    expect(findKanjiOutsideGrade('映画と絵画、𠮷\uf929')).toEqual(['画', '絵', '𠮷']);
  });
});

test.each(['', ' \u3000'])('returns every kanji for the blank query "%s"', (query) => {
  expect(searchKanji(query)).toHaveLength(191);
});

test.each(['123', '🌸', '[a-z]*', 'ー', '\ud800'])('returns nothing for %j', (query) => {
  expect(searchIds(query)).toBe('');
});

test('returns nothing for 100,000 letters', () => {
  expect(searchIds('ka'.repeat(50_000))).toBe('');
});

test('gives one result for every Unicode normalization form of any text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'がじゅうーッｶﾞ゛nkyōA-宇 '), maxLength: 4 }),
  );
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom('NFC', 'NFD', 'NFKC', 'NFKD'), (text, form) => {
      expect(searchIds(text.normalize(form))).toBe(searchIds(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
