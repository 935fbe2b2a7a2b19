readings:
  - { text: イ, stage: elementary }
  - { text: こと, stage: elementary }
radical: { form: 田, name: た, strokeCount: 5, number: 102 }
