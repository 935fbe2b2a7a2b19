readings:
  - { text: ニュウ, stage: elementary }
  - { text: ちち, stage: elementary }
  - { text: ち, stage: juniorHigh }
radical: { form: 乚, name: おつ, strokeCount: 1, number: 5 }
meaning: 母親が子に飲ませる、ちち。ちちを飲むころの子。
usages:
  - 牛[ぎゅう]乳[にゅう]
  - 乳[にゅう]歯[し]
  - 乳[にゅう]児[じ]
  - 乳[ちち]しぼり
promptPhrase: 牛[ぎゅう]乳[にゅう]を飲[の]む
origin: 左上は手、その下は「子」。右の曲がった線は母親の体で、赤ちゃんをだいて、ちちを飲ませる様子を表すという説がある。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 手 }
  - { strokeRanges: [[5, 7]], role: meaning, label: 子ども }
  - { strokeRanges: [[8, 8]], role: meaning, label: 母親の体 }
writingHint: 「子」の最後の7画目は、真横ではなく右上へ向けて書こう。
