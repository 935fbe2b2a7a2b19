readings:
  - { text: サイ, stage: elementary }
  - { text: す.む, stage: elementary }
  - { text: す.ます, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
