readings:
  - { text: ソウ, stage: elementary }
  - { text: ショウ, stage: juniorHigh }
  - { text: よそお.う, stage: highSchool }
radical: { form: 衣, name: ころも, strokeCount: 6, number: 145 }
