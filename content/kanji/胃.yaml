readings:
  - { text: イ, stage: elementary }
radical: { form: 月, name: にく, strokeCount: 4, number: 130 }
