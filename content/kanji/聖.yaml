readings:
  - { text: セイ, stage: elementary }
radical: { form: 耳, name: みみ, strokeCount: 6, number: 128 }
