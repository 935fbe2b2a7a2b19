readings:
  - { text: ヤク, stage: elementary }
  - { text: わけ, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
