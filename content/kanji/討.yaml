readings:
  - { text: トウ, stage: elementary }
  - { text: う.つ, stage: juniorHigh }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
