readings:
  - { text: ヨ, stage: elementary }
  - { text: あず.ける, stage: elementary }
  - { text: あず.かる, stage: elementary }
radical: { form: 頁, name: おおがい, strokeCount: 9, number: 181 }
