readings:
  - { text: サン, stage: elementary }
  - { text: かいこ, stage: elementary }
radical: { form: 虫, name: むし, strokeCount: 6, number: 142 }
