import { getKanji } from '../../lib/kanji/kanjiData';
import { selectHeaderReadings } from '../../lib/kanji/selectHeaderReadings';

test('the header omits readings taught after elementary school', () => {
  expect(selectHeaderReadings(getKanji('我'), Infinity)).toEqual(['われ']);
});

test('the header omits whole readings that do not fit', () => {
  expect(selectHeaderReadings(getKanji('縮'), 11)).toEqual(['シュク', 'ちぢむ']);
});
