readings:
  - { text: ガ, stage: juniorHigh }
  - { text: われ, stage: elementary }
  - { text: わ, stage: juniorHigh }
radical: { form: 戈, name: ほこ, strokeCount: 4, number: 62 }
meaning: 自分。わたし。
usages:
  - 我[われ]
  - 我[われ]ら
  - 我[われ]先[さき]に
  - 我[わ]が家[や]
promptPhrase: はっと我[われ]に返[かえ]る
origin: ぎざぎざの刃（は）がついた、ほこやのこぎりの形だという説がある。のちに音を借りて、「われ」の意味に使うようになった。
components:
  - { strokeRanges: [[1, 7]], role: picture, label: ほこ }
writingHint: 2画目は右まで一本で書き、最後に右上の点を打とう。
