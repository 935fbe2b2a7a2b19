readings:
  - { text: コ, stage: elementary }
  - { text: キ, stage: juniorHigh }
  - { text: おのれ, stage: juniorHigh }
radical: { form: 己, name: おのれ, strokeCount: 3, number: 49 }
