readings:
  - { text: ケイ, stage: elementary }
  - { text: うやま.う, stage: elementary }
radical: { form: 攵, name: のぶん, strokeCount: 4, number: 66 }
