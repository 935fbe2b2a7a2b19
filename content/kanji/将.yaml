readings:
  - { text: ショウ, stage: elementary }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
