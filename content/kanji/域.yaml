readings:
  - { text: イキ, stage: elementary }
radical: { form: 土, name: つちへん, strokeCount: 3, number: 32 }
meaning: さかいで区切られた土地。決まったはんい。
usages:
  - 地[ち]域[いき]
  - 区[く]域[いき]
  - 流[りゅう]域[いき]
  - 海[かい]域[いき]
origin: 右の「或（ワク→イキ）」は、区切った土地を武器で守る形で、音も表す。「土」をつけて、さかいの内側の土地を表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 土地 }
  - { strokeRanges: [[4, 11]], role: sound, label: イキ }
writingHint: 最後の11画目、右上の点をわすれないでね。
