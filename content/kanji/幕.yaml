readings:
  - { text: マク, stage: elementary }
  - { text: バク, stage: elementary }
radical: { form: 巾, name: はば, strokeCount: 3, number: 50 }
