readings:
  - { text: キ, stage: elementary }
  - { text: あぶ.ない, stage: elementary }
  - { text: あや.うい, stage: juniorHigh }
  - { text: あや.ぶむ, stage: juniorHigh }
radical: { form: 卩, name: ふしづくり, strokeCount: 2, number: 26 }
