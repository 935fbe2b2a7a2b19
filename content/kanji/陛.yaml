readings:
  - { text: ヘイ, stage: elementary }
radical: { form: ⻖, name: こざとへん, strokeCount: 3, number: 170 }
