import * as fc from 'fast-check';

import { groupByRadical, groupBySection } from '../../lib/kanji/groupKanji';
import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';
import { sortKanji } from '../../lib/kanji/sortKanji';
import type { Kanji } from '../../types/kanji';
import { SORT_MODES, type SortMode } from '../../types/settings';

const joinIds = (kanjiList: Kanji[]) => kanjiList.map((kanji) => kanji.id).join('');

function sortCharacters(characters: string, sortMode: SortMode) {
  return joinIds(sortKanji([...characters].map(getKanji), sortMode));
}

function listSections(sortMode: SortMode) {
  return groupBySection(sortKanji(ALL_KANJI, sortMode), sortMode);
}

describe('reading order', () => {
  test.each([
    ['ignores voicing: が before かい', '灰我', '我灰'],
    ['puts unvoiced first when nothing else differs: き before ぎ', '疑貴', '貴疑'],
    ['puts a prefix first: い before いき', '域遺', '遺域'],
    ['counts small kana as full size: じ, しゃ, しん', '針射磁', '磁射針'],
    ['breaks a tie by stroke count', '遺異胃', '胃異遺'],
    ['sorts 株 by its kun-reading かぶ', '干株割', '割株干'],
    ['sorts 届 by its kun-reading とどける', '難届糖', '糖届難'],
  ])('%s', (_, characters, expected) => {
    expect(sortCharacters(characters, 'reading')).toBe(expected);
  });

  test('agrees with the ICU collation for Japanese', () => {
    const readings = sortKanji(ALL_KANJI, 'reading').map((kanji) => kanji.sortReading);

    expect(readings).toEqual([...readings].sort(new Intl.Collator('ja').compare));
  });

  test('has one section per kana row', () => {
    expect(listSections('reading').map(({ key }) => key)).toEqual([...'あかさたなはまやら']);
  });

  test.each([
    ['我', 'か'],
    ['臓', 'さ'],
    ['段', 'た'],
    ['棒', 'は'],
  ])('lists the voiced reading of %s in the %s row', (kanjiId, expectedRow) => {
    const [section] = groupBySection([getKanji(kanjiId)], 'reading');

    expect(section.key).toBe(expectedRow);
  });
});

describe('stroke-count order', () => {
  test('has ascending sections from 3 to 19 strokes', () => {
    const strokeCounts = listSections('strokes').map(({ key }) => Number(key));

    expect(strokeCounts).toEqual(Array.from({ length: 17 }, (_, index) => index + 3));
  });

  test('breaks a tie by reading', () => {
    expect(sortCharacters('亡寸己干', 'strokes')).toBe('干己寸亡');
  });
});

describe('radical order', () => {
  const radicalGroups = groupByRadical(sortKanji(ALL_KANJI, 'radical'));

  test("has ascending sections by the radical's stroke count", () => {
    const strokeCounts = listSections('radical').map(({ key }) => Number(key));

    expect(strokeCounts).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('sorts the kanji of one radical by stroke count', () => {
    expect(sortCharacters('樹株机枚', 'radical')).toBe('机枚株樹');
  });

  test('keeps the kanji of each radical together', () => {
    expect(new Set(radicalGroups.map(({ key }) => key)).size).toBe(radicalGroups.length);
  });

  test.each([
    ['月 as moon and as flesh', '朗胃'],
    ['阝 on the right and on the left', '郷降'],
  ])('separates %s, also when they are adjacent', (_, characters) => {
    expect(groupByRadical([...characters].map(getKanji))).toHaveLength(2);
  });
});

test('a subset keeps its order from the full list', () => {
  fc.assert(
    fc.property(fc.subarray([...ALL_KANJI]), fc.constantFrom(...SORT_MODES), (subset, sortMode) => {
      const expected = sortKanji(ALL_KANJI, sortMode).filter((kanji) => subset.includes(kanji));

      expect(joinIds(sortKanji(subset, sortMode))).toBe(joinIds(expected));
    }),
    { seed: 1 },
  );
});
