readings:
  - { text: セン, stage: elementary }
  - { text: もっぱ.ら, stage: juniorHigh }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
