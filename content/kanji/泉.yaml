readings:
  - { text: セン, stage: elementary }
  - { text: いずみ, stage: elementary }
radical: { form: 水, name: みず, strokeCount: 4, number: 85 }
