readings:
  - { text: シャ, stage: elementary }
  - { text: い.る, stage: elementary }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
