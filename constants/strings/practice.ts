export const practiceStrings = {
  switcherLabel: '練習のステップ Practice step',
  views: {
    1: { text: 'なぞる', caption: 'Step 1' },
    2: { text: '番号なし', caption: 'Step 2' },
    3: { text: '見ないで', caption: 'Step 3' },
    knowledge: { text: '知る', caption: 'Knowledge' },
  },
  passedSuffix: '合格 passed',
  previousKanji: '前の漢字 Previous kanji',
  nextKanji: '次の漢字 Next kanji',
  readingSeparator: '・',
  /** The radical follows, in the handwriting font. */
  formatFacts: (strokeCount: number): string => `${strokeCount}画　部首 `,
  formatPromptLabel: (phrase: string, blank: string): string =>
    `問題 「${phrase}」の「${blank}」を漢字で書こう`,
  formatSquareLabel: (lineCount: number): string => `書くマス Writing square、線 ${lineCount}本`,

  undo: { text: '1画もどす', caption: 'Undo stroke' },
  clear: { text: '全部消す', caption: 'Clear' },
  showOrder: { text: '書き順', caption: 'Show order' },
  stopPlayback: { text: '止める', caption: 'Stop' },
  check: { text: '答え合わせ', caption: 'Check' },
  tryAgain: { text: 'もう一度', caption: 'Try again' },
  nextStep: { text: '次のステップ', caption: 'Next step' },
  showFlower: { text: '花まるへ', caption: 'Get the flower' },
};

export const coachingStrings = {
  titles: {
    1: { text: '番号の順になぞろう', caption: 'Trace in the numbered order.' },
    2: { text: '番号なしでなぞろう', caption: 'Trace without the numbers.' },
    3: { text: 'お手本なしで書こう', caption: 'Write from memory.' },
  },
  endingNames: { stop: 'とめ', hook: 'はね', sweep: 'はらい' },
  endingAdvice: {
    stop: 'さいごに ぴたっと とめる',
    hook: 'さいごに ぴょんと はねる',
    sweep: 'さいごに すうっと はらう',
  },
  strokeOverlines: { first: 'はじめは', next: 'つぎは' },
  formatNextStroke: (index: number, endingName: string): string => `${index}画目・${endingName}`,
  hintTitles: { rewrite: '1画もどして 書き直そう', remove: '1画もどそう' },
  finished: { title: 'さいごまで書けたね', message: '「答え合わせ」をおしてみよう' },
  recall: { title: '書き順を思い出そう', message: 'まよったら「書き順」を見てね' },
  memory: { title: '四角に入る漢字を書こう', message: 'マスいっぱいに 大きく書いてね' },
  playing: { title: '書き順をよく見よう', message: '書き始めると止まるよ' },
  notices: {
    secondTouch: { title: '2か所に ふれたよ', message: '指1本かペンで もう一度書こう' },
    strokeLimit: { title: 'これより多くは書けないよ', message: '「全部消す」で 書き直そう' },
  },
  formatMeaning: (meaning: string): string => `意味：${meaning}`,
};

export const verdictStrings = {
  marks: { pass: '○ 合格 Pass', fail: '× 不合格 Fail' },
  passTitle: 'よく書けました！',
  nearMissTitle: 'おしい！',
  failTitle: 'いっしょに直そう',
  passSummary: '書き順も形も ばっちり',
  flowerEarned: '全部のステップに合格！',
  tooSmallSummary: 'お手本と くらべてみよう',
  noCorrectStrokeSummary: 'お手本をよく見てみよう',
  formatRemainingSteps: (count: number): string => `あと${count}ステップで花まる`,
  formatCorrectCount: (total: number, correct: number): string =>
    `${total}画のうち ${correct}画できたよ`,
  formatExtraCount: (count: number): string => `線が ${count}本 多いよ`,
  formatErrorLabel: (index: number, reason: string): string => `${index}画目 ${reason}`,
  passedChecks: {
    order: '書き順',
    shape: '形',
    ending: 'とめ・はね・はらい',
    overshoot: 'はみ出しなし',
  },
  ownWriting: 'あなたの字',
  model: 'お手本',
  comparisonLabel: 'あなたの字とお手本',
  demonstration: { text: 'お手本を見てみる？', caption: 'Watch the model' },
  demonstrationMessage: '1画ずつ 書いて見せるよ',
  formatNextPage: (page: number, pageCount: number): string =>
    `次を見る More ${page} / ${pageCount}`,
};
