readings:
  - { text: ヘイ, stage: elementary }
  - { text: と.じる, stage: elementary }
  - { text: と.ざす, stage: juniorHigh }
  - { text: し.める, stage: elementary }
  - { text: し.まる, stage: elementary }
radical: { form: 門, name: もんがまえ, strokeCount: 8, number: 169 }
