readings:
  - { text: サイ, stage: elementary }
  - { text: た.つ, stage: juniorHigh }
  - { text: さば.く, stage: elementary }
radical: { form: 衣, name: ころも, strokeCount: 6, number: 145 }
