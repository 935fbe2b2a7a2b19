import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';

/** Matches `8画目の左はらい`, `左はらい（8画目）` and `左はらいが8画目`. */
const SWEEP_REFERENCE = /\d+(?=画目[のが]左はらい)|(?<=左はらい[（がは])\d+(?=画目)/g;

describe('writing hints', () => {
  test('are one sentence each', () => {
    const hints = ALL_KANJI.map((kanji) => kanji.writingHint);
    expect(hints.filter((hint) => !/^[^。]+。$/.test(hint))).toEqual([]);
  });

  test('call a numbered stroke 左はらい only where its displayEnding is sweep', () => {
    const references = ALL_KANJI.flatMap(({ id, writingHint, strokes }) =>
      (writingHint.match(SWEEP_REFERENCE) ?? []).map((digits) => {
        const { index, displayEnding } = strokes[Number(digits) - 1];
        return { id, index, displayEnding };
      }),
    );
    expect(references).not.toHaveLength(0);
    expect(references.filter(({ displayEnding }) => displayEnding !== 'sweep')).toEqual([]);
  });

  test.each([
    ['宇', 6],
    ['洗', 9],
    ['庁', 5],
    ['訪', 10],
    ['忘', 5],
    ['乱', 7],
  ])('describe a hook in %s that stroke %i displays', (kanjiId, strokeIndex) => {
    const { writingHint, strokes } = getKanji(kanjiId);
    expect(writingHint).toContain('はね');
    expect(strokes[strokeIndex - 1].displayEnding).toBe('hook');
  });
});
