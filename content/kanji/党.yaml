readings:
  - { text: トウ, stage: elementary }
radical: { form: 儿, name: ひとあし, strokeCount: 2, number: 10 }
