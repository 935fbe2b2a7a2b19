export const flowerStrings = {
  title: { text: '花まる！', caption: 'You earned a flower' },
  formatMessage: (kanjiId: string): string => `「${kanjiId}」をおぼえたよ`,
  completeTitle: { text: '全部 花まる！', caption: 'You earned every flower' },
  completeMessage: '6年生の漢字を 全部おぼえたよ。\n本当に よくがんばったね！',
  formatCount: (flowerCount: number, kanjiCount: number): string =>
    `花まる flowers ${flowerCount} / ${kanjiCount}`,
};
