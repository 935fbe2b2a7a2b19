readings:
  - { text: ヘン, stage: juniorHigh }
  - { text: かた, stage: elementary }
radical: { form: 片, name: かた, strokeCount: 4, number: 91 }
meaning: 二つのうちの一方。小さな切れはし。わずか。
usages:
  - 片[かた]方[ほう]
  - 片[かた]道[みち]
  - 片[かた]付[づ]ける
  - 破[は]片[へん]
promptPhrase: くつ下[した]の片[かた]方[ほう]
origin: 「木」の古い字をたてに二つに分けた、右半分の形。そこから、二つのうちの一方や、うすい切れはしを表す。
components:
  - { strokeRanges: [[1, 4]], role: picture, label: 木の半分 }
writingHint: 4画目は、横からたてへ折って、一画で書くよ。
