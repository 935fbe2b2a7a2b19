readings:
  - { text: ソウ, stage: elementary }
  - { text: ショウ, stage: juniorHigh }
  - { text: よそお.う, stage: highSchool }
radical: { form: 衣, name: ころも, strokeCount: 6, number: 145 }
meaning: 衣服を身につける。かざる。備えつける。
usages:
  - 服[ふく]装[そう]
  - 装[そう]置[ち]
  - 包[ほう]装[そう]
  - 仮[か]装[そう]
promptPhrase: 服[ふく]装[そう]を整[ととの]える
origin: 着物を表す「衣」の上に、音を表す「壮（ソウ）」がのっている。身じたくをすることから、外側をかざる、道具を備えるという意味にも広がった。
components:
  - { strokeRanges: [[1, 6]], role: sound, label: ソウ }
  - { strokeRanges: [[7, 12]], role: meaning, label: 着物 }
writingHint: 左上は、たて画が1画目で、その左の短い二画はあとから書くよ。
