import * as fc from 'fast-check';

import {
  isFuriganaMarkup,
  joinReading,
  joinText,
  parseFurigana,
} from '../../scripts/data/knowledge/furigana';
import { listFuriganaVariants, parseReading } from '../../scripts/data/knowledge/readings';

const PROPERTY_OPTIONS = { seed: 191 };

const kanjiToken = fc
  .tuple(fc.constantFrom(...'映画我々蠶'), fc.stringMatching(/^[ぁ-ん]{1,4}$/))
  .map(([text, reading]) => ({ markup: `${text}[${reading}]`, text, reading }));
const kanaToken = fc
  .stringMatching(/^[ぁ-んァ-ンー]{1,4}$/)
  .map((text) => ({ markup: text, text, reading: text }));
const phraseArbitrary = fc.array(fc.oneof(kanjiToken, kanaToken)).map((tokens) => ({
  markup: tokens.map((token) => token.markup).join(''),
  text: tokens.map((token) => token.text).join(''),
  reading: tokens.map((token) => token.reading).join(''),
}));

describe('furigana markup', () => {
  test('parses into one segment per kanji and per run of kana', () => {
    expect(parseFurigana('テレビに映[うつ]る')).toEqual([
      { text: 'テレビに' },
      { text: '映', reading: 'うつ' },
      { text: 'る' },
    ]);
  });

  test('preserves the text and the reading of any phrase', () => {
    fc.assert(
      fc.property(phraseArbitrary, ({ markup, text, reading }) => {
        const segments = parseFurigana(markup);
        expect([joinText(segments), joinReading(segments)]).toEqual([text, reading]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is valid for any sequence of annotated kanji and kana', () => {
    fc.assert(
      fc.property(phraseArbitrary, ({ markup }) => {
        expect(isFuriganaMarkup(markup)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is invalid with an unannotated kanji at any position', () => {
    fc.assert(
      fc.property(phraseArbitrary, phraseArbitrary, (prefix, suffix) => {
        expect(isFuriganaMarkup(`${prefix.markup}字${suffix.markup}`)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listFuriganaVariants', () => {
  test.each([
    ['えい', 'エイ'],
    ['うつ', 'うつ.る'],
    ['ぼね', 'ほね'],
    ['ぷく', 'フク'],
    ['こっ', 'コツ'],
    ['のう', 'オウ'],
  ])('includes %s for the reading %s', (furigana, reading) => {
    expect(listFuriganaVariants(parseReading(reading, 'elementary'))).toContain(furigana);
  });

  test.each([
    ['うつる', 'うつ.る'],
    ['けき', 'ゲキ'],
    ['っ', 'キ'],
  ])('excludes %s for the reading %s', (furigana, reading) => {
    expect(listFuriganaVariants(parseReading(reading, 'elementary'))).not.toContain(furigana);
  });
});
