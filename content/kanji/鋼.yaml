readings:
  - { text: コウ, stage: elementary }
  - { text: はがね, stage: juniorHigh }
radical: { form: 金, name: かねへん, strokeCount: 8, number: 167 }
