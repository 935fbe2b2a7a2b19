readings:
  - { text: カン, stage: elementary }
radical: { form: 目, name: め, strokeCount: 5, number: 109 }
meaning: 気をつけてよく見る。見守る。
usages:
  - 看[かん]板[ばん]
  - 看[かん]病[びょう]
  - 看[かん]護[ご]師[し]
origin: 「目」の上に「手」をかざした形。手で光をさえぎって、遠くをよく見ることを表す。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 手 }
  - { strokeRanges: [[5, 9]], role: meaning, label: 目 }
writingHint: 1画目を右から左へはらったら、「手」と同じように横画を二本書こう。
