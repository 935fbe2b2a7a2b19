readings:
  - { text: スイ, stage: elementary }
  - { text: お.す, stage: juniorHigh }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
