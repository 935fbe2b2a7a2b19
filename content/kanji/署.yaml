readings:
  - { text: ショ, stage: elementary }
radical: { form: 罒, name: あみがしら, strokeCount: 5, number: 122 }
