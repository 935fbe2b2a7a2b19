readings:
  - { text: ショウ, stage: elementary }
  - { text: うけたまわ.る, stage: juniorHigh }
radical: { form: 手, name: て, strokeCount: 4, number: 64 }
meaning: 相手の言うことを受け入れる。受けつぐ。
usages:
  - 承[しょう]知[ち]
  - 承[しょう]認[にん]
  - 伝[でん]承[しょう]
  - 起[き]承[しょう]転[てん]結[けつ]
promptPhrase: 承[しょう]知[ち]しました
origin: ひざまずく人を左右の手でささげ持つ形に、さらに「手」を加えた字だという説がある。両手でていねいに受け取ることを表す。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: 人と手 }
  - { strokeRanges: [[6, 8]], role: picture, label: 両手 }
writingHint: 真ん中の横画を三本書き終えてから、左、右の順に進もう。
