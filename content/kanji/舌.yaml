readings:
  - { text: ゼツ, stage: juniorHigh }
  - { text: した, stage: elementary }
radical: { form: 舌, name: した, strokeCount: 6, number: 135 }
meaning: 口の中にある、した。話すこと。
usages:
  - 舌[した]
  - 舌[した]打[う]ち
  - 舌[した]先[さき]
  - 巻[ま]き舌[じた]
promptPhrase: 犬[いぬ]が舌[した]を出[だ]す
origin: 口から、したをつき出した様子をえがいた字。下の「口」がくち、その上の三画が、外へのびたしたに当たる。
components:
  - { strokeRanges: [[1, 3]], role: picture, label: 舌 }
  - { strokeRanges: [[4, 6]], role: picture, label: 口 }
writingHint: 右から左へはらう1画目を落とすと、「古」になってしまうよ。
