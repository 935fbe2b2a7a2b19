readings:
  - { text: メイ, stage: elementary }
radical: { form: 皿, name: さら, strokeCount: 5, number: 108 }
