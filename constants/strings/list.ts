export const listStrings = {
  counter: { text: '花まる', caption: 'flowers' },
  complete: { text: '花まる 満開！', caption: 'All flowers' },
  completeMessage: '6年生の漢字を 全部書けたね。\n本当に おめでとう！',
  start: { text: 'はじめよう', caption: 'Start' },
  resume: { text: 'つづきから', caption: 'Continue' },
  next: { text: '次の字へ', caption: 'Continue' },
  stepDescriptions: {
    1: 'ステップ1 なぞって書く',
    2: 'ステップ2 番号なしで書く',
    3: 'ステップ3 見ないで書く',
  },
  review: { text: 'ふくしゅう', caption: 'Review' },
  reviewDescription: 'まだ書けるかな？',

  sortControl: 'ならべ方 Sort',
  sortModes: {
    reading: { text: '読み', caption: 'Reading' },
    strokes: { text: '画数', caption: 'Strokes' },
    radical: { text: '部首', caption: 'Radical' },
  },
  filterControl: 'しぼりこみ Filter',
  filters: {
    all: { text: 'すべて', caption: 'All' },
    noFlower: { text: 'まだの字', caption: 'No flower yet' },
    difficult: { text: 'にがて', caption: 'Difficult' },
  },
  search: '漢字をさがす Search',
  searchPlaceholder: '読みや漢字でさがす',
  closeSearch: 'さがすのをやめる Close search',

  index: 'さくいん Index',
  formatSectionTitle: {
    reading: (kanaRow: string): string => `${kanaRow}行`,
    strokes: (strokeCount: string): string => `${strokeCount}画`,
    radical: (strokeCount: string): string => `${strokeCount}画の部首`,
  },
  searchResultsTitle: '見つかった字',
  formatIndexEntry: (sectionTitle: string): string => `${sectionTitle}へ`,
  formatRadicalStrokes: (strokeCount: number): string => `(${strokeCount}画)`,
  formatKanjiCount: (kanjiCount: number): string => `${kanjiCount}字`,
  formatTileLabel: (kanjiId: string, passedSteps: number[], hasFlower: boolean): string => {
    if (passedSteps.length === 0) return kanjiId;
    return `${kanjiId}、ステップ${passedSteps.join('・')} 合格${hasFlower ? '、花まる' : ''}`;
  },

  showAll: { text: 'すべての字を見る', caption: 'Show all' },
  noMatch: { text: '見つからなかったよ', caption: 'No match' },
  noMatchAdvice: '読みのはじめか、漢字を入れてみよう。',
  emptyFilters: {
    noFlower: {
      title: { text: 'まだの字は ないよ', caption: 'Every kanji has a flower' },
      message: 'どの字にも 花まるがついているね。',
    },
    difficult: {
      title: { text: 'にがてな字は ないよ', caption: 'No difficult kanji' },
      message: '最近の5回で 3回以上まちがえた字が\nここに集まるよ。',
    },
  },
  formatOutsideGrade: (characters: string[], isTruncated: boolean): string =>
    `「${characters.join('・')}」${isTruncated ? 'など' : ''}は、6年生の漢字ではないよ。`,
};
