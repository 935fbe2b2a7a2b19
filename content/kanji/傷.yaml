readings:
  - { text: ショウ, stage: elementary }
  - { text: きず, stage: elementary }
  - { text: いた.む, stage: juniorHigh }
  - { text: いた.める, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
