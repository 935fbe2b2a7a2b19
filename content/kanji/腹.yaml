readings:
  - { text: フク, stage: elementary }
  - { text: はら, stage: elementary }
radical: { form: 月, name: にくづき, strokeCount: 4, number: 130 }
