readings:
  - { text: イ, stage: elementary }
  - { text: ユイ, stage: juniorHigh }
radical: { form: ⻌, name: しんにょう, strokeCount: 3, number: 162 }
meaning: あとに残す。置きわすれる。
usages:
  - 世[せ]界[かい]遺[い]産[さん]
  - 遺[い]伝[でん]
  - 遺[い]書[しょ]
  - 遺[ゆい]言[ごん]
origin: 道を行くことを表すしんにょうと、音を表す「貴（キ→イ）」でできた字。大切な物を置いたまま行ってしまうことから、「のこす」意味になったという説がある。
components:
  - { strokeRanges: [[13, 15]], role: meaning, label: 道を行く }
  - { strokeRanges: [[1, 12]], role: sound, label: イ }
writingHint: 5画目の横画をわすれずに。しんにょうは、最後に三画で書くよ。
