readings:
  - { text: コン, stage: elementary }
  - { text: こま.る, stage: elementary }
radical: { form: 囗, name: くにがまえ, strokeCount: 3, number: 31 }
