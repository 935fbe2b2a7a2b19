readings:
  - { text: セイ, stage: juniorHigh }
  - { text: ジョウ, stage: highSchool }
  - { text: も.る, stage: elementary }
  - { text: さか.る, stage: juniorHigh }
  - { text: さか.ん, stage: juniorHigh }
radical: { form: 皿, name: さら, strokeCount: 5, number: 108 }
