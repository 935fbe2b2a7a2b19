readings:
  - { text: タイ, stage: elementary }
  - { text: しりぞ.く, stage: elementary }
  - { text: しりぞ.ける, stage: elementary }
radical: { form: ⻌, name: しんにょう, strokeCount: 3, number: 162 }
