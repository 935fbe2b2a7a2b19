readings:
  - { text: キョウ, stage: elementary }
  - { text: ゴウ, stage: juniorHigh }
radical: { form: ⻏, name: おおざと, strokeCount: 3, number: 163 }
meaning: 生まれ育った土地。ふるさと。村里。
usages:
  - 故[こ]郷[きょう]
  - 郷[きょう]土[ど]
  - 郷[きょう]里[り]
  - 帰[き]郷[きょう]
origin: もとの字は「鄕（キョウ）」で、ごちそうをはさんで二人が向かい合う形。いっしょに食事をする仲間が住む、村里を表す。
components:
  - { strokeRanges: [[1, 3]], role: picture, label: 人 }
  - { strokeRanges: [[4, 8]], role: picture, label: ごちそう }
  - { strokeRanges: [[9, 11]], role: picture, label: 人 }
writingHint: 真ん中は「良」とちがって上に点がなく、おおざとは三画で書くよ。
