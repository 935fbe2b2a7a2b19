readings:
  - { text: シュク, stage: elementary }
  - { text: ちぢ.む, stage: elementary }
  - { text: ちぢ.まる, stage: elementary }
  - { text: ちぢ.める, stage: elementary }
  - { text: ちぢ.れる, stage: elementary }
  - { text: ちぢ.らす, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
meaning: 短くなる。小さくする。ちぢむ。
usages:
  - 縮[しゅく]小[しょう]
  - 短[たん]縮[しゅく]
  - 縮[しゅく]図[ず]
  - 縮[ちぢ]む
origin: いとへんが意味を、「宿（シュク）」が音を表す。糸や布がちぢんで短くなることから、広く「ちぢむ」意味に使う。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸 }
  - { strokeRanges: [[7, 17]], role: sound, label: シュク }
writingHint: 右下は「白」ではなく「百」。にんべんは、うかんむりの下に入れよう。
