readings:
  - { text: ジュ, stage: elementary }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
meaning: 地面に生えている木。しっかりと打ち立てる。
usages:
  - 街[がい]路[ろ]樹[じゅ]
  - 樹[じゅ]木[もく]
  - 果[か]樹[じゅ]園[えん]
  - 樹[じゅ]液[えき]
origin: 「木」の右側は、ジュという音と、手で立てる意味を持つ。木を植えて立てることや、立っている木を表す。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 木 }
  - { strokeRanges: [[5, 16]], role: sound, label: ジュ }
writingHint: きへん、真ん中、右側の順に進み、最後の点（16画目）まで書こう。
