readings:
  - { text: シュウ, stage: elementary }
  - { text: おさ.める, stage: elementary }
  - { text: おさ.まる, stage: elementary }
radical: { form: 又, name: また, strokeCount: 2, number: 29 }
