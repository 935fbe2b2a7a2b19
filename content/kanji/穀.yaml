readings:
  - { text: コク, stage: elementary }
radical: { form: 禾, name: のぎへん, strokeCount: 5, number: 115 }
