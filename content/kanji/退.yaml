readings:
  - { text: タイ, stage: elementary }
  - { text: しりぞ.く, stage: elementary }
  - { text: しりぞ.ける, stage: elementary }
radical: { form: ⻌, name: しんにょう, strokeCount: 3, number: 162 }
meaning: 後ろへ下がる。その場や役目からはなれる。追いはらう。
usages:
  - 退[たい]院[いん]
  - 退[たい]場[じょう]
  - 引[いん]退[たい]
  - 退[しりぞ]く
promptPhrase: 無[ぶ]事[じ]に退[たい]院[いん]する
origin: しんにょうは道を行くこと。右上の部分は、古くは「日」と、後ろ向きの足の形だった。日がしずむように、引き下がっていくことを表すという説がある。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 日と足 }
  - { strokeRanges: [[7, 9]], role: meaning, label: 道を行く }
writingHint: しんにょうは、7画目の点から三画に分けて書くよ。
