readings:
  - { text: カン, stage: elementary }
radical: { form: 目, name: め, strokeCount: 5, number: 109 }
