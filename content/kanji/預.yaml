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
promptPhrase: 荷[に]物[もつ]を預[あず]ける
origin: 「予（ヨ）」が音を、おおがいが頭を表す。もとは「前もって」という意味で使われ、日本では「あずける」「あずかる」の意味にも使うようになった。
components:
  - { strokeRanges: [[1, 4]], role: sound, label: ヨ }
  - { strokeRanges: [[5, 13]], role: meaning, label: 頭 }
writingHint: 左側は「予」なので、「務」にあるような左はらいは足さないよ。
