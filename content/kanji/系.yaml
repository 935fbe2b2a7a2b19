readings:
  - { text: ケイ, stage: elementary }
radical: { form: 糸, name: いと, strokeCount: 6, number: 120 }
