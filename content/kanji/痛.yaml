readings:
  - { text: ツウ, stage: elementary }
  - { text: いた.い, stage: elementary }
  - { text: いた.む, stage: elementary }
  - { text: いた.める, stage: elementary }
radical: { form: 疒, name: やまいだれ, strokeCount: 5, number: 104 }
