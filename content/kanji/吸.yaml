readings:
  - { text: キュウ, stage: elementary }
  - { text: す.う, stage: elementary }
radical: { form: 口, name: くちへん, strokeCount: 3, number: 30 }
