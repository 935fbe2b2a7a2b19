readings:
  - { text: ケツ, stage: juniorHigh }
  - { text: あな, stage: elementary }
radical: { form: 穴, name: あな, strokeCount: 5, number: 116 }
