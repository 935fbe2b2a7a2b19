readings:
  - { text: ザ, stage: elementary }
  - { text: すわ.る, stage: juniorHigh }
radical: { form: 广, name: まだれ, strokeCount: 3, number: 53 }
meaning: すわる場所。人や星の集まり。
usages:
  - 星[せい]座[ざ]
  - 座[ざ]席[せき]
  - 正[せい]座[ざ]
  - 座[すわ]る
promptPhrase: 冬[ふゆ]の星[せい]座[ざ]
origin: 「坐（ザ）」は、土の上に二人が向かい合ってすわる形で、音も受け持つ。これに屋根の形のまだれをかぶせると、家の中のすわる場所になる。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 建物 }
  - { strokeRanges: [[4, 10]], role: sound, label: ザ }
writingHint: 「人」を二つ書いたら、次は、その間を通るたて画（8画目）だよ。
