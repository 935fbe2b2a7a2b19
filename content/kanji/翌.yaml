readings:
  - { text: ヨク, stage: elementary }
radical: { form: 羽, name: はね, strokeCount: 6, number: 124 }
