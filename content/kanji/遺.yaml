readings:
  - { text: イ, stage: elementary }
  - { text: ユイ, stage: juniorHigh }
radical: { form: ⻌, name: しんにょう, strokeCount: 3, number: 162 }
meaning: あとに残す。置きわすれる。
usages:
  - 世[せ]界[かい]遺[い]産[さん]
  - 遺[い]伝[でん]
  - 遺[ゆい]言[ごん]
origin: しんにょうは道を行くことで、「貴（キ→イ）」が音を示す。一説には、大切な物を置いたまま行ってしまう様子から、「のこす」という意味が生まれたという。
components:
  - { strokeRanges: [[13, 15]], role: meaning, label: 道を行く }
  - { strokeRanges: [[1, 12]], role: sound, label: イ }
writingHint: 「貝」の上の横画（5画目）を落とさず、しんにょうは最後に書こう。
