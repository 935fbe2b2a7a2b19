readings:
  - { text: ボ, stage: juniorHigh }
  - { text: く.れる, stage: elementary }
  - { text: く.らす, stage: elementary }
radical: { form: 日, name: ひ, strokeCount: 4, number: 72 }
