readings:
  - { text: スイ, stage: elementary }
  - { text: た.れる, stage: elementary }
  - { text: た.らす, stage: elementary }
radical: { form: 土, name: つち, strokeCount: 3, number: 32 }
