export const settingsStrings = {
  sections: {
    grading: { text: '答え合わせ', caption: 'Check' },
    usability: { text: '使いやすさ', caption: 'Ease of use' },
    adults: { text: 'おうちの方・先生へ', caption: 'For parents and teachers' },
  },
  strictness: { text: 'きびしさ', caption: 'Strictness' },
  strictnessLevels: {
    easy: { text: 'やさしい', caption: 'Easy' },
    normal: { text: 'ふつう', caption: 'Normal' },
    hard: { text: 'きびしい', caption: 'Hard' },
  },
  strictnessDescriptions: {
    easy: '形がだいたい合えば ○ になります',
    normal: '少しのずれなら ○ になります',
    hard: 'お手本どおりに書くと ○ になります',
  },
  endingCheck: { text: 'とめ・はね・はらい', caption: 'Ending check' },
  endingCheckDescription: '画の終わり方も見ます',
  overshootCheck: { text: 'はみ出し', caption: 'Overshoot check' },
  overshootCheckDescription: '線の はみ出しも見ます',
  gradingFootnote: '設定を変えても、集めた花まるは そのままです。',
  hand: { text: '書く手', caption: 'Writing hand' },
  hands: {
    left: { text: '左手', caption: 'Left' },
    right: { text: '右手', caption: 'Right' },
  },
  handDescription: 'ボタンは書く手の反対側に出ます',
  howToWrite: { text: '書き方のコツ', caption: 'How to write' },
  report: { text: '学習の記録', caption: 'Progress report' },
  about: { text: 'このアプリについて', caption: 'About and licences' },
  reset: { text: '記録を全部消す', caption: 'Reset all progress' },
};

export const resetStrings = {
  titles: {
    confirming: { text: '記録を全部消しますか？', caption: 'Reset all progress?' },
    done: { text: '記録を消しました', caption: 'Progress was reset' },
    failed: { text: '記録を消せませんでした', caption: "Couldn't reset progress" },
  },
  formatWarning: (flowerCount: number): string =>
    `${flowerCount > 0 ? `花まる${flowerCount}個と` : 'これまでの'}練習の記録が消えます。\n元には もどせません。`,
  outcomeMessages: {
    done: '設定は そのまま残っています。\nまた花まるを集めましょう。',
    failed: 'もう一度ためすか、\nアプリを開き直してください。',
  },
  freshStart: { text: '新しくスタート', caption: 'Ready for a new start' },
  hold: { text: '3秒 長おしで消す', caption: 'Hold for 3 seconds to reset' },
  holding: { text: 'はなすと やめます', caption: 'Release to cancel' },
  cancel: { text: 'やめる', caption: 'Cancel' },
};
