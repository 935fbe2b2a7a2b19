readings:
  - { text: ジュウ, stage: elementary }
  - { text: ショウ, stage: highSchool }
  - { text: ジュ, stage: highSchool }
  - { text: したが.う, stage: elementary }
  - { text: したが.える, stage: elementary }
radical: { form: 彳, name: ぎょうにんべん, strokeCount: 3, number: 60 }
