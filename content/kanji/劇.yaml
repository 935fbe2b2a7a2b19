readings:
  - { text: ゲキ, stage: elementary }
radical: { form: 刂, name: りっとう, strokeCount: 2, number: 18 }
