readings:
  - { text: カク, stage: elementary }
  - { text: かわ, stage: juniorHigh }
radical: { form: 革, name: かくのかわ, strokeCount: 9, number: 177 }
