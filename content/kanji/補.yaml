readings:
  - { text: ホ, stage: elementary }
  - { text: おぎな.う, stage: elementary }
radical: { form: 衤, name: ころもへん, strokeCount: 5, number: 145 }
