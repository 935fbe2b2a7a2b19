readings:
  - { text: タン, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
