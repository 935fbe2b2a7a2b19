readings:
  - { text: ショ, stage: elementary }
radical: { form: 几, name: つくえ, strokeCount: 2, number: 16 }
meaning: 物事をうまくかたづける。ところ。
usages:
  - 処[しょ]理[り]
  - 処[しょ]分[ぶん]
  - 対[たい]処[しょ]
  - 応[おう]急[きゅう]処[しょ]置[ち]
origin: 足の形と、こしかけの形を合わせて、こしを下ろしてその場にいることを表す。昔は、上にトラの頭の形をのせた「處（ショ）」が使われた。のちに、物事をかたづける意味にもなった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 足 }
  - { strokeRanges: [[4, 5]], role: meaning, label: こしかけ }
writingHint: 3画目の右はらいを長くのばして、その上に残りの二画をのせよう。
