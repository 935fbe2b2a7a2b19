readings:
  - { text: ジ, stage: elementary }
radical: { form: 石, name: いしへん, strokeCount: 5, number: 112 }
