readings:
  - { text: ザ, stage: elementary }
  - { text: すわ.る, stage: juniorHigh }
radical: { form: 广, name: まだれ, strokeCount: 3, number: 53 }
