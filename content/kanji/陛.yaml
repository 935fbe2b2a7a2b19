readings:
  - { text: ヘイ, stage: elementary }
radical: { form: ⻖, name: こざとへん, strokeCount: 3, number: 170 }
meaning: 天皇（てんのう）や王の住まいにある、かいだん。
usages:
  - 陛[へい]下[か]
  - 天[てん]皇[のう]陛[へい]下[か]
  - 女[じょ]王[おう]陛[へい]下[か]
promptPhrase: 国[こく]王[おう]陛[へい]下[か]
origin: きゅうでんのかいだんを指す字で、こざとへんが上り下りするだんを、右側が音を示すという説がある。「陛下」は、その下にいる家来を通して王に申し上げたことから生まれた言葉。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: かいだん }
  - { strokeRanges: [[4, 10]], role: sound, label: ヘイ }
writingHint: 「階」と似ているけれど、右下は「白」ではなく「土」だよ。
