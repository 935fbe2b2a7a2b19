readings:
  - { text: ヘイ, stage: juniorHigh }
  - { text: なみ, stage: elementary }
  - { text: なら.べる, stage: elementary }
  - { text: なら.ぶ, stage: elementary }
  - { text: なら.びに, stage: elementary }
radical: { form: 一, name: いち, strokeCount: 1, number: 1 }
meaning: ならぶ。ならべる。ふつうの程度。
usages:
  - 並[なら]ぶ
  - 並[なら]べる
  - 並[なみ]木[き]
  - 歯[は]並[なら]び
promptPhrase: 一[いち]列[れつ]に並[なら]ぶ
origin: もとの字は、「立」を横に二つ書いた「竝（ヘイ）」。二人がとなり合って立つすがたから、「ならぶ」ことを表す。
components:
  - { strokeRanges: [[1, 8]], role: picture, label: 立つ二人 }
writingHint: たて画を二本書いてから、その左（6画目）、右（7画目）の順に進もう。
