readings:
  - { text: コウ, stage: elementary }
  - { text: はがね, stage: juniorHigh }
radical: { form: 金, name: かねへん, strokeCount: 8, number: 167 }
meaning: きたえて、かたく強くした鉄。はがね。
usages:
  - 鋼[こう]鉄[てつ]
  - 鉄[てっ]鋼[こう]業[ぎょう]
  - 鋼[はがね]
promptPhrase: 鋼[こう]鉄[てつ]のばね
origin: かねへんは金属、「岡（コウ）」は音を示す。「岡」には「かたくて強い」という意味もあるとする説があり、きたえた強い鉄を指す。
components:
  - { strokeRanges: [[1, 8]], role: meaning, label: 金属 }
  - { strokeRanges: [[9, 16]], role: sound, label: コウ }
writingHint: 右側は「静岡」の「岡」で、「同」を書くと「銅」になるよ。
