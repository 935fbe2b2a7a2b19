readings:
  - { text: エン, stage: elementary }
  - { text: そ.う, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
