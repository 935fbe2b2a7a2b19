readings:
  - { text: チ, stage: elementary }
  - { text: ね, stage: elementary }
  - { text: あたい, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
