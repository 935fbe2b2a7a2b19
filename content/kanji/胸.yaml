readings:
  - { text: キョウ, stage: elementary }
  - { text: むね, stage: elementary }
  - { text: むな, stage: juniorHigh }
radical: { form: 月, name: にくづき, strokeCount: 4, number: 130 }
meaning: 首とおなかの間の部分。心の中。
usages:
  - 度[ど]胸[きょう]
  - 胸[きょう]囲[い]
  - 胸[むね]
  - 胸[むな]元[もと]
origin: 右の「匈（キョウ）」は音を表し、もとはこれだけで「むね」の意味だった。あとから、体を表す「月（肉）」が加わった。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 体 }
  - { strokeRanges: [[5, 10]], role: sound, label: キョウ }
writingHint: 中は「メ」を先に書いて、そのあと9画目と10画目で下から囲むよ。
