readings:
  - { text: タン, stage: elementary }
  - { text: さぐ.る, stage: juniorHigh }
  - { text: さが.す, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
