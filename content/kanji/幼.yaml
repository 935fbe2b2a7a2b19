readings:
  - { text: ヨウ, stage: elementary }
  - { text: おさな.い, stage: elementary }
radical: { form: 幺, name: いとがしら, strokeCount: 3, number: 52 }
