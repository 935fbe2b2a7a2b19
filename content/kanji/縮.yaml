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
origin: もとは糸や布が短くなることだったので、いとへんがつく。今では、どんなものが「ちぢむ」ときにも使う。音は「宿題」の「宿（シュク）」と同じ。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸 }
  - { strokeRanges: [[7, 17]], role: sound, label: シュク }
writingHint: 右下は「百」で、12画目の横画を落とすと「白」になるよ。
