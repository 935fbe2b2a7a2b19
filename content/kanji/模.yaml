readings:
  - { text: モ, stage: elementary }
  - { text: ボ, stage: elementary }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
meaning: 手本。まねる。形やありさま。
usages:
  - 模[も]型[けい]
  - 模[も]様[よう]
  - 規[き]模[ぼ]
  - 模[も]造[ぞう]紙[し]
promptPhrase: 船[ふね]の模[も]型[けい]を作[つく]る
origin: 同じ形のものをいくつも作るための、木の型のこと。そこから、「手本」や「まねる」の意味が生まれた。音を示す「莫（ボ）」は、「墓地」の「墓」にも入っている。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 木 }
  - { strokeRanges: [[5, 14]], role: sound, label: ボ }
writingHint: 右側は、上から、くさかんむり、「日」、「大」の順に重ねるよ。
