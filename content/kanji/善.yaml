readings:
  - { text: ゼン, stage: elementary }
  - { text: よ.い, stage: elementary }
radical: { form: 口, name: くち, strokeCount: 3, number: 30 }
