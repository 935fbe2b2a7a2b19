readings:
  - { text: ハイ, stage: elementary }
radical: { form: 月, name: にくづき, strokeCount: 4, number: 130 }
meaning: むねの左右にある、息をするための器官。
usages:
  - 肺[はい]活[かつ]量[りょう]
  - 肺[はい]
  - 心[しん]肺[ぱい]
  - 肺[はい]呼[こ]吸[きゅう]
origin: にくづきが体を、右側が「ハイ」の音を表す。右側はもともと「市」とは別の字で、ふた葉のように左右に分かれる様子を表すという説がある。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 体 }
  - { strokeRanges: [[5, 9]], role: sound, label: ハイ }
writingHint: 右側は「市」と同じ五画で、上の短い画（5画目）から書き始めるよ。
