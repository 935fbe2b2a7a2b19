readings:
  - { text: リ, stage: juniorHigh }
  - { text: うら, stage: elementary }
radical: { form: 衣, name: ころも, strokeCount: 6, number: 145 }
