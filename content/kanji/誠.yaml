readings:
  - { text: セイ, stage: elementary }
  - { text: まこと, stage: juniorHigh }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
