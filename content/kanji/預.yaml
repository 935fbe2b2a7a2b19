readings:
  - { text: ヨ, stage: elementary }
  - { text: あず.ける, stage: elementary }
  - { text: あず.かる, stage: elementary }
radical: { form: 頁, name: おおがい, strokeCount: 9, number: 181 }
meaning: お金やものを人にわたして、守ってもらう。
usages:
  - 預[あず]ける
  - 預[よ]金[きん]
  - 預[あず]かる
promptPhrase: お金[かね]を預[あず]ける
origin: 「予（ヨ）」は音を示す。おおがいは人の頭の形だが、この字についたわけは、はっきりしない。もとは「前もって」という意味で、「あずける」は日本で生まれた使い方。
components:
  - { strokeRanges: [[1, 4]], role: sound, label: ヨ }
  - { strokeRanges: [[5, 13]], role: meaning, label: 頭 }
writingHint: 左側は四画の「予」だから、「務」につられて左はらいを足さないでね。
