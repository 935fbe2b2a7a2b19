readings:
  - { text: ラン, stage: elementary }
  - { text: みだ.れる, stage: elementary }
  - { text: みだ.す, stage: elementary }
radical: { form: 乙, name: おつ, strokeCount: 1, number: 5 }
