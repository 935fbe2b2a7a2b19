readings:
  - { text: フン, stage: elementary }
  - { text: ふる.う, stage: elementary }
radical: { form: 大, name: だい, strokeCount: 3, number: 37 }
