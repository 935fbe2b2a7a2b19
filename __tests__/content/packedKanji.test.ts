import records from '../../assets/data/kanji.json';
import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';

test('the unpacked records equal kanji.json', () => {
  expect(ALL_KANJI.map((kanji) => ({ ...kanji }))).toEqual(records);
});

test('the strokes of a kanji keep their identity', () => {
  expect(getKanji('宇').strokes).toBe(getKanji('宇').strokes);
});

test('the strokes of a kanji are released after many other kanji are used', () => {
  const strokes = getKanji('宇').strokes;

  ALL_KANJI.forEach((kanji) => kanji.strokes);

  expect(getKanji('宇').strokes).not.toBe(strokes);
});
