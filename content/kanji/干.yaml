readings:
  - { text: カン, stage: elementary }
  - { text: ほ.す, stage: elementary }
  - { text: ひ.る, stage: juniorHigh }
radical: { form: 干, name: かん, strokeCount: 3, number: 51 }
meaning: 日や風に当ててかわかす。水が引く。
usages:
  - 干[ほ]す
  - 梅[うめ]干[ぼ]し
  - 干[かん]潮[ちょう]
  - 干[かん]害[がい]
promptPhrase: ふとんを干[ほ]す
origin: 先が二またの武器の形だという説と、身を守るたての形だという説がある。「ほす」の意味には、あとから音を借りて使うようになった。
components:
  - { strokeRanges: [[1, 3]], role: picture, label: 武器 }
writingHint: 1画目は左から右へ書く横画で、右からはらうと「千」になるよ。
