readings:
  - { text: シ, stage: elementary }
  - { text: いた.る, stage: elementary }
radical: { form: 至, name: いたる, strokeCount: 6, number: 133 }
