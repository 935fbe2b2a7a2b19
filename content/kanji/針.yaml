readings:
  - { text: シン, stage: elementary }
  - { text: はり, stage: elementary }
radical: { form: 金, name: かねへん, strokeCount: 8, number: 167 }
