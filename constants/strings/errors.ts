import type { ErrorDetail, ErrorKind } from '../../types/grading';

export const errorKindLabels: Record<ErrorKind, { text: string; caption: string }> = {
  order: { text: '書き順', caption: 'order' },
  direction: { text: '向き', caption: 'direction' },
  shape: { text: '形', caption: 'shape' },
  ending: { text: 'とめ・はね・はらい', caption: 'ending (stop/sweep)' },
  overshoot: { text: 'はみ出し', caption: 'overshoot' },
  missing: { text: '画が足りない', caption: 'missing stroke' },
  extra: { text: '画が多い', caption: 'extra stroke' },
  tooSmall: { text: '小さすぎる', caption: 'too small' },
};

/** What the child should do. `index` is the 1-based index of the model stroke. */
export const errorAdvice: Record<ErrorKind | ErrorDetail, (index: number) => string> = {
  order: (index) => `この線は ${index}画目に書くよ`,
  direction: () => '反対側から書き始めよう',
  shape: () => 'お手本の形をよく見て書こう',
  displaced: () => 'お手本と同じ場所に書こう',
  tooShort: () => 'もう少し長く書こう',
  slanted: () => '線のかたむきを お手本に合わせよう',
  zigzag: () => 'ぎざぎざさせず なめらかに書こう',
  cornerExpected: () => '曲がるところで しっかり曲げよう',
  cornerUnexpected: () => 'ここは 曲げずに書こう',
  crossingExpected: () => 'ほかの線をつきぬけるまで書こう',
  contactExpected: () => 'となりの線のところから書き始めよう',
  ending: () => '線の終わり方に気をつけよう',
  stopExpected: () => 'さいごは ぴたっと とめよう',
  hookExpected: () => 'さいごは はねよう',
  sweepExpected: () => 'さいごは はらおう',
  hookUnexpected: () => 'ここは はねずに書こう',
  overshoot: () => 'もう少し短く書こう',
  pastJunction: () => 'ほかの線から つき出さないようにしよう',
  missing: (index) => `${index}画目も わすれずに書こう`,
  joined: (index) => `${index - 1}画目と${index}画目は 分けて書こう`,
  extra: () => 'この線は なくていいよ',
  split: (index) => `${index}画目は はなさずに続けて書こう`,
  tooSmall: () => 'マスいっぱいに大きく書こう',
};
