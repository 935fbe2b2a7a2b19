readings:
  - { text: キ, stage: juniorHigh }
  - { text: つくえ, stage: elementary }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
