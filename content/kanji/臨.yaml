readings:
  - { text: リン, stage: elementary }
  - { text: のぞ.む, stage: juniorHigh }
radical: { form: 臣, name: しん, strokeCount: 7, number: 131 }
