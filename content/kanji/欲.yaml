readings:
  - { text: ヨク, stage: elementary }
  - { text: ほっ.する, stage: highSchool }
  - { text: ほ.しい, stage: juniorHigh }
radical: { form: 欠, name: あくび, strokeCount: 4, number: 76 }
