readings:
  - { text: リツ, stage: elementary }
  - { text: リチ, stage: highSchool }
radical: { form: 彳, name: ぎょうにんべん, strokeCount: 3, number: 60 }
