readings:
  - { text: コウ, stage: elementary }
radical: { form: 子, name: こ, strokeCount: 3, number: 39 }
meaning: 親を大切にして、よくつくす。
usages:
  - 親[おや]孝[こう]行[こう]
  - 孝[こう]行[こう]
  - 親[おや]不[ふ]孝[こう]
origin: 上は「老」を略した形で、年をとった人のこと。それを「子」が下から支えて、親を大切にすることを表す。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: お年寄り }
  - { strokeRanges: [[5, 7]], role: meaning, label: 子ども }
writingHint: 「考」と似ているので、親を支えるのは「子」、と覚えよう。
