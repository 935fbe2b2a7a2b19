readings:
  - { text: コウ, stage: elementary }
  - { text: オウ, stage: elementary }
radical: { form: 白, name: しろ, strokeCount: 5, number: 106 }
