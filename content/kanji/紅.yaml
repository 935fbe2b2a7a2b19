readings:
  - { text: コウ, stage: elementary }
  - { text: ク, stage: juniorHigh }
  - { text: べに, stage: elementary }
  - { text: くれない, stage: juniorHigh }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
meaning: あざやかな赤い色。べに。
usages:
  - 紅[こう]茶[ちゃ]
  - 紅[こう]葉[よう]
  - 紅[こう]白[はく]
  - 口[くち]紅[べに]
origin: 色の名前にいとへんがつくのは、もとは赤くそめた糸や布を指したから。「工（コウ）」は音を示す部分で、「成功」の「功」も同じ仲間。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸 }
  - { strokeRanges: [[7, 9]], role: sound, label: コウ }
writingHint: いとへんは六画だから、1画目と2画目は分けて書こう。
