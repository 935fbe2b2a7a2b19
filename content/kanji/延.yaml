readings:
  - { text: エン, stage: elementary }
  - { text: の.びる, stage: elementary }
  - { text: の.べる, stage: elementary }
  - { text: の.ばす, stage: elementary }
radical: { form: 廴, name: えんにょう, strokeCount: 3, number: 54 }
