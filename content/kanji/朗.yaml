readings:
  - { text: ロウ, stage: elementary }
  - { text: ほが.らか, stage: juniorHigh }
radical: { form: 月, name: つき, strokeCount: 4, number: 74 }
