readings:
  - { text: シ, stage: elementary }
  - { text: いた.る, stage: elementary }
radical: { form: 至, name: いたる, strokeCount: 6, number: 133 }
meaning: 行き着く。この上なく。
usages:
  - 至[し]急[きゅう]
  - 夏[げ]至[し]
  - 冬[とう]至[じ]
  - 至[いた]る
promptPhrase: 至[し]急[きゅう]の用[よう]事[じ]
origin: 飛んできた矢が、地面につきささった形。矢がそこまでとどいたことから、「いたる」意味を表す。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: 矢 }
  - { strokeRanges: [[6, 6]], role: picture, label: 地面 }
writingHint: 「土」に進む前に、3画目の点をわすれずに。
