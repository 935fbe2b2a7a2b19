readings:
  - { text: ギ, stage: elementary }
  - { text: うたが.う, stage: elementary }
radical: { form: 疋, name: ひき, strokeCount: 5, number: 103 }
