readings:
  - { text: シ, stage: elementary }
  - { text: すがた, stage: elementary }
radical: { form: 女, name: おんな, strokeCount: 3, number: 38 }
