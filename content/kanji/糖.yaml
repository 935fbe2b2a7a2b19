readings:
  - { text: トウ, stage: elementary }
radical: { form: 米, name: こめへん, strokeCount: 6, number: 119 }
