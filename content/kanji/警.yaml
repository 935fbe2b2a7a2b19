readings:
  - { text: ケイ, stage: elementary }
radical: { form: 言, name: げん, strokeCount: 7, number: 149 }
