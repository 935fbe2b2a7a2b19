readings:
  - { text: ヒ, stage: elementary }
  - { text: ひ.める, stage: juniorHigh }
radical: { form: 禾, name: のぎへん, strokeCount: 5, number: 115 }
meaning: 人に知られないようにかくす。はかり知れない。
usages:
  - 秘[ひ]書[しょ]
  - 秘[ひ]密[みつ]
  - 神[しん]秘[ぴ]
  - 秘[ひ]境[きょう]
promptPhrase: 社[しゃ]長[ちょう]の秘[ひ]書[しょ]
origin: もとの字は「祕（ヒ）」で、左側はのぎへんではなく、神を表す「示」だった。人には知ることのできない、神のふしぎな力のこと。「必（ヒツ→ヒ）」は音を示す。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: もとは神 }
  - { strokeRanges: [[6, 10]], role: sound, label: ヒ }
writingHint: 「必」は、上の点、左はらいの順に始めて、左右の点は最後に打つよ。
