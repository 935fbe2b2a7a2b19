readings:
  - { text: フク, stage: elementary }
  - { text: はら, stage: elementary }
radical: { form: 月, name: にくづき, strokeCount: 4, number: 130 }
meaning: おなか。心の中。ものの中ほど。
usages:
  - 空[くう]腹[ふく]
  - 腹[ふく]痛[つう]
  - 満[まん]腹[ぷく]
  - 腹[はら]
promptPhrase: 空[くう]腹[ふく]を感[かん]じる
origin: おなかは体の一部なので、にくづきがつく。右側は音を示す部分で、同じ形をもつ「復」や「複」も、やはり「フク」と読む。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 体 }
  - { strokeRanges: [[5, 13]], role: sound, label: フク }
writingHint: 右側の真ん中は「日」なので、横画を増やして「目」にしないでね。
