readings:
  - { text: コウ, stage: elementary }
  - { text: ク, stage: juniorHigh }
  - { text: べに, stage: elementary }
  - { text: くれない, stage: juniorHigh }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
