import { getSchoolKanji } from '../../scripts/data/schoolKanji';
import { readInterfaceText } from '../../scripts/fonts/interfaceText';

// A grade-6 kanji in the interface could also show the answer of Step 3.
test('the interface uses only kanji of grades 1-5', () => {
  const allowedKanji = new Set(getSchoolKanji(1, 2, 3, 4, 5));
  const usedKanji = readInterfaceText().match(/\p{Unified_Ideograph}/gu);

  expect(usedKanji.filter((kanji) => !allowedKanji.has(kanji))).toEqual([]);
});
