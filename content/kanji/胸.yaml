readings:
  - { text: キョウ, stage: elementary }
  - { text: むね, stage: elementary }
  - { text: むな, stage: juniorHigh }
radical: { form: 月, name: にくづき, strokeCount: 4, number: 130 }
