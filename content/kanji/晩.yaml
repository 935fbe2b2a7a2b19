readings:
  - { text: バン, stage: elementary }
radical: { form: 日, name: ひへん, strokeCount: 4, number: 72 }
