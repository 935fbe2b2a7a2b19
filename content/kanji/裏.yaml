readings:
  - { text: リ, stage: juniorHigh }
  - { text: うら, stage: elementary }
radical: { form: 衣, name: ころも, strokeCount: 6, number: 145 }
meaning: 表の反対側。かくれて見えないところ。
usages:
  - 裏[うら]側[がわ]
  - 裏[うら]口[ぐち]
  - 裏[うら]返[がえ]す
  - 裏[うら]庭[にわ]
promptPhrase: 月[つき]の裏[うら]側[がわ]
origin: 「衣」を上下に分けて、その間に、音を表す「里（リ）」をはさんだ字。着物の内側のことから、もののうら側を表すようになった。
components:
  - { strokeRanges: [[1, 2], [10, 13]], role: meaning, label: 着物 }
  - { strokeRanges: [[3, 9]], role: sound, label: リ }
writingHint: 「里」を9画目まで書き終えてから、下の左はらいに進もう。
