readings:
  - { text: リン, stage: elementary }
  - { text: のぞ.む, stage: juniorHigh }
radical: { form: 臣, name: しん, strokeCount: 7, number: 131 }
meaning: その場に出る。その時になる。目の前にする。
usages:
  - 臨[りん]時[じ]
  - 臨[りん]海[かい]
  - 臨[りん]場[じょう]感[かん]
  - 臨[りん]機[き]応[おう]変[へん]
promptPhrase: 臨[りん]時[じ]列[れっ]車[しゃ]
origin: 「臣」は下を向いた目、右上は人の形で、高い所から見下ろすことを表す。「品（ヒン→リン）」には、音を表すという説と、見下ろされる品物だという説がある。
components:
  - { strokeRanges: [[1, 9]], role: meaning, label: 見下ろす }
  - { strokeRanges: [[10, 18]], role: sound, label: リン }
writingHint: 1画目は「臣」の左のたて画で、下の横画（7画目）へは続けないよ。
