readings:
  - { text: イ, stage: elementary }
  - { text: こと, stage: elementary }
radical: { form: 田, name: た, strokeCount: 5, number: 102 }
meaning: ほかとちがう。ふつうではない。
usages:
  - 異[こと]なる
  - 異[い]常[じょう]
  - 異[い]変[へん]
  - 異[い]文[ぶん]化[か]
origin: 大きな面をかぶって両手を上げた人の形だという説がある。ふだんとはちがうすがたになることから、「ことなる」意味を表す。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: お面 }
  - { strokeRanges: [[6, 11]], role: picture, label: 両手と体 }
writingHint: 「田」の中はたてが先で、その下は、横、たて、たて、横の順だよ。
