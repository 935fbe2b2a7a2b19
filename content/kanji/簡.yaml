readings:
  - { text: カン, stage: elementary }
radical: { form: 竹, name: たけかんむり, strokeCount: 6, number: 118 }
