readings:
  - { text: ジ, stage: elementary }
radical: { form: 石, name: いしへん, strokeCount: 5, number: 112 }
meaning: 鉄を引きつける性質。かたい焼き物。
usages:
  - 方[ほう]位[い]磁[じ]針[しん]
  - 磁[じ]石[しゃく]
  - 磁[じ]力[りょく]
  - 電[でん]磁[じ]石[しゃく]
origin: 鉄を引きつける、ふしぎな石を表すために作られた字。「石」が意味を、右の部分がジという音を示す。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: 石 }
  - { strokeRanges: [[6, 14]], role: sound, label: ジ }
writingHint: 右下には「糸」の上半分と同じ形が二つならび、どちらも三画だよ。
