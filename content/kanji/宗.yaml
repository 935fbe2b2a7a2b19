readings:
  - { text: シュウ, stage: elementary }
  - { text: ソウ, stage: juniorHigh }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
