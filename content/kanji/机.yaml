readings:
  - { text: キ, stage: juniorHigh }
  - { text: つくえ, stage: elementary }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
meaning: 本を読んだり、字を書いたりする台。つくえ。
usages:
  - 机[つくえ]
  - 勉[べん]強[きょう]机[づくえ]
  - 机[き]上[じょう]
promptPhrase: 机[つくえ]に向[む]かう
origin: 右の「几（キ）」は、あしのついた台の形で、音も表す。「木」をつけて、木で作ったつくえを表す。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 木 }
  - { strokeRanges: [[5, 6]], role: sound, label: キ }
writingHint: 5画目を上につき出すと、右側が「九」になるので気をつけよう。
