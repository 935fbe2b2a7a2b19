readings:
  - { text: ハン, stage: elementary }
radical: { form: 王, name: おうへん, strokeCount: 4, number: 96 }
