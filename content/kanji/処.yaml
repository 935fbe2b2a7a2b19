readings:
  - { text: ショ, stage: elementary }
radical: { form: 几, name: つくえ, strokeCount: 2, number: 16 }
