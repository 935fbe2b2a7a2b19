readings:
  - { text: ガ, stage: juniorHigh }
  - { text: われ, stage: elementary }
  - { text: わ, stage: juniorHigh }
radical: { form: 戈, name: ほこ, strokeCount: 4, number: 62 }
