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
origin: 「糸」と、音を表す「工（コウ）」からできた字。赤くそめた糸や布のことから、あざやかな赤い色を表す。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸 }
  - { strokeRanges: [[7, 9]], role: sound, label: コウ }
writingHint: いとへんは六画。1画目と2画目は、つなげずに分けて書こう。
