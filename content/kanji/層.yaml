readings:
  - { text: ソウ, stage: elementary }
radical: { form: 尸, name: しかばね, strokeCount: 3, number: 44 }
