readings:
  - { text: コ, stage: elementary }
  - { text: よ.ぶ, stage: elementary }
radical: { form: 口, name: くちへん, strokeCount: 3, number: 30 }
