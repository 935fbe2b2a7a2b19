readings:
  - { text: シュウ, stage: elementary }
  - { text: ジュ, stage: highSchool }
  - { text: つ.く, stage: juniorHigh }
  - { text: つ.ける, stage: juniorHigh }
radical: { form: 尢, name: だいのまげあし, strokeCount: 3, number: 43 }
