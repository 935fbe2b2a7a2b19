readings:
  - { text: ヒ, stage: elementary }
  - { text: ひ.める, stage: juniorHigh }
radical: { form: 禾, name: のぎへん, strokeCount: 5, number: 115 }
