readings:
  - { text: フン, stage: elementary }
  - { text: ふる.う, stage: elementary }
radical: { form: 大, name: だい, strokeCount: 3, number: 37 }
meaning: 気持ちをふるい立たせる。勇み立つ。
usages:
  - 興[こう]奮[ふん]
  - 奮[ふん]起[き]
  - 奮[ふん]発[ぱつ]
  - 奮[ふる]い立[た]つ
promptPhrase: 試[し]合[あい]に興[こう]奮[ふん]する
origin: 真ん中のふるとりは鳥の形。鳥が大きく羽ばたいて、田から飛び立つ様子を表すという説がある。「大」はもと「衣」で、着物の中の鳥がにげようとする形ともいわれる。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 大きく }
  - { strokeRanges: [[4, 11]], role: meaning, label: 鳥 }
  - { strokeRanges: [[12, 16]], role: meaning, label: 田 }
writingHint: 「大」は平たく左右に広げて、下の二つの部分が入る場所をあけよう。
