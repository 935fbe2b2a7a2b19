readings:
  - { text: ケン, stage: elementary }
radical: { form: 心, name: こころ, strokeCount: 4, number: 61 }
