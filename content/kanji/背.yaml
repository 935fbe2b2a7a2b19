readings:
  - { text: ハイ, stage: elementary }
  - { text: せ, stage: elementary }
  - { text: せい, stage: elementary }
  - { text: そむ.く, stage: juniorHigh }
  - { text: そむ.ける, stage: juniorHigh }
radical: { form: 月, name: にく, strokeCount: 4, number: 130 }
meaning: せなか。後ろ。身長。そむく。
usages:
  - 背[せ]中[なか]
  - 背[はい]景[けい]
  - 背[はい]後[ご]
  - 背[せい]比[くら]べ
promptPhrase: 背[せ]中[なか]をのばす
origin: 「北（ホク→ハイ）」は二人がせなかを向け合う形で、音も表す。「北」が方角に使われるようになったので、体を表す「月（肉）」を加えて、せなかの字とした。
components:
  - { strokeRanges: [[1, 5]], role: sound, label: ハイ }
  - { strokeRanges: [[6, 9]], role: meaning, label: 体 }
writingHint: 「北」は、短い横画から書き始めて、次にたて画を書くよ。
