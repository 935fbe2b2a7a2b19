readings:
  - { text: ユウ, stage: elementary }
  - { text: やさ.しい, stage: juniorHigh }
  - { text: すぐ.れる, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
