readings:
  - { text: ヒ, stage: elementary }
  - { text: いな, stage: highSchool }
radical: { form: 口, name: くち, strokeCount: 3, number: 30 }
