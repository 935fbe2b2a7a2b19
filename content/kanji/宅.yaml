readings:
  - { text: タク, stage: elementary }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
