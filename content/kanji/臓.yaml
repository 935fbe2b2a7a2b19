readings:
  - { text: ゾウ, stage: elementary }
radical: { form: 月, name: にくづき, strokeCount: 4, number: 130 }
meaning: むねやはらの中にある、いろいろな器官。
usages:
  - 心[しん]臓[ぞう]
  - 内[ない]臓[ぞう]
  - 臓[ぞう]器[き]
promptPhrase: 心[しん]臓[ぞう]が動[うご]く
origin: 「蔵（ゾウ）」は音と、「しまっておく」という意味を受け持つ。にくづきをつけると、体のおくにしまわれている大切な器官のことになる。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 体 }
  - { strokeRanges: [[5, 19]], role: sound, label: ゾウ }
writingHint: 8画目の左はらいを横画より先に書き、最後の点もわすれずに打とう。
