readings:
  - { text: ホウ, stage: elementary }
  - { text: おとず.れる, stage: juniorHigh }
  - { text: たず.ねる, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
