import records from '../../assets/data/kanji.json';
import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';

test('the unpacked records equal kanji.json', () => {
  expect(ALL_KANJI.map((kanji) => ({ ...kanji }))).toEqual(records);
});

test('the strokes of a kanji keep their identity', () => {
  expect(getKanji('宇').strokes).toBe(getKanji('宇').strokes);
});
