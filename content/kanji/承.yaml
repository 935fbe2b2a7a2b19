readings:
  - { text: ショウ, stage: elementary }
  - { text: うけたまわ.る, stage: juniorHigh }
radical: { form: 手, name: て, strokeCount: 4, number: 64 }
