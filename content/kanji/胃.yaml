readings:
  - { text: イ, stage: elementary }
radical: { form: 月, name: にく, strokeCount: 4, number: 130 }
meaning: 食べた物をためて、消化するところ。いぶくろ。
usages:
  - 胃[い]腸[ちょう]
  - 胃[い]液[えき]
  - 胃[い]薬[ぐすり]
origin: 上の「田」は田んぼではなく、食べ物が入ったいぶくろの形。体を表す「月（肉）」をつけて、いぶくろを表す。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: いぶくろ }
  - { strokeRanges: [[6, 9]], role: meaning, label: 体 }
writingHint: 「田」の中は、たて（3画目）を書いてから、横（4画目）を書くよ。
