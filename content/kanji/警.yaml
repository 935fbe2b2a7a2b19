readings:
  - { text: ケイ, stage: elementary }
radical: { form: 言, name: げん, strokeCount: 7, number: 149 }
meaning: 注意して、用心させる。事故などから守る。
usages:
  - 警[けい]察[さつ]
  - 警[けい]報[ほう]
  - 警[けい]告[こく]
  - 警[けい]備[び]
origin: 「敬（ケイ）」は音と、身を引きしめる意味を持つ。「言」と合わせて、言葉で注意して用心させることを表す。
components:
  - { strokeRanges: [[1, 12]], role: sound, label: ケイ }
  - { strokeRanges: [[13, 19]], role: meaning, label: 言葉 }
writingHint: 全部で19画もあるので、上半分を平たくして「言」の場所をあけておこう。
