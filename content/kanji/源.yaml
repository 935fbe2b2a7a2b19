readings:
  - { text: ゲン, stage: elementary }
  - { text: みなもと, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
