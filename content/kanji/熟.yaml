readings:
  - { text: ジュク, stage: elementary }
  - { text: う.れる, stage: juniorHigh }
radical: { form: 灬, name: れんが, strokeCount: 4, number: 86 }
