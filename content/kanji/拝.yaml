readings:
  - { text: ハイ, stage: elementary }
  - { text: おが.む, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
