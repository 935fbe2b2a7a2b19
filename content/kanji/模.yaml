readings:
  - { text: モ, stage: elementary }
  - { text: ボ, stage: elementary }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
