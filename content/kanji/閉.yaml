readings:
  - { text: ヘイ, stage: elementary }
  - { text: と.じる, stage: elementary }
  - { text: と.ざす, stage: juniorHigh }
  - { text: し.める, stage: elementary }
  - { text: し.まる, stage: elementary }
radical: { form: 門, name: もんがまえ, strokeCount: 8, number: 169 }
meaning: 開いていたものをとじる。終わりにする。
usages:
  - 閉[へい]会[かい]式[しき]
  - 開[かい]閉[へい]
  - 閉[と]じる
  - 閉[し]める
origin: 「門」をしっかりとしめた様子。中の「才」は、とびらが開かないようにわたした木の形だとする説がある。
components:
  - { strokeRanges: [[1, 8]], role: meaning, label: 門 }
  - { strokeRanges: [[9, 11]], role: meaning, label: とめる木 }
writingHint: 「門」は左のたて画から始めて、中の「才」はあとで書くよ。
