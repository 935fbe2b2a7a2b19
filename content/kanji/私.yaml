readings:
  - { text: シ, stage: elementary }
  - { text: わたくし, stage: elementary }
  - { text: わたし, stage: elementary }
radical: { form: 禾, name: のぎへん, strokeCount: 5, number: 115 }
