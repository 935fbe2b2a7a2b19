import { isHiragana } from 'wanakana';

import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';
import { buildKnowledge } from '../../scripts/data/knowledge/buildKnowledge';
import { joinReading, joinText } from '../../scripts/data/knowledge/furigana';
import { getSchoolKanji } from '../../scripts/data/schoolKanji';
import type { Kanji } from '../../types/kanji';

const ALL_USAGES = ALL_KANJI.flatMap(({ id, usages }) => usages.map((usage) => ({ id, ...usage })));
const ALL_SEGMENTS = ALL_USAGES.flatMap(({ furigana, promptPhrase = [] }) => [
  ...furigana,
  ...promptPhrase,
]);
const KANJI_SEGMENTS = ALL_SEGMENTS.filter(({ text }) => /\p{Unified_Ideograph}/u.test(text));

/** Asserts on the list of failing ids, so that a failure names every affected kanji. */
function expectEveryKanji(predicate: (kanji: Kanji) => boolean) {
  expect(ALL_KANJI.filter((kanji) => !predicate(kanji)).map((kanji) => kanji.id)).toEqual([]);
}

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) < index);
}

describe('school kanji list', () => {
  test('has the official count for each grade', () => {
    const kanjiCounts = [1, 2, 3, 4, 5, 6].map((grade) => getSchoolKanji(grade).length);
    expect(kanjiCounts).toEqual([80, 160, 200, 202, 193, 191]);
  });

  test('lists no kanji twice', () => {
    expect(findDuplicates(getSchoolKanji(1, 2, 3, 4, 5, 6))).toEqual([]);
  });
});

describe('bundled records', () => {
  test('are the grade-6 kanji in official order', () => {
    expect(ALL_KANJI.map((kanji) => kanji.id)).toEqual(getSchoolKanji(6));
  });

  test('hold 2,021 strokes of 32 points each', () => {
    const pointCounts = ALL_KANJI.flatMap(({ strokes }) =>
      strokes.map(({ points }) => points.length),
    );
    expect(pointCounts).toEqual(Array(2021).fill(32));
  });

  test('equal the validated content files', () => {
    for (const { id, strokeCount, strokes, ...knowledge } of ALL_KANJI) {
      expect(knowledge).toEqual(buildKnowledge({ id, strokeCount }));
    }
  });

  test('mark okurigana and school stage', () => {
    expect(getKanji('映').readingDetails).toEqual([
      { type: 'on', stem: 'エイ', okurigana: '', stage: 'elementary' },
      { type: 'kun', stem: 'うつ', okurigana: 'る', stage: 'elementary' },
      { type: 'kun', stem: 'うつ', okurigana: 'す', stage: 'elementary' },
      { type: 'kun', stem: 'は', okurigana: 'える', stage: 'juniorHigh' },
    ]);
  });

  test('separate on-readings from kun-readings', () => {
    expect(getKanji('映')).toMatchObject({
      onReadings: ['エイ'],
      kunReadings: ['うつる', 'うつす', 'はえる'],
    });
  });

  test.each([
    ['映', 'えい'],
    ['株', 'かぶ'],
    ['届', 'とどける'],
  ])('sort %s under %s', (kanjiId, expectedReading) => {
    expect(getKanji(kanjiId).sortReading).toBe(expectedReading);
  });

  test('give each radical form one stroke count', () => {
    const strokeCountByForm = new Map(
      ALL_KANJI.map(({ radical, radicalStrokes }) => [radical, radicalStrokes]),
    );
    expectEveryKanji(
      ({ radical, radicalStrokes }) => strokeCountByForm.get(radical) === radicalStrokes,
    );
  });
});

describe('bundled usages', () => {
  test('number 2 to 4 for each kanji', () => {
    expectEveryKanji(({ usages }) => usages.length >= 2 && usages.length <= 4);
  });

  test('contain their kanji', () => {
    expect(ALL_USAGES.filter(({ id, word }) => !word.includes(id))).toEqual([]);
  });

  test('have furigana segments that join to the word', () => {
    expect(ALL_USAGES.filter(({ word, furigana }) => joinText(furigana) !== word)).toEqual([]);
  });

  test('have furigana segments that join to the reading', () => {
    expect(ALL_USAGES.filter((usage) => joinReading(usage.furigana) !== usage.reading)).toEqual([]);
  });

  test('have hiragana furigana on each kanji', () => {
    expect(KANJI_SEGMENTS.filter(({ reading }) => !isHiragana(reading))).toEqual([]);
  });

  test('use only kanji of grades 1-6', () => {
    const schoolKanji = new Set(getSchoolKanji(1, 2, 3, 4, 5, 6));
    expect(KANJI_SEGMENTS.filter(({ text }) => !schoolKanji.has(text))).toEqual([]);
  });
});

describe('bundled Step 3 prompts', () => {
  test('contain their answer exactly once', () => {
    expectEveryKanji(({ id, usages: [usage] }) => {
      const prompt = usage.promptPhrase ?? usage.furigana;
      return prompt.filter(({ text }) => text === id).length === 1;
    });
  });

  test('have a phrase where the word is one character', () => {
    expectEveryKanji(({ usages: [usage] }) => usage.word.length > 1 || 'promptPhrase' in usage);
  });

  test('are distinct with the answer replaced by its furigana', () => {
    const blankedPrompts = ALL_KANJI.map(({ id, usages: [usage] }) =>
      (usage.promptPhrase ?? usage.furigana)
        .map(({ text, reading }) => (text === id ? reading : text))
        .join(''),
    );
    expect(findDuplicates(blankedPrompts)).toEqual([]);
  });
});

describe('bundled prose', () => {
  test('has an origin of at least 25 characters', () => {
    expectEveryKanji(({ origin }) => origin.length >= 25);
  });

  test('has an origin of 1 to 3 sentences', () => {
    expectEveryKanji(({ origin }) => /^([^。]+。){1,3}$/.test(origin));
  });

  test('defines no kanji by itself', () => {
    expectEveryKanji(({ id, meaning }) => !meaning.includes(id));
  });

  test.each(['meaning', 'origin', 'writingHint'] as const)('repeats no %s', (field) => {
    expect(findDuplicates(ALL_KANJI.map((kanji) => kanji[field]))).toEqual([]);
  });

  test.each([
    ['蠶', '蚕'],
    ['廳', '庁'],
    ['屆', '届'],
  ])('names the old form %s in the origin of %s', (oldForm, kanjiId) => {
    expect(getKanji(kanjiId).origin).toContain(oldForm);
  });
});
