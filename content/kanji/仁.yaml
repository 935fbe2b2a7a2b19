readings:
  - { text: ジン, stage: elementary }
  - { text: ニ, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
