readings:
  - { text: シュウ, stage: elementary }
  - { text: シュ, stage: highSchool }
radical: { form: 血, name: ち, strokeCount: 6, number: 143 }
