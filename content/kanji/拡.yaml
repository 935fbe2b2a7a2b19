readings:
  - { text: カク, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
