readings:
  - { text: かぶ, stage: elementary }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
meaning: 木を切ったあとに残る根もと。会社のかぶ。
usages:
  - 切[き]り株[かぶ]
  - 株[かぶ]式[しき]会[がい]社[しゃ]
  - 株[かぶ]主[ぬし]
  - 株[かぶ]分[わ]け
origin: きへんがつくとおり、木の根もとのこと。「朱（シュ）」は音を示すが、ふだん「株」をシュと読むことはない。日本では、会社にお金を出した人が持つ「かぶ」の意味にも使う。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 木 }
  - { strokeRanges: [[5, 10]], role: sound, label: シュ }
writingHint: 右側は、5画目の短い「ノ」を書いてから、横画に進もう。
