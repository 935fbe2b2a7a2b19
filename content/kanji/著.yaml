readings:
  - { text: チョ, stage: elementary }
  - { text: あらわ.す, stage: juniorHigh }
  - { text: いちじる.しい, stage: juniorHigh }
radical: { form: 艹, name: くさかんむり, strokeCount: 3, number: 140 }
meaning: 本を書いて世に出す。はっきりと目立つ。
usages:
  - 著[ちょ]作[さく]権[けん]
  - 著[ちょ]者[しゃ]
  - 著[ちょ]書[しょ]
  - 著[ちょ]名[めい]
origin: 「者（シャ→チョ）」が音を表す。たけかんむりの「箸（はし）」が、くさかんむりに変わってできた字といわれ、「書きつける」「目立つ」の意味に使われるようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: もとは竹 }
  - { strokeRanges: [[4, 11]], role: sound, label: チョ }
writingHint: 7画目の左はらいは、6画目の横画と交わるように長く書こう。
