readings:
  - { text: サツ, stage: elementary }
  - { text: サク, stage: highSchool }
radical: { form: 冂, name: どうがまえ, strokeCount: 2, number: 13 }
