readings:
  - { text: ヒョウ, stage: elementary }
  - { text: たわら, stage: elementary }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
