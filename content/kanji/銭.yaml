readings:
  - { text: セン, stage: elementary }
  - { text: ぜに, stage: juniorHigh }
radical: { form: 金, name: かねへん, strokeCount: 8, number: 167 }
