readings:
  - { text: シ, stage: elementary }
radical: { form: 見, name: みる, strokeCount: 7, number: 147 }
