readings:
  - { text: チョウ, stage: elementary }
radical: { form: 广, name: まだれ, strokeCount: 3, number: 53 }
