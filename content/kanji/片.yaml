readings:
  - { text: ヘン, stage: juniorHigh }
  - { text: かた, stage: elementary }
radical: { form: 片, name: かた, strokeCount: 4, number: 91 }
