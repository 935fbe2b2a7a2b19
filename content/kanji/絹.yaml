readings:
  - { text: ケン, stage: highSchool }
  - { text: きぬ, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
