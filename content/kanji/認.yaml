readings:
  - { text: ニン, stage: juniorHigh }
  - { text: みと.める, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: 見てそれとわかる。よいとして受け入れる。
usages:
  - 認[みと]める
  - 認[みと]め合[あ]う
  - 確[かく]認[にん]
promptPhrase: 負[ま]けを認[みと]める
origin: ごんべんは言葉、「忍（ニン）」は音を表す。相手の言うことをよく聞き、物事を見分けることから、「よいとみとめる」意味にもなった。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 14]], role: sound, label: ニン }
writingHint: 右上は「刀」で終わりにせず、10画目の点をつけよう。
