readings:
  - { text: コウ, stage: elementary }
radical: { form: 子, name: こ, strokeCount: 3, number: 39 }
