readings:
  - { text: ニュウ, stage: elementary }
  - { text: ちち, stage: elementary }
  - { text: ち, stage: juniorHigh }
radical: { form: 乙, name: おつ, strokeCount: 1, number: 5 }
