readings:
  - { text: ジュウ, stage: elementary }
  - { text: たて, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
