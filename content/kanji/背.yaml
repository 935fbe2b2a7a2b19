readings:
  - { text: ハイ, stage: elementary }
  - { text: せ, stage: elementary }
  - { text: せい, stage: elementary }
  - { text: そむ.く, stage: juniorHigh }
  - { text: そむ.ける, stage: juniorHigh }
radical: { form: 月, name: にく, strokeCount: 4, number: 130 }
