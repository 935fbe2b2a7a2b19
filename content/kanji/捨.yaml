readings:
  - { text: シャ, stage: elementary }
  - { text: す.てる, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
