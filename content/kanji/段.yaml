readings:
  - { text: ダン, stage: elementary }
radical: { form: 殳, name: るまた, strokeCount: 4, number: 79 }
