readings:
  - { text: イキ, stage: elementary }
radical: { form: 土, name: つちへん, strokeCount: 3, number: 32 }
