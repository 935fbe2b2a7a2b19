export const shellStrings = {
  appName: 'ふでばな',
  tabs: {
    list: { text: '漢字表', caption: 'List' },
    practice: { text: '練習', caption: 'Practice' },
    settings: { text: '設定', caption: 'Settings' },
  },
  back: { text: 'もどる', caption: 'Back' },
  close: { text: 'とじる', caption: 'Close' },
  backToList: { text: '漢字表へ', caption: 'Back to List' },
  storageUnavailable: {
    text: '今は記録を残せません。',
    caption: "Progress can't be saved right now.",
  },
  writeFailure: {
    text: '記録を残せませんでした。また ためします。',
    caption: "Couldn't save. It will be retried with the next save.",
  },
  crashTitle: { text: 'うまく表示できませんでした', caption: 'Something went wrong' },
  crashMessage: 'ごめんね。集めた花まるは そのままだよ。\n漢字表から続けよう。',
};
