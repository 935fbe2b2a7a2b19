readings:
  - { text: ゲン, stage: elementary }
  - { text: みなもと, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
meaning: 水が流れ出るもと。物事の始まり。
usages:
  - 資[し]源[げん]
  - 電[でん]源[げん]
  - 水[すい]源[げん]
  - 源[みなもと]
origin: 「原（ゲン）」は、がけの下から水がわき出る形で、音も表す。「原」が野原の意味に使われるようになったため、さんずいをつけて「みなもと」を表した。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 水 }
  - { strokeRanges: [[4, 13]], role: sound, label: ゲン }
writingHint: 「小」の上は「白」だから、6画目の短い「ノ」をわすれずに。
