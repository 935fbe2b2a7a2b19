readings:
  - { text: キ, stage: elementary }
  - { text: たっと.い, stage: juniorHigh }
  - { text: とうと.い, stage: juniorHigh }
  - { text: たっと.ぶ, stage: juniorHigh }
  - { text: とうと.ぶ, stage: juniorHigh }
radical: { form: 貝, name: かい, strokeCount: 7, number: 154 }
meaning: ねうちが高い。身分が高い。
usages:
  - 貴[き]重[ちょう]
  - 貴[き]族[ぞく]
  - 貴[き]金[きん]属[ぞく]
origin: 上は両手で物を持つ形、下は昔お金として使われた「貝」だという説がある。大切にあつかう品物から、「とうとい」意味を表す。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: 両手で持つ }
  - { strokeRanges: [[6, 12]], role: meaning, label: お金 }
writingHint: 「中」と「貝」の間に、長い横画（5画目）が入るよ。
