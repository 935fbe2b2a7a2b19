readings:
  - { text: ソウ, stage: elementary }
  - { text: つく.る, stage: elementary }
radical: { form: 刂, name: りっとう, strokeCount: 2, number: 18 }
meaning: 新しくつくり出す。始める。切りきず。
usages:
  - 創[そう]作[さく]
  - 創[そう]造[ぞう]
  - 創[そう]立[りつ]
  - 創[つく]る
promptPhrase: 物[もの]語[がたり]を創[そう]作[さく]する
origin: 「倉（ソウ）」が音を、りっとうが刀を表し、もとは切りきずのこと。「始める」の意味は、材料に刀を入れるのがもの作りの始まりだからだ、とする説がある。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: ソウ }
  - { strokeRanges: [[11, 12]], role: meaning, label: 刀 }
writingHint: 「倉」の3画目は短いので、書き落とさないようにしよう。
