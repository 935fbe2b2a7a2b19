readings:
  - { text: ケン, stage: elementary }
radical: { form: 刀, name: かたな, strokeCount: 2, number: 18 }
