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
origin: おかを表すこざとへんに、音を表す「章（ショウ）」を合わせた字。おかや土のかべが、行く手をさえぎることを表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: おか }
  - { strokeRanges: [[4, 14]], role: sound, label: ショウ }
writingHint: 右側は「立」の下に「早」。最後のたて画は、「日」の中まで通さないよ。
