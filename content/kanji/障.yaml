readings:
  - { text: ショウ, stage: elementary }
  - { text: さわ.る, stage: highSchool }
radical: { form: ⻖, name: こざとへん, strokeCount: 3, number: 170 }
meaning: 間をさえぎる。じゃまになる。
usages:
  - 故[こ]障[しょう]
  - 障[しょう]子[じ]
  - 障[しょう]害[がい]物[ぶつ]
  - 保[ほ]障[しょう]
origin: こざとへんは、おかや土のかべ。それが行く手をさえぎって、先へ進めない様子をいう。「章（ショウ）」は、読み方を教えてくれる部分。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: おか }
  - { strokeRanges: [[4, 14]], role: sound, label: ショウ }
writingHint: 右側は「立」の下に「早」で、最後のたて画は「日」の下から書こう。
