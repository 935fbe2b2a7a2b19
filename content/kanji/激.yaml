readings:
  - { text: ゲキ, stage: elementary }
  - { text: はげ.しい, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
