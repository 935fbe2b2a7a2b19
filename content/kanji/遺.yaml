readings:
  - { text: イ, stage: elementary }
  - { text: ユイ, stage: juniorHigh }
radical: { form: ⻌, name: しんにょう, strokeCount: 3, number: 162 }
