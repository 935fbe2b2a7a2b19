export const quizStrings = {
  title: { text: 'ふくしゅう', caption: 'Review' },
  emptyTitle: { text: 'ふくしゅうする字は まだないよ', caption: 'Nothing to review yet' },
  emptyMessage: '花まるをもらった字が、問題になるよ。\nまずは1字、練習してみよう。',
  formatPosition: (questionNumber: number, questionCount: number): string =>
    `${questionCount}問中 ${questionNumber}問目 Question ${questionNumber} of ${questionCount}`,
  nextQuestion: { text: '次の問題', caption: 'Next question' },
  showResults: { text: '結果を見る', caption: 'See results' },

  sheetTitle: { text: '漢字テスト', caption: 'Results' },
  pointsUnit: '点',
  formatScore: (points: number, passCount: number, questionCount: number): string =>
    `${points}点 Score ${passCount} / ${questionCount}`,
  perfectComment: '全問正解！ すごい！',
  formatPartialComment: (passCount: number): string => `${passCount}問正解！ ×の字を練習しよう`,
  noPassComment: '1字ずつ 思い出していこう',
  correct: { text: '正解', caption: 'Correct' },
  missed: { text: 'まちがい', caption: 'Missed' },
  practise: { text: '練習する', caption: 'Practise' },
  restart: { text: 'もう一度', caption: 'New quiz' },
};
