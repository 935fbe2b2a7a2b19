readings:
  - { text: ソウ, stage: elementary }
  - { text: みさお, stage: highSchool }
  - { text: あやつ.る, stage: juniorHigh }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
