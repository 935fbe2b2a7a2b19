readings:
  - { text: ラン, stage: juniorHigh }
  - { text: たまご, stage: elementary }
radical: { form: 卩, name: ふしづくり, strokeCount: 2, number: 26 }
