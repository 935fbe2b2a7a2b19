readings:
  - { text: コツ, stage: elementary }
  - { text: ほね, stage: elementary }
radical: { form: 骨, name: ほね, strokeCount: 10, number: 188 }
