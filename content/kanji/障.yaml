readings:
  - { text: ショウ, stage: elementary }
  - { text: さわ.る, stage: highSchool }
radical: { form: ⻖, name: こざとへん, strokeCount: 3, number: 170 }
