readings:
  - { text: カン, stage: elementary }
  - { text: ほ.す, stage: elementary }
  - { text: ひ.る, stage: juniorHigh }
radical: { form: 干, name: かん, strokeCount: 3, number: 51 }
