readings:
  - { text: ソウ, stage: elementary }
  - { text: つく.る, stage: elementary }
radical: { form: 刂, name: りっとう, strokeCount: 2, number: 18 }
