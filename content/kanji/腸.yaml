readings:
  - { text: チョウ, stage: elementary }
radical: { form: 月, name: にくづき, strokeCount: 4, number: 130 }
meaning: 食べ物を消化し、養分や水分を取りこむ長い管。
usages:
  - 大[だい]腸[ちょう]
  - 小[しょう]腸[ちょう]
  - 胃[い]腸[ちょう]
promptPhrase: 大[だい]腸[ちょう]の働[はたら]き
origin: にくづきは体を表す。右側は「場」や「陽」にもある形で、ここでは「チョウ」の音を示す。おなかの中で長くのびている、はらわたのこと。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 体 }
  - { strokeRanges: [[5, 13]], role: sound, label: チョウ }
writingHint: 「日」の下の横画（9画目）を落として、「易」にしないでね。
