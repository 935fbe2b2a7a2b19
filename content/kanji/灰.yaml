readings:
  - { text: カイ, stage: juniorHigh }
  - { text: はい, stage: elementary }
radical: { form: 火, name: ひ, strokeCount: 4, number: 86 }
