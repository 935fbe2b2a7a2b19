readings:
  - { text: コウ, stage: elementary }
radical: { form: 口, name: くち, strokeCount: 3, number: 30 }
