readings:
  - { text: ソウ, stage: elementary }
  - { text: かな.でる, stage: highSchool }
radical: { form: 大, name: だい, strokeCount: 3, number: 37 }
