readings:
  - { text: ケン, stage: elementary }
  - { text: ゴン, stage: highSchool }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
