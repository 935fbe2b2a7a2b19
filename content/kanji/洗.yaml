readings:
  - { text: セン, stage: elementary }
  - { text: あら.う, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
