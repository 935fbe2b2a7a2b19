readings:
  - { text: コク, stage: elementary }
  - { text: きざ.む, stage: elementary }
radical: { form: 刂, name: りっとう, strokeCount: 2, number: 18 }
