import type { AttemptResult, ErrorKind } from '../../types/grading';
import type { Label } from '../../types/label';

export const reportStrings = {
  title: { text: '学習の記録', caption: 'Progress report' },
  emptyTitle: { text: 'まだ記録がありません', caption: 'No attempts yet' },
  emptyMessage: '漢字を書いて答え合わせをすると、\nここに記録が残ります。',
  practise: { text: '練習する', caption: 'Practise' },

  flowers: { text: '花まる', caption: 'Flowers' },
  stepsPassed: { text: '合格したステップ', caption: 'Steps passed' },
  checks: { text: '答え合わせ', caption: 'Checks' },
  formatKanjiCount: (kanjiCount: number): string => `${kanjiCount}字`,
  formatCheckCount: (checkCount: number): string => `${checkCount}回`,
  checkUnit: '回',

  mistakesByKind: { text: 'まちがいの種類', caption: 'Mistakes by kind' },
  noMistakes: 'まちがいは まだ一度もありません。',
  /** How an adult can help with the most frequent kind. */
  adviceByKind: {
    order: '「いち、に、さん」と声に出してなぞると、書き順が身につきます。',
    direction: '横の線は左から、たての線は上から。ステップ1の矢印で確かめられます。',
    shape: '書いた字とお手本を見比べて、ちがう所をいっしょにさがしてみましょう。',
    ending: '設定の「書き方のコツ」で、とめ・はね・はらいだけを練習できます。',
    overshoot: '線がつき出す所と つき出さない所を、お手本で確かめてみましょう。',
    missing: '続けて書かずに、一画ごとに画面から はなすように声をかけてみましょう。',
    extra: '曲がり角で画面から はなしていないか、見てあげましょう。',
    tooSmall: 'マスいっぱいに大きく書くように、声をかけてみましょう。',
  } satisfies Record<ErrorKind, string>,

  kanjiRecords: { text: '漢字ごとの記録', caption: 'By kanji' },
  formatDifficultFilter: (kanjiCount: number): Label => ({
    text: `にがて ${kanjiCount}`,
    caption: 'Difficult',
  }),
  formatPractisedFilter: (kanjiCount: number): Label => ({
    text: `練習した字 ${kanjiCount}`,
    caption: 'Practised',
  }),
  filterDescriptions: {
    difficult: '最近5回のうち、3回以上まちがえた字です。\n赤い線は、いちばんよくまちがえる画です。',
    practised: '一度でも答え合わせをした字です。\n字をおすと、書いたときの様子を見られます。',
  },
  noDifficultTitle: { text: 'にがてな字はありません', caption: 'No difficult kanji' },
  noDifficultMessage: '書いた字は「練習した字」から見られます。',
  /** Names at most four strokes, so that the kind stays in view on a phone. */
  formatStrokeMistake: (strokeIndices: number[], kind: Label): Label => ({
    text: `${strokeIndices.slice(0, 4).join('・')}画目${strokeIndices.length > 4 ? 'など' : ''}：${kind.text}`,
    caption: kind.caption,
  }),
  noStoredMistake: { text: 'まちがえた字は残っていません', caption: 'No stored mistakes' },

  loading: { text: '読みこみ中', caption: 'Loading' },
  readFailureTitle: { text: '記録を読みこめません', caption: "Couldn't read the attempts" },
  readFailureMessage: '花まるは そのままです。\nもう一度ためしてください。',
  retry: { text: 'もう一度', caption: 'Retry' },

  formatKanjiTitle: (kanjiId: string): Label => ({
    text: `「${kanjiId}」の記録`,
    caption: 'Attempts',
  }),
  correctOrder: { text: '正しい書き順', caption: 'Stroke order' },
  newestFirst: '新しい順',
  noStepAttempts: 'まだ書いていません。',
  results: {
    pass: { text: '合格', caption: 'Pass' },
    fail: { text: 'まちがいあり', caption: 'Fail' },
  } satisfies Record<AttemptResult, Label>,
  formatAttemptName: (step: number, attemptNumber: number): string =>
    `ステップ${step} 記録${attemptNumber}`,
  formatAttemptConditions: (step: number, strictness: string): string =>
    `ステップ${step}・${strictness}`,
  replay: { text: '再生', caption: 'Replay' },
  writtenCharacter: '書いた字',
  modelCharacter: 'お手本',
  explanationsByKind: {
    order: '書く順番がお手本とちがいます',
    direction: '反対側から書いています',
    shape: '形や位置がお手本とちがいます',
    ending: '線の終わり方がちがいます',
    overshoot: '線が長すぎます',
    missing: 'お手本の赤い線を書いていません',
    extra: 'お手本にない線です',
    tooSmall: '字がマスに比べて小さすぎます',
  } satisfies Record<ErrorKind, string>,
  formatPassExplanation: (strokeCount: number): string => `${strokeCount}画とも正しく書けています`,
};
