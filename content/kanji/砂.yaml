readings:
  - { text: サ, stage: elementary }
  - { text: シャ, stage: juniorHigh }
  - { text: すな, stage: elementary }
radical: { form: 石, name: いしへん, strokeCount: 5, number: 112 }
